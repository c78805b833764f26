import { addDays, TIME_ZONE } from '@lindero/domain/calendar-dates';
import { sql } from 'kysely';
import { fetchPage } from '../../pagination.js';

const NAME_COLUMNS_BY_TABLE = {
  properties: 'name',
  documentTypes: 'name',
  users: 'displayName',
  documents: 'fileName',
};

/** Sends `events` as one parameter, because a statement can have only 65,535. */
export async function insertAuditEvents(transaction, events) {
  await sql`
    insert into audit_events
      (org_id, actor_id, action, subject_id, property_id, summary, changes, created_at)
    select * from json_to_recordset(${JSON.stringify(events)}) as input (
      "orgId" uuid, "actorId" uuid, action text, "subjectId" uuid, "propertyId" uuid,
      summary text, changes jsonb, "createdAt" timestamptz)`.execute(transaction);
}

/**
 * Returns the newest events first, each with `actorName` and `propertyName`. Every filter is
 * optional: `subjectType` is the prefix of `action`, and `startDate` and `endDate` are inclusive.
 */
export async function fetchAuditEventPage(
  transaction,
  orgId,
  { cursor, limit, searchText, ...filters },
) {
  const textCondition = searchText
    ? await buildTextCondition(transaction, orgId, searchText)
    : sql`true`;
  const query = transaction
    .selectFrom('auditEvents')
    .leftJoin('users', 'users.id', 'auditEvents.actorId')
    .leftJoin('properties', (join) =>
      join
        .onRef('properties.orgId', '=', 'auditEvents.orgId')
        .onRef('properties.id', '=', 'auditEvents.propertyId'),
    )
    .selectAll('auditEvents')
    .select(['users.displayName as actorName', 'properties.name as propertyName'])
    .where('auditEvents.orgId', '=', orgId)
    .where((builder) => builder.and(listConditions(builder, filters)))
    .where(textCondition);
  return fetchPage(query, {
    table: 'auditEvents',
    sortColumn: 'sequenceNumber',
    direction: 'desc',
    cursor,
    limit,
  });
}

/** Returns a Map from each of `ids` to the name of its property, document type, user or document. */
export async function fetchNamesById(transaction, orgId, ids) {
  const queries = Object.entries(NAME_COLUMNS_BY_TABLE).map(([table, nameColumn]) =>
    transaction
      .selectFrom(table)
      .select(['id', `${nameColumn} as name`])
      .where('orgId', '=', orgId)
      .where('id', '=', sql`any(${ids})`),
  );
  const rows = await queries.reduce((union, query) => union.unionAll(query)).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

function listConditions(builder, { propertyId, actorId, subjectType, startDate, endDate }) {
  const getDayStart = (date) => sql`${date}::timestamp at time zone ${TIME_ZONE}`;
  return [
    propertyId && builder('propertyId', '=', propertyId),
    actorId && builder('actorId', '=', actorId),
    subjectType && sql`starts_with(action, ${`${subjectType}.`})`,
    startDate && builder('auditEvents.createdAt', '>=', getDayStart(startDate)),
    endDate && builder('auditEvents.createdAt', '<', getDayStart(addDays(endDate, 1))),
  ].filter(Boolean);
}

/**
 * Matches the events whose summary or property name contains `searchText`. The properties are
 * fetched first, because a subquery would prevent the use of both indexes.
 */
async function buildTextCondition(transaction, orgId, searchText) {
  const escapedText = searchText.replace(/[\\%_]/g, '\\$&');
  const pattern = sql`fold_text(${`%${escapedText}%`})`;
  const properties = await transaction
    .selectFrom('properties')
    .select('id')
    .where('orgId', '=', orgId)
    // Several times faster than fold_text, which PostgreSQL cannot inline.
    .where(sql`lower(unaccent(name) collate "C") like ${pattern}`)
    .execute();
  const propertyIds = properties.map(({ id }) => id);
  return sql`(folded_summary like ${pattern} or property_id = any(${propertyIds}))`;
}
