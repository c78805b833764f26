import { randomUUID } from 'node:crypto';
import { listAllPages } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
  getTypeId,
} from '@lindero/dev/testing/fixtures';
import {
  createExpense,
  createProcedure,
  getProcedure,
  PROCEDURE_FIELDS,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/documents/trash-service.js';
import { reassignOpenProcedures } from '../src/modules/procedures/reassignment.js';
import { MS_PER_DAY, setUpServer } from './set-up-server.js';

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

describe('linked documents', () => {
  let document;

  beforeEach(async () => {
    document = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    await admin.patch(path, { documentIds: [document.id] });
  });

  test('a document of another property is rejected', async () => {
    const otherProperty = await createProperty(admin);

    const response = await sendProcedure({
      propertyId: otherProperty.id,
      documentIds: [document.id],
    });

    expect(response.status).toBe(400);
  });

  test('a new version joins the open procedure of the one that it replaces', async () => {
    const replacement = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });

    expect((await getProcedure(admin, procedure.id)).documentIds).toContain(replacement.id);
  });

  test('a new version leaves the procedure when its type is corrected', async () => {
    const replacement = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    const typeId = await getTypeId(admin, 'avaluo');

    await admin.post(`/documents/${replacement.id}/confirm`, { typeId });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([document.id]);
  });

  test('a document that a user linked stays linked when its type is corrected', async () => {
    const typeId = await getTypeId(admin, 'avaluo');

    await admin.post(`/documents/${document.id}/confirm`, { typeId });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([document.id]);
  });

  test('a document that moves to another property is unlinked', async () => {
    const otherProperty = await createProperty(admin);

    await admin.post(`/documents/${document.id}/confirm`, { propertyId: otherProperty.id });

    expect((await getProcedure(admin, procedure.id)).documentIds).toEqual([]);
  });

  test('purging a document sends its procedure through the change feed', async () => {
    await admin.delete(`/documents/${document.id}`);
    const { cursor } = (await admin.get('/sync')).body;
    server.clock.advanceTime(31 * MS_PER_DAY);

    await purgeTrash(server.context);

    const { body } = await admin.get(`/sync?cursor=${cursor}`);
    expect(body.procedures).toMatchObject([{ id: procedure.id, documentIds: [] }]);
  });
});

describe('a concluded renewal', () => {
  const fileLicence = () =>
    createFiledDocument(admin, { propertyId, typeKey: 'licencia_funcionamiento' });
  const listLinkedIds = async () => (await getProcedure(admin, procedure.id)).documentIds;

  beforeEach(async () => {
    await admin.patch(path, { kind: 'renovacion', documentIds: [(await fileLicence()).id] });
    await transitionProcedure(admin, procedure.id, 'en_proceso');
    await transitionProcedure(admin, procedure.id, 'concluido');
  });

  test('is linked to the version that is filed next', async () => {
    const { id } = await fileLicence();

    expect(await listLinkedIds()).toContain(id);
  });

  test('is not linked to the version after that one', async () => {
    await fileLicence();

    const { id } = await fileLicence();

    expect(await listLinkedIds()).not.toContain(id);
  });

  test('is linked to the version that replaces a deleted upload', async () => {
    await admin.delete(`/documents/${(await fileLicence()).id}`);

    const { id } = await fileLicence();

    expect(await listLinkedIds()).toContain(id);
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

test('reassigning moves only the open procedures', async () => {
  const owner = await createColleague(admin, 'member');
  const open = await createProcedure(owner, { propertyId });
  const cancelled = await createProcedure(owner, { propertyId });
  await transitionProcedure(owner, cancelled.id, 'cancelado');

  await server.context.database.withOrgTransaction(admin.user.orgId, (transaction) =>
    reassignOpenProcedures(server.context, transaction, admin.user, {
      fromUserId: owner.user.id,
      toUserId: admin.user.id,
    }),
  );

  expect((await getProcedure(admin, open.id)).ownerId).toBe(admin.user.id);
  expect((await getProcedure(admin, cancelled.id)).ownerId).toBe(owner.user.id);
});
