import { createAdmin, createColleague, createProperty } from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  decideApproval,
  getApproval,
  getProcedure,
  listAlertGroups,
  listAlerts,
  requestApproval,
  sendDecision,
  transitionProcedure,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, describe, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const REJECTION = { state: 'rejected', note: 'Falta la cotización' };

const server = await setUpServer();
let admin;
let member;
let propertyId;
let procedure;

beforeEach(async () => {
  admin = await createAdmin(server);
  member = await createColleague(admin, 'member');
  ({ id: propertyId } = await createProperty(admin));
  procedure = await createProcedure(member, { propertyId });
});

function requestProcedureApproval(client, fields) {
  return requestApproval(client, { subjectId: procedure.id, ...fields });
}

function sendProcedureRequest(client) {
  return client.post('/approvals', { subjectType: 'procedure', subjectId: procedure.id });
}

async function getStage() {
  return (await getProcedure(admin, procedure.id)).stage;
}

describe('a pending procedure request', () => {
  let approval;

  beforeEach(async () => {
    approval = await requestProcedureApproval(member);
  });

  test('names its subject, property, amount and requester', () => {
    expect(approval).toMatchObject({
      state: 'pending',
      subjectTitle: 'Refrendo de licencia',
      propertyName: 'Plaza Los Fresnos',
      amountMxn: '8950.00',
      requesterName: 'Diego Salas',
    });
  });

  test('locks the procedure in en_aprobacion', async () => {
    const response = await admin.post(`/procedures/${procedure.id}/transitions`, {
      stage: 'cancelado',
    });

    expect(response.status).toBe(409);
    expect(await getStage()).toBe('en_aprobacion');
  });

  test('locks the cost', async () => {
    expect((await admin.patch(`/procedures/${procedure.id}`, { costMxn: 1 })).status).toBe(409);
  });

  test('allows an edit that repeats the cost', async () => {
    const fields = { title: 'Otro título', costMxn: 8950 };

    expect((await admin.patch(`/procedures/${procedure.id}`, fields)).status).toBe(200);
  });

  test('prevents a second request', async () => {
    expect(await sendProcedureRequest(admin)).toMatchObject({
      status: 409,
      body: { code: 'approval_pending' },
    });
  });

  test.each([undefined, null, '  '])('cannot be rejected with the note %j', async (note) => {
    const response = await sendDecision(admin, approval.id, { state: 'rejected', note });

    expect(response).toMatchObject({
      status: 400,
      body: { message: 'Escribe el motivo del rechazo' },
    });
  });

  test('returns the procedure to en_proceso when rejected', async () => {
    const rejected = await decideApproval(admin, approval.id, REJECTION);

    expect(rejected).toMatchObject({ ...REJECTION, decidedBy: admin.user.id });
    expect(await getStage()).toBe('en_proceso');
  });

  test('restores the previous stage when withdrawn', async () => {
    await member.post(`/approvals/${approval.id}/withdrawal`);

    expect(await getStage()).toBe('borrador');
  });

  test('cannot be withdrawn once decided', async () => {
    await decideApproval(admin, approval.id);

    expect((await member.post(`/approvals/${approval.id}/withdrawal`)).status).toBe(409);
  });

  test('accepts one of ten simultaneous decisions', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        sendDecision(admin, approval.id, index % 2 === 0 ? REJECTION : { state: 'approved' }),
      ),
    );

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject(
      Array(9).fill({ status: 409, body: { message: 'Ya fue resuelta' } }),
    );
  });

  test('alerts the deciders and not the requester', async () => {
    expect(await listAlertGroups(admin)).toMatchObject([
      { title: 'Solicitud por aprobar', target: { type: 'approval', id: approval.id } },
    ]);
    expect(await listAlerts(member)).toEqual([]);
  });

  test('alerts an approver who joins later', async () => {
    const approver = await createColleague(admin, 'approver');

    expect(await listAlerts(approver)).toMatchObject([{ approvalId: approval.id }]);
  });

  test('once decided, alerts the requester and not the deciders', async () => {
    await decideApproval(admin, approval.id, REJECTION);

    expect(await listAlertGroups(member)).toMatchObject([
      { title: 'Rechazaron tu solicitud', target: { type: 'procedure', id: procedure.id } },
    ]);
    expect(await listAlerts(admin)).toEqual([]);
  });
});

describe('requesting and deciding', () => {
  test.each(['en_proceso', 'concluido'])(
    'approval moves to the targetStage %s',
    async (targetStage) => {
      const approval = await requestProcedureApproval(member, { targetStage });

      await decideApproval(admin, approval.id);

      expect(await getStage()).toBe(targetStage);
    },
  );

  test('the timeline has the state of each request', async () => {
    await decideApproval(admin, (await requestProcedureApproval(member)).id, REJECTION);
    await requestProcedureApproval(member);

    const { stageChanges } = await getProcedure(member, procedure.id);

    expect(stageChanges.map(({ approvalState }) => approvalState)).toEqual([
      null,
      'rejected',
      null,
      'pending',
    ]);
  });

  test('the change feed carries the approved amount beside the cost', async () => {
    const approval = await requestProcedureApproval(member, { amountMxn: '8,000' });
    const { cursor } = (await admin.get('/sync')).body;

    await decideApproval(admin, approval.id);

    const { body } = await admin.get(`/sync?cursor=${cursor}`);
    expect(body.procedures).toMatchObject([{ approvedAmountMxn: '8000.00', costMxn: '8950.00' }]);
  });

  test('a closed procedure takes no request', async () => {
    await transitionProcedure(member, procedure.id, 'cancelado');

    expect((await sendProcedureRequest(member)).body.code).toBe('procedure_closed');
  });

  test('a requester cannot decide their own request, and the row says why', async () => {
    const approval = await requestProcedureApproval(admin);

    const response = await sendDecision(admin, approval.id);

    expect(response.status).toBe(403);
    expect(approval).toMatchObject({ canDecide: false, refusalReason: response.body.message });
  });

  test('an approver cannot decide a request whose approverRole is admin', async () => {
    const approver = await createColleague(admin, 'approver');
    const approval = await requestProcedureApproval(member, { approverRole: 'admin' });

    expect((await sendDecision(approver, approval.id)).status).toBe(403);
  });

  test('a request lacks a decider until another user has the role', async () => {
    const approval = await requestProcedureApproval(admin);
    await createColleague(admin, 'approver');

    expect(approval.lacksDecider).toBe(true);
    expect((await getApproval(admin, approval.id)).lacksDecider).toBe(false);
  });
});
