import {
  createAdmin,
  createColleague,
  createFiledDocument,
  createProperty,
} from '@lindero/dev/testing/fixtures';
import {
  createExpense,
  createProcedure,
  decideApproval,
  getApproval,
  getProcedure,
  listAlerts,
  requestApproval,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const admin = await createAdmin(server);
let member;
let propertyId;

beforeEach(async () => {
  member = await createColleague(admin, 'member');
  ({ id: propertyId } = await createProperty(admin));
});

describe('a document request', () => {
  let document;
  let approval;

  beforeEach(async () => {
    document = await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });
    approval = await requestApproval(member, { subjectType: 'document', subjectId: document.id });
  });

  test('shows its outcome to any user who views the document', async () => {
    const otherMember = await createColleague(admin, 'member');
    await decideApproval(admin, approval.id);

    const { body } = await otherMember.get(`/documents/${document.id}/approvals`);

    expect(body.items).toMatchObject([{ state: 'approved', deciderName: 'Mariana Ríos' }]);
  });

  test('is withdrawn when the document is replaced', async () => {
    await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });

    expect((await getApproval(admin, approval.id)).state).toBe('withdrawn');
  });

  test('is refused for a superseded version', async () => {
    await createFiledDocument(admin, { propertyId, typeKey: 'escritura' });

    const response = await member.post('/approvals', {
      subjectType: 'document',
      subjectId: document.id,
    });

    expect(response.body.code).toBe('document_not_filed');
  });

  test('loses its alert when the document is deleted', async () => {
    await decideApproval(admin, approval.id);

    await admin.delete(`/documents/${document.id}`);

    expect(await listAlerts(member)).toEqual([]);
  });
});

describe('an expense request', () => {
  let procedure;
  let expense;
  let approval;

  beforeEach(async () => {
    procedure = await createProcedure(member, { propertyId });
    expense = await createExpense(member, procedure.id);
    approval = await requestApproval(member, { subjectType: 'expense', subjectId: expense.id });
  });

  test('approves the expense without moving the procedure', async () => {
    await decideApproval(admin, approval.id);

    expect(await getProcedure(member, procedure.id)).toMatchObject({
      stage: 'borrador',
      expenses: [{ approval: { state: 'approved', amountMxn: '22000.00' } }],
    });
  });

  test('excludes the expense from the total when rejected', async () => {
    await decideApproval(admin, approval.id, { state: 'rejected', note: 'Falta la factura' });

    expect((await getProcedure(member, procedure.id)).expenseTotalMxn).toBe('0.00');
  });

  test('prevents deleting the expense', async () => {
    expect((await member.delete(`/procedures/${procedure.id}/expenses/${expense.id}`)).status).toBe(
      409,
    );
  });

  test('still prevents deleting the expense once approved', async () => {
    await decideApproval(admin, approval.id);

    const { body } = await member.delete(`/procedures/${procedure.id}/expenses/${expense.id}`);

    expect(body.code).toBe('expense_approved');
  });

  test('is withdrawn when the procedure is cancelled', async () => {
    await transitionProcedure(member, procedure.id, 'cancelado');

    expect((await getApproval(admin, approval.id)).state).toBe('withdrawn');
  });
});
