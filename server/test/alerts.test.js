import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  listAlertGroups,
  listAlerts,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { deactivateUser } from '../src/modules/users/account-service.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

const IN_20_DAYS = '2027-01-28';
const IN_90_DAYS = '2027-04-08';

const server = await setUpServer();
let admin;
let propertyId;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
});

function fileLicence(expiresOn, fields) {
  return createFiledDocument(admin, {
    propertyId,
    typeKey: 'licencia_funcionamiento',
    expiresOn,
    ...fields,
  });
}

function correctDocument(document, fields) {
  return admin.post(`/documents/${document.id}/confirm`, fields);
}

describe('expiry alerts', () => {
  test('filing after several lead days creates one alert, for the latest', async () => {
    const licence = await fileLicence(IN_20_DAYS);

    expect(await listAlerts(admin)).toMatchObject([
      {
        kind: 'expiry',
        documentId: licence.id,
        leadDayCount: 30,
        fireOn: '2026-12-29',
        readAt: null,
      },
    ]);
  });

  test.each([
    ['2027-01-07', 0],
    ['2027-01-08', 1],
    ['2027-03-09', 1],
    ['2027-03-10', 0],
  ])(
    'on 8 January, a document that expires on %s has %i alerts',
    async (expiresOn, expectedCount) => {
      await fileLicence(expiresOn);

      expect(await listAlerts(admin)).toHaveLength(expectedCount);
    },
  );

  test('a new admin gets the current alerts at once', async () => {
    await fileLicence(IN_20_DAYS);

    const newAdmin = await createColleague(admin, 'admin');

    expect(await listAlerts(newAdmin)).toHaveLength(1);
  });

  test('a document that fills no required slot alerts too', async () => {
    await fileLicence(IN_20_DAYS, { typeKey: 'otro', label: 'Permiso de anuncio' });

    expect(await listAlertGroups(admin)).toMatchObject([
      { title: 'Permiso de anuncio vence en 20 días' },
    ]);
  });

  test('replacing the document cancels its alert', async () => {
    await fileLicence(IN_20_DAYS);

    await fileLicence('2028-01-28');

    expect(await listAlerts(admin)).toEqual([]);
  });

  test('correcting the date replaces the alert', async () => {
    await correctDocument(await fileLicence(IN_20_DAYS), { expiresOn: '2027-01-10' });

    expect(await listAlerts(admin)).toMatchObject([{ targetOn: '2027-01-10', leadDayCount: 7 }]);
  });

  test('correcting to a type that does not expire cancels the alert', async () => {
    const licence = await fileLicence(IN_20_DAYS);

    await correctDocument(licence, { typeId: await getTypeId(admin, 'escritura') });

    expect(await listAlerts(admin)).toEqual([]);
  });

  test('the alert is absent only while its document is deleted', async () => {
    const licence = await fileLicence(IN_20_DAYS);
    const alerts = await listAlerts(admin);

    await admin.delete(`/documents/${licence.id}`);
    expect(await listAlerts(admin)).toEqual([]);

    await admin.post(`/documents/${licence.id}/restore`);
    expect(await listAlerts(admin)).toEqual(alerts);
  });

  test('the alert is absent only while its property is archived', async () => {
    await fileLicence(IN_20_DAYS);

    await admin.patch(`/properties/${propertyId}`, { archived: true });
    expect(await listAlerts(admin)).toEqual([]);

    await admin.patch(`/properties/${propertyId}`, { archived: false });
    expect(await listAlerts(admin)).toHaveLength(1);
  });

  test("changing the type's lead days alerts at once", async () => {
    const licence = await fileLicence(IN_90_DAYS);

    await admin.patch(`/document-types/${licence.typeId}`, { leadDays: [90] });

    expect(await listAlerts(admin)).toMatchObject([{ leadDayCount: 90 }]);
  });

  test("shortening the type's lead days cancels an alert that is now early", async () => {
    const licence = await fileLicence(IN_20_DAYS);

    await admin.patch(`/document-types/${licence.typeId}`, { leadDays: [7] });

    expect(await listAlerts(admin)).toEqual([]);
  });

  test('changing the default lead days alerts at once', async () => {
    await fileLicence(IN_90_DAYS);

    await admin.patch('/organization', { defaultLeadDays: [120] });

    expect(await listAlerts(admin)).toMatchObject([{ leadDayCount: 120 }]);
  });
});

describe('recipients of an expiry alert', () => {
  test.each([
    ['admin', 1],
    ['approver', 0],
  ])('without a procedure, another %s has %i alerts', async (role, expectedCount) => {
    const colleague = await createColleague(admin, role);

    await fileLicence(IN_20_DAYS);

    expect(await listAlerts(colleague)).toHaveLength(expectedCount);
  });

  test.each([
    ['en_proceso', 1, 0],
    ['cancelado', 0, 1],
  ])(
    'with a procedure in %s, its owner has %i and the admin %i',
    async (stage, ownerCount, adminCount) => {
      const owner = await createColleague(admin, 'member');
      const licence = await fileLicence(IN_90_DAYS);
      const procedure = await createProcedure(owner, { propertyId, documentIds: [licence.id] });
      await transitionProcedure(owner, procedure.id, stage);

      await correctDocument(licence, { expiresOn: IN_20_DAYS });

      expect(await listAlerts(owner)).toHaveLength(ownerCount);
      expect(await listAlerts(admin)).toHaveLength(adminCount);
    },
  );
});

describe('due alerts', () => {
  let procedure;

  beforeEach(async () => {
    procedure = await createProcedure(admin, { propertyId, dueOn: '2027-01-09' });
  });

  test('move to the new owner', async () => {
    const member = await createColleague(admin, 'member');

    await admin.patch(`/procedures/${procedure.id}`, { ownerId: member.user.id });

    expect(await listAlerts(member)).toMatchObject([{ kind: 'due', procedureId: procedure.id }]);
    expect(await listAlerts(admin)).toEqual([]);
  });

  test('move to the successor of a deactivated owner', async () => {
    const { user } = await createColleague(admin, 'member');
    await admin.patch(`/procedures/${procedure.id}`, { ownerId: user.id });

    await deactivateUser(server.context, admin.user, user.id, { successorId: admin.user.id });

    expect(await listAlerts(admin)).toMatchObject([{ kind: 'due', procedureId: procedure.id }]);
  });

  test('are cancelled when the procedure closes', async () => {
    await transitionProcedure(admin, procedure.id, 'cancelado');

    expect(await listAlerts(admin)).toEqual([]);
  });

  test('read as overdue once the date has passed', async () => {
    server.clock.advanceTime(2 * MS_PER_DAY);

    expect(await listAlertGroups(admin)).toMatchObject([
      { title: 'Trámite atrasado', tone: 'danger' },
    ]);
  });
});
