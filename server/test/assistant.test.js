import { loadPortfolio } from '@lindero/dev/evaluations/assistant/load-portfolio';
import { SAMPLE_PORTFOLIO } from '@lindero/dev/evaluations/assistant/sample-portfolio';
import { getSuccessBody } from '@lindero/dev/testing/api-client';
import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import { buildReviewItems, createReview } from '@lindero/dev/testing/review-fixtures';
import {
  createProcedure,
  decideApproval,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { MAX_QUESTION_LENGTH } from '@lindero/domain/chat';
import { beforeEach, describe, expect, test } from 'vitest';
import { saveDocumentText } from '../src/modules/documents/text-repository.js';
import { setUpServer } from './set-up-server.js';

const REFUSAL = { text: 'No encontré información en tu portafolio', propertyIds: [] };

const server = await setUpServer();
let admin;
let property;

beforeEach(async () => {
  admin = await createAdmin(server);
  property = await createProperty(admin);
});

function askQuestion(client, text) {
  return getSuccessBody(client.post('/chat/copilot', { text }));
}

function createExpiredDocument() {
  return createFiledDocument(admin, {
    propertyId: property.id,
    typeKey: 'predial',
    expiresOn: '2026-12-31',
  });
}

describe('asking which documents are expired', () => {
  test('gives a chip only for the property that has one', async () => {
    await createProperty(admin, { name: 'Torre Niza' });
    await createExpiredDocument();

    const response = await admin.post('/chat/copilot', { text: '¿Qué documentos están vencidos?' });

    expect(response).toMatchObject({
      status: 200,
      body: {
        text: 'Hay 1 documento vencido.\n• Predial de Plaza Los Fresnos: venció hace 8 días (31 dic 2026)',
        propertyIds: [property.id],
        citations: [],
      },
    });
  });

  test('leaves out a property archived since the previous question', async () => {
    await createExpiredDocument();
    await askQuestion(admin, 'documentos vencidos');
    await admin.patch(`/properties/${property.id}`, { archived: true });

    expect(await askQuestion(admin, 'documentos vencidos')).toMatchObject({
      text: 'No hay documentos vencidos.',
      propertyIds: [],
    });
  });
});

test("refuses a question about another organization's property", async () => {
  const otherAdmin = await createAdmin(server);

  expect(await askQuestion(otherAdmin, '¿Qué le falta a Plaza Los Fresnos?')).toMatchObject(
    REFUSAL,
  );
});

test('refuses a follow-up about a property archived since the previous question', async () => {
  await askQuestion(admin, '¿Cómo va Plaza Los Fresnos?');
  await admin.patch(`/properties/${property.id}`, { archived: true });

  expect(await askQuestion(admin, '¿Qué le falta?')).toMatchObject(REFUSAL);
});

test('rejects a question longer than MAX_QUESTION_LENGTH', async () => {
  const response = await admin.post('/chat/copilot', { text: 'a'.repeat(MAX_QUESTION_LENGTH + 1) });

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'Escribe hasta 500 caracteres' },
  });
});

test('rejects an empty question', async () => {
  const response = await admin.post('/chat/copilot', { text: ' ' });

  expect(response).toMatchObject({ status: 400, body: { message: 'Escribe tu pregunta' } });
});

describe('the conversation', () => {
  beforeEach(() => askQuestion(admin, 'escrituras faltantes en Sonora'));

  test('is stored in the history', async () => {
    const { body } = await admin.get('/chat/copilot');

    expect(body.items.map((message) => message.text)).toEqual([
      'No hay escrituras faltantes en Sonora.',
      'escrituras faltantes en Sonora',
    ]);
  });

  test('completes a follow-up', async () => {
    const { details } = await askQuestion(admin, '¿y en Jalisco?');

    expect(details.headline).toBe('Hay 1 escritura faltante en Jalisco.');
  });

  test("does not complete another user's follow-up", async () => {
    const member = await createColleague(admin, 'member');

    expect(await askQuestion(member, '¿y en Jalisco?')).toMatchObject(REFUSAL);
  });
});

describe('asking about approvals', () => {
  let member;
  let approval;

  beforeEach(async () => {
    member = await createColleague(admin, 'member');
    const procedure = await createProcedure(member, { propertyId: property.id });
    approval = await requestApproval(member, { subjectId: procedure.id });
  });

  test('lists the requests that the user can decide', async () => {
    const { details } = await askQuestion(admin, '¿Qué tengo por aprobar?');

    expect(details.rows).toMatchObject([{ kind: 'approval', id: approval.id }]);
  });

  test("hides another user's request from a member", async () => {
    const otherMember = await createColleague(admin, 'member');

    const { text } = await askQuestion(otherMember, 'aprobaciones pendientes');

    expect(text).toBe('No hay solicitudes pendientes de aprobación entre las que tú enviaste.');
  });

  test('gives the note of a rejected request', async () => {
    await decideApproval(admin, approval.id, { state: 'rejected', note: 'Falta la cotización' });

    const { text } = await askQuestion(member, 'mis solicitudes rechazadas');

    expect(text).toContain('rechazada por Mariana Ríos hoy («Falta la cotización»)');
  });
});

test('gives the progress of a review', async () => {
  await createReview(admin, {
    propertyId: property.id,
    items: buildReviewItems({ totalCount: 4, doneCount: 1 }),
  });

  const { details } = await askQuestion(admin, '¿Cómo va la revisión de Los Fresnos?');

  expect(details.emphasis).toBe('25% de avance');
});

describe('asking what a document says', () => {
  const CLAUSE = 'El arrendatario no podrá subarrendar el local sin permiso escrito.';
  let lease;

  beforeEach(async () => {
    const { orgId } = admin.user;
    lease = await createFiledDocument(admin, {
      propertyId: property.id,
      typeKey: 'contrato_arrendamiento',
    });
    await server.context.database.withOrgTransaction(orgId, (transaction) =>
      saveDocumentText(transaction, orgId, lease.id, CLAUSE),
    );
  });

  test.each([
    '¿Qué dice el contrato de Los Fresnos sobre subarrendar?',
    '¿Qué documentos mencionan "permiso escrito"?',
    'busca subarrendar en los contratos',
  ])('quotes the passage for: %s', async (question) => {
    expect((await askQuestion(admin, question)).text).toContain('subarrendar el local sin permiso');
  });

  test('refuses when no document has the words', async () => {
    expect(await askQuestion(admin, '¿Qué dice el contrato sobre mascotas?')).toMatchObject(
      REFUSAL,
    );
  });

  test('does not quote a deleted document', async () => {
    await admin.delete(`/documents/${lease.id}`);

    expect(await askQuestion(admin, 'documentos que mencionan subarrendar')).toMatchObject(REFUSAL);
  });
});

describe('example questions', () => {
  test("name the organization's own properties", async () => {
    const { body } = await admin.get('/chat/copilot/examples');

    expect(body.items).toContain('¿Qué le falta a Plaza Los Fresnos?');
  });

  test('each have an answer with rows', async () => {
    const { admin: sampleAdmin } = await loadPortfolio(server, SAMPLE_PORTFOLIO, '2027-01-08');
    const { body } = await sampleAdmin.get('/chat/copilot/examples');

    const rowCounts = [];
    for (const question of body.items)
      rowCounts.push((await askQuestion(sampleAdmin, question)).details.totalRowCount);

    expect(rowCounts).toHaveLength(6);
    expect(rowCounts).not.toContain(0);
  });
});
