import { randomUUID } from 'node:crypto';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  listAlertGroups,
  listAlerts,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PermanentError, RetryAfterError } from '../src/errors.js';
import { runDailyAlerts } from '../src/modules/alerts/daily-run.js';
import { editUser } from '../src/modules/users/account-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const server = await setUpServer();
const { mailer, pushSender, database } = server.context;
let admin;
let propertyId;
let token;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
  token = randomUUID();
  await admin.put('/me/push-token', { platform: 'ios', token });
  // Keeps a later test's daily run from delivering this test's alerts.
  return () => admin.patch(`/properties/${propertyId}`, { archived: true });
});

function fileDocument(typeKey, expiresOn = '2027-01-28') {
  return createFiledDocument(admin, { propertyId, typeKey, expiresOn });
}

async function runAndDeliver() {
  await runDailyAlerts(server.context);
  await server.runPendingJobs();
}

/** The job queue uses the database's clock, so this moves the jobs back instead. */
async function runRetries({ elapsedMinutes = 60 } = {}) {
  await sql`
    update pgboss.job set start_after = start_after - make_interval(mins => ${elapsedMinutes})
  `.execute(database.directory);
  await server.runPendingJobs();
}

const listEmails = () => mailer.sentMessages.filter(({ to }) => to === admin.user.email);
const listPushes = () => pushSender.sentPushes.filter((push) => push.token === token);

describe('the daily run', () => {
  test('sends one email and one push for all the alerts, the most urgent first', async () => {
    await fileDocument('poliza_seguro', '2027-01-09');
    await fileDocument('predial');

    await runAndDeliver();

    expect(listEmails()).toMatchObject([
      { subject: 'Lindero: Póliza de seguro vence mañana y 1 alerta más' },
    ]);
    expect(listPushes()).toMatchObject([
      { title: 'Póliza de seguro vence mañana', data: { targetType: 'inbox' } },
    ]);
  });

  test('counts the documents that have already expired', async () => {
    await fileDocument('predial');
    await fileDocument('poliza_seguro', '2027-01-07');

    await runAndDeliver();

    expect(listEmails()[0].text).toContain('El portafolio tiene 1 documento vencido.');
  });

  test('sends once when two processes run it together', async () => {
    await fileDocument('predial');

    await Promise.all([runDailyAlerts(server.context), runDailyAlerts(server.context)]);
    await server.runPendingJobs();

    expect(listEmails()).toHaveLength(1);
  });

  test("leaves an alert created after it for the next day's email", async () => {
    await fileDocument('predial');
    await runAndDeliver();
    await fileDocument('poliza_seguro');
    await runAndDeliver();

    server.clock.advanceTime(MS_PER_DAY);
    await runAndDeliver();

    expect(listEmails().map(({ subject }) => subject)).toEqual([
      'Lindero: Predial vence en 20 días',
      'Lindero: Póliza de seguro vence en 19 días',
    ]);
  });

  test('recovered before 08:00, creates the alerts and leaves the email for 08:00', async () => {
    await fileDocument('predial', '2027-02-08');

    server.clock.setTime('2027-01-10T07:59:00-06:00');
    await runAndDeliver();
    expect(await listAlerts(admin)).toHaveLength(1);
    expect(listEmails()).toEqual([]);

    server.clock.setTime('2027-01-10T08:00:00-06:00');
    await runAndDeliver();
    expect(listEmails()).toHaveLength(1);
  });

  test('alerts 7, 1 and 0 days before the due date of a procedure', async () => {
    await createProcedure(admin, { propertyId, dueOn: '2027-01-17' });

    for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
      server.clock.advanceTime(MS_PER_DAY);
      await runAndDeliver();
    }

    const alerts = await listAlerts(admin);
    expect(alerts.map(({ fireOn }) => fireOn)).toEqual(['2027-01-17', '2027-01-16', '2027-01-10']);
  });

  test('makes the same inbox row unread again at the next lead day', async () => {
    await fileDocument('predial');
    await admin.post('/alerts/read');

    server.clock.advanceTime(13 * MS_PER_DAY);
    await runAndDeliver();

    expect(await listAlertGroups(admin)).toMatchObject([
      { title: 'Predial vence en 7 días', isRead: false },
    ]);
  });
});

describe('a failed delivery', () => {
  beforeEach(() => fileDocument('predial'));

  test.each([
    ['SMTP server', mailer, 'sendMail'],
    ['push gateway', pushSender, 'sendPush'],
  ])('to the %s is retried without repeating the other', async (name, adapter, method) => {
    vi.spyOn(adapter, method).mockRejectedValueOnce(new Error('Connection refused'));
    await expect(runAndDeliver()).rejects.toThrow('Connection refused');

    await runRetries();

    expect(listEmails()).toHaveLength(1);
    expect(listPushes()).toHaveLength(1);
  });

  test('is retried only after the delay that the gateway asked for', async () => {
    const error = new RetryAfterError('Quota exceeded', 120 * 60);
    vi.spyOn(pushSender, 'sendPush').mockRejectedValueOnce(error);
    await runAndDeliver();

    await runRetries({ elapsedMinutes: 100 });
    expect(listPushes()).toEqual([]);

    await runRetries({ elapsedMinutes: 20 });
    expect(listPushes()).toHaveLength(1);
  });

  test('is not retried after a permanent refusal', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new PermanentError('No such mailbox'));
    await runAndDeliver();

    await runRetries();

    expect(listEmails()).toEqual([]);
  });

  test('is dropped when its document is replaced before the retry', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    await expect(runAndDeliver()).rejects.toThrow('Connection refused');
    await fileDocument('predial', '2027-12-31');

    await runRetries();

    expect(listEmails()).toEqual([]);
  });
});

describe('push', () => {
  async function requestAndDeliver() {
    const member = await createColleague(admin, 'member');
    const procedure = await createProcedure(member, { propertyId });
    const approval = await requestApproval(member, { subjectId: procedure.id });
    await server.runPendingJobs();
    return approval;
  }

  test('announces a request at once, with the target to open', async () => {
    const approval = await requestAndDeliver();

    expect(listPushes()).toMatchObject([
      {
        title: 'Solicitud por aprobar',
        data: { userId: admin.user.id, targetType: 'approval', targetId: approval.id },
      },
    ]);
  });

  test('does not announce to a new approver the requests that were already pending', async () => {
    const colleague = await createColleague(admin, 'member');
    await requestAndDeliver();
    token = randomUUID();
    await colleague.put('/me/push-token', { platform: 'ios', token });

    await editUser(server.context, admin.user, colleague.user.id, { role: 'approver' });
    await server.runPendingJobs();

    expect(await listAlerts(colleague)).toMatchObject([{ kind: 'approval' }]);
    expect(listPushes()).toEqual([]);
  });

  test('stops after signing out', async () => {
    await admin.post('/auth/logout');

    await requestAndDeliver();

    expect(listPushes()).toEqual([]);
  });

  test('stops after deleting the token', async () => {
    await admin.delete('/me/push-token');

    await requestAndDeliver();

    expect(listPushes()).toEqual([]);
  });

  test('stops when a user of another organization registers the same phone', async () => {
    const outsider = await createAdmin(server);
    await outsider.put('/me/push-token', { platform: 'ios', token });

    await requestAndDeliver();

    expect(listPushes()).toEqual([]);
  });

  test('stops once the gateway reports the token as invalid', async () => {
    const sendPush = vi.spyOn(pushSender, 'sendPush').mockResolvedValue('invalid_token');

    await requestAndDeliver();
    await requestAndDeliver();

    expect(sendPush).toHaveBeenCalledOnce();
  });
});
