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
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer, START_INSTANT } from './set-up-server.js';

const server = await setUpServer();
let admin;
let propertyId;
let groups;

beforeEach(async () => {
  admin = await createAdmin(server);
  ({ id: propertyId } = await createProperty(admin));
  const otherProperty = await createProperty(admin, { name: 'Torre Niza' });
  const expiresOn = '2027-01-28';
  await createFiledDocument(admin, { propertyId, typeKey: 'licencia_funcionamiento', expiresOn });
  for (const id of [propertyId, otherProperty.id])
    await createFiledDocument(admin, { propertyId: id, typeKey: 'predial', expiresOn });
  groups = await listAlertGroups(admin);
});

test('groups the alerts of one type and date', () => {
  expect(groups).toMatchObject([
    { title: '2 prediales vencen el 28 ene', subtitle: 'Torre Niza y 1 más · en 20 días' },
    {
      title: 'Licencia de funcionamiento vence en 20 días',
      subtitle: 'Plaza Los Fresnos · 28 ene',
    },
  ]);
});

test('lists the alerts of one group', async () => {
  expect((await admin.get(`/alerts?groupKey=${groups[0].groupKey}`)).body.items).toHaveLength(2);
});

test('paginates without splitting a group', async () => {
  const { body: firstPage } = await admin.get('/alerts/groups?limit=1');
  const { body: lastPage } = await admin.get(`/alerts/groups?cursor=${firstPage.nextCursor}`);

  expect([firstPage.items, lastPage.items]).toEqual([[groups[0]], [groups[1]]]);
});

test('filters by kind', async () => {
  await createProcedure(admin, { propertyId, dueOn: '2027-01-09' });

  const { body } = await admin.get('/alerts/groups?kind=due');

  expect(body.items).toMatchObject([{ title: 'Tu trámite vence mañana' }]);
});

test('counts a group as one unread row', async () => {
  expect((await admin.get('/alerts/summary')).body).toEqual({ unreadCount: 2 });
});

test('marks one group as read', async () => {
  await admin.post(`/alerts/groups/${groups[0].groupKey}/read`);

  expect(await listAlertGroups(admin)).toMatchObject([{ isRead: true }, { isRead: false }]);
});

test('marks everything as read', async () => {
  expect((await admin.post('/alerts/read')).body).toEqual({ unreadCount: 0 });
});

test('gives every alert the time at which all were marked as read', async () => {
  await admin.post('/alerts/read');

  expect(await listAlerts(admin)).toMatchObject(Array(3).fill({ readAt: START_INSTANT }));
});

test('leaves unread an alert that is created after all were marked as read', async () => {
  await admin.post('/alerts/read');

  await createProcedure(admin, { propertyId, dueOn: '2027-01-09' });

  expect((await admin.get('/alerts/summary')).body).toEqual({ unreadCount: 1 });
});

test('keeps the read state of each user apart', async () => {
  const otherAdmin = await createColleague(admin, 'admin');

  await otherAdmin.post('/alerts/read');

  expect((await admin.get('/alerts/summary')).body).toEqual({ unreadCount: 2 });
});
