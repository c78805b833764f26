import { randomUUID } from 'node:crypto';
import { listAllPages } from '@lindero/dev/testing/api-client';
import { createAdmin, createColleague, createProperty } from '@lindero/dev/testing/fixtures';
import {
  createExpense,
  createProcedure,
  getProcedure,
  PROCEDURE_FIELDS,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { deactivateUser } from '../src/modules/users/account-service.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const admin = await createAdmin(server);
const member = await createColleague(admin, 'member');
let propertyId;
let procedure;
let path;

beforeEach(async () => {
  ({ id: propertyId } = await createProperty(admin));
  procedure = await createProcedure(admin, { propertyId });
  path = `/procedures/${procedure.id}`;
});

function sendProcedure(fields) {
  return admin.post('/procedures', {
    ...PROCEDURE_FIELDS,
    propertyId,
    ownerId: admin.user.id,
    ...fields,
  });
}

describe('creating a procedure', () => {
  test('starts in borrador, with null for its empty fields', () => {
    expect(procedure).toMatchObject({ stage: 'borrador', authority: null, approval: null });
  });

  test('with a repeated id returns the first procedure', async () => {
    expect(await sendProcedure({ id: procedure.id })).toMatchObject({
      status: 201,
      body: procedure,
    });
  });

  test('understands a typed amount', async () => {
    const response = await sendProcedure({ costMxn: '$12,500.5' });

    expect(response.body.costMxn).toBe('12500.50');
  });

  test.each([
    ['a title of 2 characters', { title: ' ab ' }],
    ['a title of 121 characters', { title: 'a'.repeat(121) }],
    ['a negative cost', { costMxn: -1 }],
    ['a date that does not exist', { dueOn: '2027-02-30' }],
  ])('rejects %s', async (description, fields) => {
    expect((await sendProcedure(fields)).status).toBe(400);
  });

  test('rejects a deactivated owner', async () => {
    const { user } = await createColleague(admin, 'member');
    await deactivateUser(server.context, admin.user, user.id, {});

    expect((await sendProcedure({ ownerId: user.id })).status).toBe(400);
  });
});

describe('editing a procedure', () => {
  test('is allowed to the member who owns it', async () => {
    await admin.patch(path, { ownerId: member.user.id });

    expect((await member.patch(path, { title: 'Otro título' })).body.title).toBe('Otro título');
  });

  test('is allowed to any approver', async () => {
    const approver = await createColleague(admin, 'approver');

    expect((await approver.patch(path, { title: 'Otro título' })).status).toBe(200);
  });

  test('rejects a stale updatedAt, even within the same millisecond', async () => {
    const { updatedAt } = procedure;

    const firstResponse = await admin.patch(path, { title: 'Primero', updatedAt });
    const secondResponse = await admin.patch(path, { title: 'Segundo', updatedAt });

    expect(firstResponse.status).toBe(200);
    expect(secondResponse).toMatchObject({ status: 409, body: { code: 'stale_write' } });
  });

  test('is refused in an archived property', async () => {
    await admin.patch(`/properties/${propertyId}`, { archived: true });

    expect((await admin.patch(path, { title: 'Otro título' })).body.code).toBe('property_archived');
  });
});

describe('stages', () => {
  test('the timeline lists every stage entered', async () => {
    await transitionProcedure(admin, procedure.id, 'en_proceso');

    const { stageChanges } = await transitionProcedure(admin, procedure.id, 'concluido');

    expect(stageChanges.map(({ stage }) => stage)).toEqual(['borrador', 'en_proceso', 'concluido']);
  });

  test('a transition cannot enter en_aprobacion', async () => {
    const response = await admin.post(`${path}/transitions`, { stage: 'en_aprobacion' });

    expect(response).toMatchObject({ status: 409, body: { code: 'invalid_transition' } });
  });
});

describe('comments and expenses', () => {
  test('anyone can comment', async () => {
    const response = await member.post(`${path}/comments`, { text: 'La visita es el martes' });

    expect(response.body.comments).toMatchObject([
      { text: 'La visita es el martes', authorName: 'Diego Salas' },
    ]);
  });

  test.each([
    ['comments', { text: 'La visita es el martes' }],
    ['expenses', { concept: 'Derechos', amountMxn: '100.00' }],
  ])('a request repeated with its id adds one of the %s', async (collection, fields) => {
    const id = randomUUID();
    await admin.post(`${path}/${collection}`, { ...fields, id });

    const { body } = await admin.post(`${path}/${collection}`, { ...fields, id });

    expect(body[collection]).toMatchObject([{ id }]);
  });

  test('the detail totals the expenses', async () => {
    await createExpense(admin, procedure.id, { amountMxn: '0.10' });
    await createExpense(admin, procedure.id, { amountMxn: '0.20' });

    expect((await getProcedure(admin, procedure.id)).expenseTotalMxn).toBe('0.30');
  });

  test('an expense can be deleted', async () => {
    const expense = await createExpense(admin, procedure.id);

    expect((await admin.delete(`${path}/expenses/${expense.id}`)).body.expenses).toEqual([]);
  });
});

describe('listing procedures', () => {
  async function listIds(query) {
    const procedures = await listAllPages(admin, '/procedures', { propertyId, ...query });
    return procedures.map(({ id }) => id);
  }

  test('the overdue filter excludes closed procedures', async () => {
    const overdue = await createProcedure(admin, { propertyId, dueOn: '2027-01-07' });
    const cancelled = await createProcedure(admin, { propertyId, dueOn: '2027-01-07' });
    await transitionProcedure(admin, cancelled.id, 'cancelado');

    expect(await listIds({ overdue: true })).toEqual([overdue.id]);
  });

  test('filters by owner', async () => {
    const owned = await createProcedure(member, { propertyId });

    expect(await listIds({ ownerId: member.user.id })).toEqual([owned.id]);
  });

  test('filters by stage', async () => {
    await createProcedure(admin, { propertyId });
    await transitionProcedure(admin, procedure.id, 'en_proceso');

    expect(await listIds({ stage: 'en_proceso' })).toEqual([procedure.id]);
  });

  test('paginates by due date', async () => {
    const earlier = await createProcedure(admin, { propertyId, dueOn: '2027-03-01' });

    expect(await listIds({ limit: 1 })).toEqual([earlier.id, procedure.id]);
  });
});

test('deactivating an owner reassigns only the open procedures', async () => {
  const owner = await createColleague(admin, 'member');
  const open = await createProcedure(owner, { propertyId });
  const cancelled = await createProcedure(owner, { propertyId });
  await transitionProcedure(owner, cancelled.id, 'cancelado');

  await deactivateUser(server.context, admin.user, owner.user.id, { successorId: admin.user.id });

  expect((await getProcedure(admin, open.id)).ownerId).toBe(admin.user.id);
  expect((await getProcedure(admin, cancelled.id)).ownerId).toBe(owner.user.id);
});
