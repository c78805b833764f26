/** Procedures, approvals and alerts through the HTTP API, so that Vitest and Jest share them. */
import { getSuccessBody } from './api-client.js';

export const PROCEDURE_FIELDS = {
  title: 'Refrendo de licencia',
  kind: 'tramite',
  dueOn: '2099-06-30',
  costMxn: '8950.00',
};

/** `fields` needs `propertyId`. The owner defaults to the user of `client`. */
export function createProcedure(client, fields) {
  return getSuccessBody(
    client.post('/procedures', { ...PROCEDURE_FIELDS, ownerId: client.user.id, ...fields }),
  );
}

export function getProcedure(client, procedureId) {
  return getSuccessBody(client.get(`/procedures/${procedureId}`));
}

export function transitionProcedure(client, procedureId, stage) {
  return getSuccessBody(client.post(`/procedures/${procedureId}/transitions`, { stage }));
}

/** Returns the new expense. */
export async function createExpense(client, procedureId, fields = {}) {
  const { expenses } = await getSuccessBody(
    client.post(`/procedures/${procedureId}/expenses`, {
      concept: 'Honorarios del avalúo',
      amountMxn: '22000.00',
      ...fields,
    }),
  );
  return expenses.at(-1);
}

/** `fields` needs `subjectId`. `subjectType` defaults to `procedure`. */
export function requestApproval(client, fields) {
  return getSuccessBody(client.post('/approvals', { subjectType: 'procedure', ...fields }));
}

/** Returns the response of `POST /approvals/:id/decision`. */
export function sendDecision(client, approvalId, decision = { state: 'approved' }) {
  return client.post(`/approvals/${approvalId}/decision`, decision);
}

export function decideApproval(client, approvalId, decision) {
  return getSuccessBody(sendDecision(client, approvalId, decision));
}

export function getApproval(client, approvalId) {
  return getSuccessBody(client.get(`/approvals/${approvalId}`));
}

export async function listAlerts(client) {
  return (await getSuccessBody(client.get('/alerts?limit=500'))).items;
}

export async function listAlertGroups(client) {
  return (await getSuccessBody(client.get('/alerts/groups'))).items;
}
