import { indexById } from '@lindero/domain/collections';
import { findDocumentToRenew, isProcedureOpen } from '@lindero/domain/procedures';
import { createValidationError } from '../../errors.js';
import { fetchDocument } from '../documents/repository.js';
import { fetchLinkedProcedures, replaceDocumentLinks, updateProcedure } from './repository.js';

/** Replaces the links of `procedure`. A document that is added must be in its property's expediente. */
export async function setLinkedDocuments(transaction, procedure, documentIds) {
  const addedIds = documentIds.filter((documentId) => !procedure.documentIds.includes(documentId));
  for (const documentId of addedIds) {
    const document = await fetchDocument(transaction, procedure.orgId, documentId);
    if (document.version === null || document.propertyId !== procedure.propertyId) {
      throw createValidationError(
        'Solo puedes vincular documentos del expediente de este inmueble',
      );
    }
  }
  await replaceDocumentLinks(transaction, procedure, documentIds);
}

/**
 * Adds `document` to the open procedures of `replacedDocument`, and to a concluded renewal that
 * still lacks its new version. `versions` are those of the series before the replacement.
 */
export async function linkReplacement(
  context,
  transaction,
  document,
  { replacedDocument, versions },
) {
  const procedures = await fetchLinkedProcedures(transaction, document.orgId, replacedDocument.id);
  const takesReplacement = (procedure) =>
    procedure.stage === 'concluido'
      ? findDocumentToRenew(procedure, indexById(versions)) !== undefined
      : isProcedureOpen(procedure);
  for (const procedure of procedures.filter(takesReplacement)) {
    const documentIds = [...new Set([...procedure.documentIds, document.id])];
    await saveLinks(context, transaction, procedure, documentIds);
  }
}

/** Undoes `linkReplacement` once `document` has left the series that has `formerVersions`. */
export async function unlinkReplacement(context, transaction, document, formerVersions) {
  const procedures = await fetchLinkedProcedures(transaction, document.orgId, document.id);
  const joinedProcedures = procedures.filter(({ documentIds }) =>
    formerVersions.some(({ id }) => documentIds.includes(id)),
  );
  await removeLinks(context, transaction, document, joinedProcedures);
}

/** Removes `document` from every procedure. */
export async function unlinkDocument(context, transaction, document) {
  const procedures = await fetchLinkedProcedures(transaction, document.orgId, document.id);
  await removeLinks(context, transaction, document, procedures);
}

async function removeLinks(context, transaction, document, procedures) {
  for (const procedure of procedures) {
    const documentIds = procedure.documentIds.filter((documentId) => documentId !== document.id);
    await saveLinks(context, transaction, procedure, documentIds);
  }
}

async function saveLinks({ clock }, transaction, procedure, documentIds) {
  await replaceDocumentLinks(transaction, procedure, documentIds);
  await updateProcedure(transaction, procedure, {}, clock.now());
}
