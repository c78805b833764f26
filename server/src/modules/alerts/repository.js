import { sql } from 'kysely';
import { fetchPage } from '../../pagination.js';
import { buildReadAt } from './read-repository.js';
import { alertSchema } from './schemas.js';

const ALERT_COLUMNS = Object.keys(alertSchema.omit({ readAt: true }).shape);

/** Returns the newest first. With `groupKey`, returns one alert for each subject of that group. */
export function fetchAlertPage(transaction, { cursor, limit, ...criteria }) {
  const query = selectAlerts(transaction, criteria)
    .select(ALERT_COLUMNS)
    .select(buildReadAt(criteria).as('readAt'))
    .$if(Boolean(criteria.groupKey), (builder) => builder.where('state', '=', 'active'));
  return fetchPage(query, {
    table: 'alerts',
    sortColumn: 'sequenceNumber',
    direction: 'desc',
    cursor,
    limit,
  });
}

/** Returns a page of the inbox, newest first. `cursor` is a `sequenceNumber`. */
export async function fetchGroupPage(transaction, { cursor, limit, ...criteria }) {
  const groups = selectGroups(transaction, criteria)
    .$if(cursor !== undefined, (builder) => builder.having(sql`max(sequence_number)`, '<', cursor))
    .orderBy('lastSequenceNumber', 'desc')
    .limit(limit + 1);
  const rows = await selectGroupDetails(transaction, criteria, groups)
    .orderBy('lastSequenceNumber', 'desc')
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? String(items.at(-1).sequenceNumber) : null };
}

/** Returns the `limit` groups with the nearest dates. Each has the `groupCount` before the limit. */
export function fetchUrgentGroups(transaction, criteria, limit) {
  const groups = selectGroups(transaction, criteria)
    .select(sql`count(*) over ()`.as('groupCount'))
    .orderBy(sql`min(target_on)`)
    .limit(limit);
  return selectGroupDetails(transaction, criteria, groups).orderBy('targetOn').execute();
}

export async function countUnreadGroups(transaction, recipient) {
  const unreadGroups = selectAlerts(transaction, { ...recipient, state: 'active' })
    .select('groupKey')
    .where(buildReadAt(recipient), 'is', null)
    .groupBy('groupKey');
  const { groupCount } = await transaction
    .selectFrom(unreadGroups.as('groups'))
    .select(sql`count(*)`.as('groupCount'))
    .executeTakeFirstOrThrow();
  return groupCount;
}

function selectAlerts(transaction, criteria) {
  return transaction
    .selectFrom('alerts')
    .where((builder) => builder.and(criteria))
    .where('state', '<>', 'cancelled');
}

function selectGroups(transaction, criteria) {
  return selectAlerts(transaction, { ...criteria, state: 'active' })
    .select([
      sql`count(*)`.as('alertCount'),
      sql`max(sequence_number)`.as('lastSequenceNumber'),
      sql`every(${buildReadAt(criteria)} is not null)`.as('isRead'),
    ])
    .groupBy('groupKey');
}

/** Joins each of `groups` to its newest alert, and to the names that describe that alert. */
function selectGroupDetails(transaction, { orgId, userId }, groups) {
  const matchId = (table, idColumn) => (join) =>
    join.on(`${table}.orgId`, '=', orgId).onRef(`${table}.id`, '=', idColumn);
  // Under row-level security, a single lookup by `id = coalesce(...)` cannot use the index.
  const propertyNames = ['documents', 'procedures'].map(
    (table) =>
      sql`(select name from properties where org_id = ${orgId} and id = ${sql.table(table)}.property_id)`,
  );
  const newestAlert = selectAlerts(transaction, { orgId, userId })
    .select(['sequenceNumber', 'groupKey', 'kind', 'targetOn', 'createdAt'])
    .select(['documentId', 'procedureId', 'approvalId'])
    .whereRef('sequenceNumber', '=', 'groups.lastSequenceNumber')
    .limit(1);
  return transaction
    .selectFrom(groups.as('groups'))
    .crossJoinLateral(newestAlert.as('alerts'))
    .leftJoin('documents', matchId('documents', 'alerts.documentId'))
    .leftJoin('documentTypes', matchId('documentTypes', 'documents.typeId'))
    .leftJoin('procedures', matchId('procedures', 'alerts.procedureId'))
    .leftJoin('approvals', matchId('approvals', 'alerts.approvalId'))
    .selectAll(['groups', 'alerts'])
    .select([
      sql`coalesce(${sql.join(propertyNames)})`.as('propertyName'),
      'documents.label as documentLabel',
      'documentTypes.key as typeKey',
      'documentTypes.name as typeName',
      'procedures.title as procedureTitle',
      'approvals.subjectTitle as approvalTitle',
      'approvals.state as approvalState',
      'approvals.amountMxn',
    ]);
}
