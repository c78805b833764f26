import { fetchOrganization } from '../organizations/repository.js';
import { fetchUsers } from '../users/repository.js';

/** Credentials, and each user's alerts and conversations, are not the organization's to export. */
const EXPORTED_TABLES = [
  'documentTypes',
  'properties',
  'documents',
  'procedures',
  'procedureDocuments',
  'procedureStageChanges',
  'procedureExpenses',
  'procedureComments',
  'approvals',
  'reviews',
  'reviewItems',
  'auditEvents',
];

/** Returns the organization's rows, keyed by table name. */
export async function fetchOrganizationTables(transaction, orgId) {
  const tables = {
    organizations: [await fetchOrganization(transaction, orgId)],
    users: await fetchUsers(transaction, orgId),
  };
  for (const table of EXPORTED_TABLES) {
    tables[table] = await transaction
      .selectFrom(table)
      .selectAll()
      .where('orgId', '=', orgId)
      .execute();
  }
  return tables;
}
