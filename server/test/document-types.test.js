import { createAdmin, createProperty, getTypeId } from '@lindero/dev/testing/fixtures';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function editType(client, typeKey, fields) {
  return client.patch(`/document-types/${await getTypeId(client, typeKey)}`, fields);
}

test('a new organization has the 14 default types and "Otro"', async () => {
  expect((await admin.get('/document-types')).body.items).toHaveLength(15);
});

test('only predial and agua have lead days of their own', async () => {
  const { body } = await admin.get('/document-types');

  expect(body.items.filter(({ leadDays }) => leadDays)).toMatchObject([
    { key: 'predial', leadDays: [30, 7] },
    { key: 'agua', leadDays: [7] },
  ]);
});

test('a custom type becomes a slot of the property types that require it', async () => {
  const { body: customType } = await admin.post('/document-types', {
    name: 'Título de concesión',
    requiredFor: ['terreno'],
  });

  const { slots } = await createProperty(admin, { type: 'terreno' });

  expect(slots.at(-1)).toMatchObject({ typeId: customType.id, status: 'faltante' });
});

test('lead days are stored distinct and in descending order', async () => {
  expect((await editType(admin, 'avaluo', { leadDays: [7, 45, 7] })).body.leadDays).toEqual([
    45, 7,
  ]);
});

test('a name that differs from another only in accents is refused', async () => {
  expect((await admin.post('/document-types', { name: 'AVALUO' })).status).toBe(409);
});

test('"Otro" cannot be required', async () => {
  expect((await editType(admin, 'otro', { requiredFor: ['terreno'] })).status).toBe(400);
});
