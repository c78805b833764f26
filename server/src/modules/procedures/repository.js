import { OPEN_STAGES } from '@lindero/domain/procedures';
import { sql } from 'kysely';
import { createNotFoundError } from '../../errors.js';
import { fetchPage } from '../../pagination.js';

const linkedDocumentIds = sql`array(
  select document_id from procedure_documents
  where org_id = procedures.org_id and procedure_id = procedures.id order by document_id)`;

const hasActiveProperty = sql`exists (
  select from properties
  where org_id = procedures.org_id and id = procedures.property_id and not archived)`;

export function selectProcedures(transaction, orgId) {
  return transaction
    .selectFrom('procedures')
    .selectAll()
    .select(linkedDocumentIds.as('documentIds'))
    .where('orgId', '=', orgId);
}

/** Excludes the procedures of archived properties. */
export function selectOpenProcedures(transaction, orgId) {
  return selectProcedures(transaction, orgId)
    .where('stage', 'in', OPEN_STAGES)
    .where(hasActiveProperty);
}

export function fetchProcedure(transaction, orgId, procedureId) {
  return selectProcedures(transaction, orgId)
    .where('id', '=', procedureId)
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos ese trámite'));
}

/** Includes the procedures of archived properties. */
export async function countOpenProcedures(transaction, orgId, ownerId) {
  const { procedureCount } = await transaction
    .selectFrom('procedures')
    .select(sql`count(*)`.as('procedureCount'))
    .where((builder) => builder.and({ orgId, ownerId }))
    .where('stage', 'in', OPEN_STAGES)
    .executeTakeFirstOrThrow();
  return procedureCount;
}

export function fetchLinkedProcedures(transaction, orgId, documentId) {
  const procedureIds = transaction
    .selectFrom('procedureDocuments')
    .select('procedureId')
    .where((builder) => builder.and({ orgId, documentId }));
  return selectProcedures(transaction, orgId).where('id', 'in', procedureIds).execute();
}

/** Returns the earliest due date first. An archived property is listed only by its `propertyId`. */
export function fetchProcedurePage(
  transaction,
  orgId,
  { propertyId, ownerId, stage, open, overdue, today, cursor, limit },
) {
  const isOpen = sql`stage = any(${OPEN_STAGES})`;
  const query = selectProcedures(transaction, orgId)
    .where((builder) => builder.and({ propertyId, ownerId, stage }))
    .$if(!propertyId, (builder) => builder.where(hasActiveProperty))
    .$if(open !== undefined, (builder) => builder.where(sql`(${isOpen}) = ${open}`))
    .$if(overdue !== undefined, (builder) =>
      builder.where(sql`(${isOpen} and due_on < ${today}) = ${overdue}`),
    );
  return fetchPage(query, { table: 'procedures', sortColumn: 'dueOn', cursor, limit });
}

export function insertProcedure(transaction, values) {
  return transaction
    .insertInto('procedures')
    .values(values)
    .returningAll()
    .returning(linkedDocumentIds.as('documentIds'))
    .executeTakeFirstOrThrow();
}

export function updateProcedure(transaction, { orgId, id }, values, now) {
  return transaction
    .updateTable('procedures')
    .set({ ...values, updatedAt: buildUpdatedAt(now) })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .returningAll()
    .returning(linkedDocumentIds.as('documentIds'))
    .executeTakeFirstOrThrow();
}

/** Returns the procedures that it changed. Includes those of archived properties. */
export function updateOpenProcedureOwner(transaction, orgId, { fromUserId, toUserId, now }) {
  return transaction
    .updateTable('procedures')
    .set({ ownerId: toUserId, updatedAt: buildUpdatedAt(now) })
    .where((builder) => builder.and({ orgId, ownerId: fromUserId }))
    .where('stage', 'in', OPEN_STAGES)
    .returning(['id', 'propertyId', 'title'])
    .execute();
}

export async function replaceDocumentLinks(transaction, { orgId, id: procedureId }, documentIds) {
  await transaction
    .deleteFrom('procedureDocuments')
    .where((builder) => builder.and({ orgId, procedureId }))
    .execute();
  if (documentIds.length === 0) return;
  await transaction
    .insertInto('procedureDocuments')
    .values(documentIds.map((documentId) => ({ orgId, procedureId, documentId })))
    .execute();
}

/** Returns the `stageChanges`, `expenses` and `comments` of a procedure, each oldest first. */
export async function fetchProcedureEntries(transaction, { orgId, id: procedureId }) {
  const fetchEntries = (table) =>
    transaction
      .selectFrom(`${table} as entries`)
      .innerJoin('users', 'users.id', 'entries.createdBy')
      .selectAll('entries')
      .select('users.displayName as authorName')
      .where('entries.orgId', '=', orgId)
      .where('procedureId', '=', procedureId)
      .orderBy('sequenceNumber')
      .execute();
  return {
    stageChanges: await fetchEntries('procedureStageChanges'),
    expenses: await fetchEntries('procedureExpenses'),
    comments: await fetchEntries('procedureComments'),
  };
}

export async function insertStageChange(transaction, values) {
  await transaction.insertInto('procedureStageChanges').values(values).execute();
}

export async function insertComment(transaction, values) {
  await transaction.insertInto('procedureComments').values(values).execute();
}

export async function insertExpense(transaction, values) {
  await transaction.insertInto('procedureExpenses').values(values).execute();
}

/** Returns the expense whose columns equal `criteria`. */
export function fetchExpense(transaction, orgId, criteria) {
  return transaction
    .selectFrom('procedureExpenses')
    .selectAll()
    .where((builder) => builder.and({ orgId, ...criteria }))
    .executeTakeFirstOrThrow(() => createNotFoundError('No encontramos ese gasto'));
}

export async function deleteExpense(transaction, { orgId, id }) {
  await transaction
    .deleteFrom('procedureExpenses')
    .where((builder) => builder.and({ orgId, id }))
    .execute();
}

/** `updatedAt` always increases, even when `now` does not, so that it identifies one version. */
function buildUpdatedAt(now) {
  return sql`greatest(${now}, updated_at + interval '1 millisecond')`;
}
