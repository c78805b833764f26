import { expect, test } from 'vitest';
import { findDecisionRefusal, listDeciders } from './approvals.js';

const APPROVAL = { requestedBy: 'requester', approverRole: 'approver', state: 'pending' };

test.each([
  [{ id: 'other', role: 'approver' }, {}, undefined],
  [{ id: 'other', role: 'admin' }, {}, undefined],
  [{ id: 'other', role: 'member' }, {}, 'forbidden'],
  [{ id: 'other', role: 'approver' }, { approverRole: 'admin' }, 'forbidden'],
  [{ id: 'requester', role: 'admin' }, {}, 'own_request'],
  [{ id: 'other', role: 'admin' }, { state: 'withdrawn' }, 'already_resolved'],
])('the user %j, on a request with %j, gets the refusal %s', (user, fields, expectedCode) => {
  expect(findDecisionRefusal(user, { ...APPROVAL, ...fields })?.code).toBe(expectedCode);
});

test('a deactivated user is not a decider', () => {
  expect(listDeciders([{ id: 'other', role: 'admin', active: false }], APPROVAL)).toEqual([]);
});
