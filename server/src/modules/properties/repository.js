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
