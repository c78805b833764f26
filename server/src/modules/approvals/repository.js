import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';

/** Returns the pending requests of active properties, newest first. */
export function fetchPendingApprovals(transaction, orgId) {
  return selectListedApprovals(transaction, orgId, { state: 'pending' })
    .orderBy('sequenceNumber', 'desc')
    .execute();
}

/** Returns the resolved requests of active properties, latest resolution first. */
export function fetchResolvedApprovals(transaction, orgId) {
  return selectListedApprovals(transaction, orgId, { state: 'resolved' })
    .orderBy('decidedAt', 'desc')
    .execute();
}

/** Returns the latest first. `filters.state` also accepts `resolved`: any state but `pending`. */
export function fetchApprovalPage(transaction, orgId, { cursor, limit, ...filters }) {
  return fetchPage(selectListedApprovals(transaction, orgId, filters), {
    table: 'approvals',
    sortColumn: filters.state === 'resolved' ? 'decidedAt' : 'sequenceNumber',
    direction: 'desc',
    cursor,
    limit,
  });
}

/** Returns the requests whose columns equal `criteria`, newest first. */
export function fetchApprovals(transaction, orgId, criteria) {
  return selectApprovals(transaction, orgId, criteria).orderBy('sequenceNumber', 'desc').execute();
}

export function fetchApproval(transaction, orgId, criteria) {
  return selectApprovals(transaction, orgId, criteria).executeTakeFirstOrThrow(() =>
    createNotFoundError('No encontramos esa solicitud'),
  );
}

/** Returns `requestCount` and `amountMxn` of the pending requests, by requester and role. */
export function fetchPendingTotals(transaction, orgId, { requestedBy }) {
  const groupColumns = ['requestedBy', 'approverRole', 'approvals.state'];
  return selectListedApprovals(transaction, orgId, { state: 'pending', requestedBy })
    .clearSelect()
    .select(groupColumns)
    .select([
      sql`count(*)`.as('requestCount'),
      sql`coalesce(sum(amount_mxn), 0.00)`.as('amountMxn'),
    ])
    .groupBy(groupColumns)
    .execute();
}

export function insertApproval(transaction, values) {
  return transaction
    .insertInto('approvals')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateApproval(transaction, { orgId, id }, values) {
  return transaction
    .updateTable('approvals')
    .set(values)
    .where((builder) => builder.and({ orgId, id }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

function selectListedApprovals(transaction, orgId, { state, ...criteria }) {
  const query = selectApprovals(transaction, orgId, criteria).where('archived', '=', false);
  if (state === 'resolved') return query.where('decidedAt', 'is not', null);
  return state ? query.where('approvals.state', '=', state) : query;
}

/** Each row also has `propertyName`, `requesterName` and `deciderName`. */
function selectApprovals(transaction, orgId, criteria) {
  const matchingApprovals = transaction
    .selectFrom('approvals')
    .selectAll()
    .where((builder) => builder.and({ orgId, ...criteria }));
  return transaction
    .selectFrom(matchingApprovals.as('approvals'))
    .innerJoin('properties', 'properties.id', 'approvals.propertyId')
    .innerJoin('users as requesters', 'requesters.id', 'approvals.requestedBy')
    .leftJoin('users as deciders', 'deciders.id', 'approvals.decidedBy')
    .selectAll('approvals')
    .select([
      'properties.name as propertyName',
      'requesters.displayName as requesterName',
      'deciders.displayName as deciderName',
    ])
    .where('properties.orgId', '=', orgId);
}
