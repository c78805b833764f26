import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';

export function selectProperties(transaction, orgId) {
  return transaction.selectFrom('properties').selectAll().where('orgId', '=', orgId);
}

export function fetchProperty(transaction, orgId, propertyId) {
  return selectProperties(transaction, orgId)
    .where('id', '=', propertyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos ese inmueble'));
}

export function fetchPropertyPage(transaction, orgId, { archived, cursor, limit }) {
  const query = selectProperties(transaction, orgId).where('archived', '=', archived);
  return fetchPage(query, { table: 'properties', sortColumn: 'name', cursor, limit });
}

/** Returns the fields that identify each active property in a document. */
export function fetchPropertyAddresses(transaction, orgId) {
  return transaction
    .selectFrom('properties')
    .select(['id', 'name', 'street', 'municipality', 'state', 'postalCode', 'cadastralKey'])
    .where('orgId', '=', orgId)
    .where('archived', '=', false)
    .execute();
}

/** Returns the name and municipality of the active properties among `propertyIds`. */
export function fetchPropertyNames(transaction, orgId, propertyIds) {
  return transaction
    .selectFrom('properties')
    .select(['id', 'name', 'municipality'])
    .where((builder) => builder.and({ orgId, archived: false }))
    .where('id', '=', sql`any(${propertyIds})`)
    .execute();
}

/** Returns, in one round trip, the `{ defaultLeadDays, documentTypes, documents }` that slots need. */
export async function fetchSlotInputs(transaction, orgId, propertyIds) {
  const { rows } = await sql`
    with types as (
      select id, expires, required_for as "requiredFor", lead_days as "leadDays", position
      from document_types where org_id = ${orgId}
    ), filed as (
      select id, label, state, version,
        property_id as "propertyId", type_id as "typeId", expires_on as "expiresOn"
      from documents where org_id = ${orgId} and property_id = any(${propertyIds}) and state = 'filed'
    )
    select default_lead_days,
      (select json_agg(types order by position) from types) as document_types,
      (select coalesce(json_agg(filed), '[]') from filed) as documents
    from organizations where id = ${orgId}`.execute(transaction);
  return rows[0];
}

export function insertProperty(transaction, values) {
  return transaction
    .insertInto('properties')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateProperty(transaction, orgId, propertyId, { slotOverrides, ...values }) {
  return transaction
    .updateTable('properties')
    .set({ ...values, slotOverrides: JSON.stringify(slotOverrides) })
    .where('orgId', '=', orgId)
    .where('id', '=', propertyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
