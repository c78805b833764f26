import { sql } from 'kysely';
import { selectOpenProcedures } from '../procedures/repository.js';

/** Returns the `documents`, `procedures` and `approvals` that `listAlertSubjects` takes. */
export async function fetchAlertSources(transaction, orgId, { propertyIds, today }) {
  const fetchInScope = (query, table) => query.where(isInScope(table, propertyIds)).execute();
  return {
    documents: await fetchInScope(selectExpiringDocuments(transaction, orgId, today), 'documents'),
    procedures: await fetchInScope(selectOpenProcedures(transaction, orgId), 'procedures'),
    approvals: await fetchInScope(selectApprovalSources(transaction, orgId), 'approvals'),
  };
}

/** Returns the alerts, in every state, whose subjects belong to `propertyIds`. */
export function fetchStoredAlerts(transaction, orgId, propertyIds) {
  const subjectQueries = ['documents', 'procedures', 'approvals'].map(
    (table) =>
      sql`select id from ${sql.table(table)} where org_id = ${orgId} and ${isInScope(table, propertyIds)}`,
  );
  return transaction
    .selectFrom('alerts')
    .select(['id', 'userId', 'subjectId', 'targetOn', 'leadDayCount', 'groupKey', 'state'])
    .where('orgId', '=', orgId)
    .$if(propertyIds !== undefined, (builder) =>
      builder.where(sql`subject_id = any(array(${sql.join(subjectQueries, sql` union all `)}))`),
    )
    .execute();
}

export async function countActiveProperties(transaction, orgId) {
  const { propertyCount } = await transaction
    .selectFrom('properties')
    .select(sql`count(*)`.as('propertyCount'))
    .where((builder) => builder.and({ orgId, archived: false }))
    .executeTakeFirstOrThrow();
  return propertyCount;
}

export async function fetchActivePropertyIds(transaction, orgId) {
  const properties = await transaction
    .selectFrom('properties')
    .select('id')
    .where((builder) => builder.and({ orgId, archived: false }))
    .execute();
  return properties.map((property) => property.id);
}

/** Returns the properties where a member can have or need an alert. */
export async function fetchMemberPropertyIds(transaction, orgId, userId) {
  const { rows } = await sql`
    select property_id from procedures where org_id = ${orgId} and owner_id = ${userId}
    union
    select property_id from approvals
    where org_id = ${orgId} and requested_by = ${userId}`.execute(transaction);
  return rows.map((row) => row.propertyId);
}

/** Of `alerts`, the nearest date gets the highest sequence number, so the inbox lists it first. */
export async function insertAlerts(transaction, orgId, alerts, createdAt) {
  const columns = sql`user_id, kind, document_id, procedure_id, approval_id, target_on,
    lead_day_count, fire_on, group_key`;
  await sql`
    insert into alerts (org_id, created_at, ${columns})
    select ${orgId}, ${createdAt}, * from json_to_recordset(${JSON.stringify(alerts)}) as input (
      "userId" uuid, kind text, "documentId" uuid, "procedureId" uuid, "approvalId" uuid,
      "targetOn" date, "leadDayCount" integer, "fireOn" date, "groupKey" text)
    order by "targetOn" desc nulls last`.execute(transaction);
}

/** `changedAlerts` are `{ id, state, groupKey }`. */
export async function updateAlerts(transaction, orgId, changedAlerts) {
  await sql`
    update alerts set state = input.state, group_key = input."groupKey"
    from json_to_recordset(${JSON.stringify(changedAlerts)})
      as input (id uuid, state text, "groupKey" text)
    where alerts.org_id = ${orgId} and alerts.id = input.id`.execute(transaction);
}

function isInScope(table, propertyIds) {
  return propertyIds ? sql`${sql.table(table)}.property_id = any(${propertyIds})` : sql`true`;
}

/** Selects the filed documents of active properties that have reached a lead day or expired. */
export function selectExpiringDocuments(transaction, orgId, today) {
  const leadDays = sql`coalesce(document_types.lead_days, organizations.default_lead_days)`;
  return transaction
    .selectFrom('documents')
    .innerJoin('organizations', 'organizations.id', 'documents.orgId')
    .innerJoin('documentTypes', 'documentTypes.id', 'documents.typeId')
    .innerJoin('properties', 'properties.id', 'documents.propertyId')
    .select(['documents.id', 'typeId', 'expiresOn', leadDays.as('leadDays')])
    .where('documents.orgId', '=', orgId)
    .where('documents.state', '=', 'filed')
    .where('documentTypes.expires', '=', true)
    .where('properties.archived', '=', false)
    .where(sql`expires_on - ${today}::date <= any(${leadDays})`);
}

/** Excludes the requests about a deleted document, which an alert could not open. */
function selectApprovalSources(transaction, orgId) {
  return transaction
    .selectFrom('approvals')
    .innerJoin('properties', 'properties.id', 'approvals.propertyId')
    .leftJoin('documents', (join) =>
      join.onRef('documents.id', '=', 'approvals.subjectId').on('documents.deletedAt', 'is', null),
    )
    .select([
      'approvals.id',
      'approvals.state',
      'requestedBy',
      'approverRole',
      'procedureId',
      'documents.id as documentId',
    ])
    .where('approvals.orgId', '=', orgId)
    .where(sql`(subject_type <> 'document' or documents.id is not null)`)
    .where('properties.archived', '=', false);
}
