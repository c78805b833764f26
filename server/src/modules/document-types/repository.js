import { indexById } from '@lindero/domain/collections';
import { createNotFoundError } from '../../errors.js';

export function selectDocumentTypes(transaction, orgId) {
  return transaction.selectFrom('documentTypes').selectAll().where('orgId', '=', orgId);
}

export function fetchDocumentTypes(transaction, orgId) {
  return selectDocumentTypes(transaction, orgId).orderBy('position').execute();
}

export function fetchDocumentType(transaction, orgId, typeId) {
  return selectDocumentTypes(transaction, orgId)
    .where('id', '=', typeId)
    .executeTakeFirstOrThrow(createUnknownTypeError);
}

export async function assertDocumentTypesExist(transaction, orgId, typeIds) {
  const documentTypesById = indexById(await fetchDocumentTypes(transaction, orgId));
  if (!typeIds.every((typeId) => documentTypesById.has(typeId))) throw createUnknownTypeError();
}

export function insertDocumentTypes(transaction, rows) {
  return transaction.insertInto('documentTypes').values(rows).returningAll().execute();
}

export function updateDocumentType(transaction, orgId, typeId, values) {
  return transaction
    .updateTable('documentTypes')
    .set(values)
    .where('orgId', '=', orgId)
    .where('id', '=', typeId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

function createUnknownTypeError() {
  return createNotFoundError('No encontramos ese tipo de documento');
}
