import { listAllPages } from '@lindero/dev/testing/api-client';
import { createAdmin, createColleague, createProperty } from '@lindero/dev/testing/fixtures';
import {
  createProcedure,
  decideApproval,
  requestApproval,
} from '@lindero/dev/testing/workflow-fixtures';
import { beforeEach, expect, test } from 'vitest';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
let admin;
let member;
let propertyId;
let memberRequest;
let adminRequest;

beforeEach(async () => {
  admin = await createAdmin(server);
  member = await createColleague(admin, 'member');
  ({ id: propertyId } = await createProperty(admin));
  memberRequest = await createRequest(member, '8950.00');
  adminRequest = await createRequest(admin, '22000.00');
});

async function createRequest(client, costMxn) {
  const procedure = await createProcedure(client, { propertyId, costMxn });
  return requestApproval(client, { subjectId: procedure.id });
}

async function listIds(client, query) {
  const approvals = await listAllPages(client, '/approvals', query);
  return approvals.map(({ id }) => id);
}

test('a member lists only their own requests', async () => {
  expect(await listIds(member)).toEqual([memberRequest.id]);
});

test('an admin can ask for only their own requests', async () => {
  expect(await listIds(admin, { mine: true })).toEqual([adminRequest.id]);
});

test('the state filter separates pending from resolved', async () => {
  await decideApproval(admin, memberRequest.id);

  expect(await listIds(admin, { state: 'pending' })).toEqual([adminRequest.id]);
  expect(await listIds(admin, { state: 'resolved' })).toEqual([memberRequest.id]);
});

test('the list paginates from the newest', async () => {
  expect(await listIds(admin, { limit: 1 })).toEqual([adminRequest.id, memberRequest.id]);
});

test('the list omits the requests of an archived property', async () => {
  await admin.patch(`/properties/${propertyId}`, { archived: true });

  expect(await listIds(admin)).toEqual([]);
});

test('the summary counts apart the requests that the caller can decide', async () => {
  const { body } = await admin.get('/approvals/summary');

  expect(body).toEqual({ pendingCount: 2, pendingAmountMxn: '30950.00', decidableCount: 1 });
});
