import { sql } from 'kysely';

const linkedDocumentIds = sql`array(
  select document_id from procedure_documents
  where org_id = procedures.org_id and procedure_id = procedures.id)`;

export function selectProcedures(transaction, orgId) {
  return transaction
    .selectFrom('procedures')
    .selectAll()
    .select(linkedDocumentIds.as('documentIds'))
    .where('orgId', '=', orgId);
}
