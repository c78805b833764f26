import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { createProcedure } from '@lindero/dev/testing/workflow-fixtures';
import { addDays, getToday } from '@lindero/domain/calendar-dates';
import { formatExpiry } from '@lindero/domain/date-formatting';
import { beforeAll, describe, expect, test } from 'vitest';
import { runDailyAlerts } from '../src/modules/alerts/daily-run.js';
import { deactivateUser } from '../src/modules/users/account-service.js';
import { setUpServer } from './set-up-server.js';

const FIRST_DATE = '2027-01-08';
const DAY_COUNT = 365;
const DOCUMENT_COUNT = 24;
const DEACTIVATION_DAY_INDEX = 170;
const LAST_DATE = addDays(FIRST_DATE, DAY_COUNT);

const server = await setUpServer();
const { context } = server;
const admin = await createAdmin(server);
const owner = await createColleague(admin, 'member');
const successor = await createColleague(admin, 'member');
const { id: propertyId } = await createProperty(admin);

/** Every version that was filed, with its final `expiresOn` and any `replacedOn`. */
const documents = [];
const emails = [];
let alerts;

/** The server is down for 9 days of every 40, which is longer than the shortest lead day. */
const isDowntime = (dayIndex) => dayIndex % 40 >= 31;

async function fileLicence(label, expiresOn) {
  const typeKey = 'licencia_funcionamiento';
  documents.push(await createFiledDocument(admin, { propertyId, typeKey, label, expiresOn }));
  return documents.at(-1);
}

async function replaceDocument(document, today) {
  document.replacedOn = today;
  await fileLicence(document.label, addDays(document.expiresOn, 153));
}

async function moveExpiry(document, dayCount) {
  document.expiresOn = addDays(document.expiresOn, dayCount);
  await getSuccessBody(
    admin.post(`/documents/${document.id}/confirm`, { expiresOn: document.expiresOn }),
  );
}

/** Files the first versions, and returns the year's changes as `{ dayIndex, applyChange }`. */
async function createScenario() {
  const changes = [
    {
      dayIndex: DEACTIVATION_DAY_INDEX,
      applyChange: () =>
        deactivateUser(context, admin.user, owner.user.id, { successorId: successor.user.id }),
    },
  ];
  for (let index = 0; index < DOCUMENT_COUNT; index += 1) {
    const expiryDayIndex = 5 + index * 15;
    const document = await fileLicence(`Local ${index}`, addDays(FIRST_DATE, expiryDayIndex));
    if (index % 3 === 0) await createProcedure(owner, { propertyId, documentIds: [document.id] });
    const applyChange = [
      null,
      (today) => replaceDocument(document, today),
      () => moveExpiry(document, 41),
      () => moveExpiry(document, -8),
    ][index % 4];
    if (applyChange) changes.push({ dayIndex: expiryDayIndex - 20, applyChange });
  }
  return changes.sort((first, second) => first.dayIndex - second.dayIndex);
}

async function simulateYear(changes) {
  for (let dayIndex = 1; dayIndex <= DAY_COUNT; dayIndex += 1) {
    if (isDowntime(dayIndex)) continue;
    const today = addDays(FIRST_DATE, dayIndex);
    server.clock.setTime(`${today}T08:00:00-06:00`);
    while (changes[0]?.dayIndex <= dayIndex) await changes.shift().applyChange(today);
    await runDailyAlerts(context);
    await server.runPendingJobs();
    emails.push(
      ...context.mailer.sentMessages.splice(0).map((email) => ({ ...email, sentOn: today })),
    );
  }
}

/** Reads the table, because the API omits cancelled alerts. */
async function fetchEveryAlert() {
  const rows = await context.database.withOrgReadTransaction(admin.user.orgId, (transaction) =>
    transaction.selectFrom('alerts').selectAll().execute(),
  );
  return rows.map((alert) => ({
    ...alert,
    createdOn: getToday(alert.createdAt),
    document: documents.find(({ id }) => id === alert.documentId),
  }));
}

/** No two documents share an expiry date, so every email names them one by one. */
function listEmailDates({ label, expiresOn }) {
  return emails
    .filter(({ text, sentOn }) =>
      text.includes(`${label} ${formatExpiry(expiresOn, sentOn).toLowerCase()}`),
    )
    .map(({ sentOn }) => sentOn);
}

describe('a year with downtime, replacements, edited dates and a deactivated owner', () => {
  beforeAll(async () => {
    await simulateYear(await createScenario());
    alerts = await fetchEveryAlert();
  }, 120_000);

  test('emails the final date of every document before it expires', () => {
    const expiredDocuments = documents.filter(
      ({ expiresOn, replacedOn }) => expiresOn <= LAST_DATE && !replacedOn,
    );

    const unannouncedDocuments = expiredDocuments.filter(
      (document) => !listEmailDates(document).some((sentOn) => sentOn < document.expiresOn),
    );

    expect(expiredDocuments.length).toBeGreaterThan(DOCUMENT_COUNT / 2);
    expect(unannouncedDocuments).toEqual([]);
  });

  test('emails no document more often than it has lead days and recipients', () => {
    const repeatedDocuments = documents.filter((document) => {
      const keys = alerts
        .filter((alert) => alert.document === document && alert.targetOn === document.expiresOn)
        .map((alert) => `${alert.userId} ${alert.leadDayCount}`);
      return listEmailDates(document).length > new Set(keys).size;
    });

    expect(repeatedDocuments).toEqual([]);
  });

  test('announces no document after its replacement', () => {
    const replacedDocuments = documents.filter(({ replacedOn }) => replacedOn);

    const lateEmailDates = replacedDocuments.flatMap((document) =>
      listEmailDates(document).filter((sentOn) => sentOn >= document.replacedOn),
    );

    expect(replacedDocuments).toHaveLength(DOCUMENT_COUNT / 4);
    expect(lateEmailDates).toEqual([]);
    expect(alerts.filter((alert) => alert.createdOn >= alert.document.replacedOn)).toEqual([]);
  });

  test('creates no alert after an expiry', () => {
    expect(alerts.filter((alert) => alert.createdOn > alert.targetOn)).toEqual([]);
  });

  test('emails the successor instead of the deactivated owner', () => {
    const deactivatedOn = addDays(FIRST_DATE, DEACTIVATION_DAY_INDEX);

    const recipients = emails.filter(({ sentOn }) => sentOn >= deactivatedOn).map(({ to }) => to);

    expect(new Set(recipients)).toEqual(new Set([admin.user.email, successor.user.email]));
  });
});
