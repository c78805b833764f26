import { createNotFoundError } from '../../errors.js';

export async function fetchOrganizationIds(directory) {
  const organizations = await directory
    .selectFrom('organizations')
    .select('id')
    .orderBy('createdAt')
    .execute();
  return organizations.map((organization) => organization.id);
}

export function fetchOrganization(transaction, orgId) {
  return transaction
    .selectFrom('organizations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos esa organización'));
}

export function insertOrganization(transaction, values) {
  return transaction
    .insertInto('organizations')
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateOrganization(transaction, orgId, values) {
  return transaction
    .updateTable('organizations')
    .set(values)
    .where('id', '=', orgId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
