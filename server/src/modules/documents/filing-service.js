import {
  formatDocumentTitle,
  getFilingErrors,
  isSameSeries,
  needsManualSelection,
} from '@lindero/domain/documents';
import { createValidationError, RequestError } from '../../errors.js';
import { listFieldChanges, recordAuditEvent } from '../audit/service.js';
import { fetchDocumentType } from '../document-types/repository.js';
import {
  linkReplacement,
  unlinkDocument,
  unlinkReplacement,
} from '../procedures/document-links.js';
import { fetchWritableProperty } from '../properties/service.js';
import { fetchDocument, fetchVersions, updateDocument } from './repository.js';
import { reconcileDocumentWorkflow } from './workflow-effects.js';

/** Files a document with a user's `input`, or corrects one that is already filed. */
export function confirmDocument(context, actor, documentId, input) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const document = await fetchDocument(transaction, actor.orgId, documentId);
    return applyConfirmation(context, transaction, actor, { document, input });
  });
}

/** Like `confirmDocument`, in the caller's transaction. */
export async function applyConfirmation(context, transaction, actor, { document, input }) {
  const { orgId } = actor;
  if (document.state === 'failed') {
    throw new RequestError(
      409,
      'document_failed',
      'El archivo está dañado y no se puede guardar. Súbelo de nuevo',
    );
  }
  await assertDocumentIsWritable(transaction, document);

  const fields = mergeConfirmation(document, input);
  if (fields.propertyId) await fetchWritableProperty(transaction, orgId, fields.propertyId);
  const documentType = fields.typeId
    ? await fetchDocumentType(transaction, orgId, fields.typeId)
    : null;
  const [errorMessage] = Object.values(getFilingErrors(fields, documentType));
  if (errorMessage) throw createValidationError(errorMessage);

  await fileDocument(context, transaction, actor, { document, documentType, fields });
  return updateDocument(transaction, orgId, document.id, { confirmedAt: context.clock.now() });
}

/** Gives `document` a version in the series that `fields` names, and restores any slot it leaves. */
export async function fileDocument(
  context,
  transaction,
  actor,
  { document, documentType, fields },
) {
  const { orgId } = actor;
  const versions = await fetchSeriesVersions(transaction, orgId, fields);
  // A series keeps one spelling of its label.
  const { label } = versions.find(({ id }) => id !== document.id) ?? fields;
  const values = { ...fields, label };
  const wasFiled = document.version !== null;
  const isCorrection = wasFiled && isSameSeries(document, values);
  const changes = listFieldChanges(document, values);
  if (isCorrection && changes.length === 0) return;

  const latestVersion = versions[0]?.version ?? 0;
  const version = isCorrection ? document.version : latestVersion + 1;
  await updateDocument(transaction, orgId, document.id, {
    ...values,
    version,
    state: 'superseded',
    reviewReason: null,
  });
  const hasChangedProperty = wasFiled && document.propertyId !== values.propertyId;
  if (wasFiled && !isCorrection)
    await leaveSeries(context, transaction, actor, { document, hasChangedProperty });
  const replacedDocument = await recomputeCurrentVersion(transaction, orgId, values);
  if (replacedDocument)
    await linkReplacement(context, transaction, document, { replacedDocument, versions });

  const title = formatDocumentTitle(documentType, values.label);
  await recordAuditEvent(context, transaction, actor, {
    action: isCorrection ? 'document.updated' : 'document.filed',
    subjectId: document.id,
    propertyId: values.propertyId,
    summary: isCorrection
      ? `Corrigió los datos de ${title}`
      : `Guardó ${title}, versión ${version}`,
    changes,
  });
  const propertyIds = hasChangedProperty
    ? [values.propertyId, document.propertyId]
    : [values.propertyId];
  await reconcileDocumentWorkflow(context, transaction, actor, propertyIds);
}

/**
 * Marks as `filed` the highest version of `series` that is neither deleted nor history. Returns the
 * document that it supersedes, or undefined.
 */
export async function recomputeCurrentVersion(transaction, orgId, series) {
  const versions = await fetchSeriesVersions(transaction, orgId, series);
  const previousDocument = versions.find(({ state }) => state === 'filed');
  const currentDocument = versions.find(({ deletedAt, isHistory }) => !deletedAt && !isHistory);
  if (previousDocument === currentDocument) return undefined;
  if (previousDocument)
    await updateDocument(transaction, orgId, previousDocument.id, { state: 'superseded' });
  if (currentDocument)
    await updateDocument(transaction, orgId, currentDocument.id, { state: 'filed' });
  return previousDocument;
}

/** Throws 409 when the document is in the expediente of an archived property. */
export async function assertDocumentIsWritable(transaction, document) {
  if (document.version !== null)
    await fetchWritableProperty(transaction, document.orgId, document.propertyId);
}

function mergeConfirmation(document, input) {
  const { propertyId, typeId, label, issuedOn, expiresOn } = document;
  const slot = needsManualSelection(document)
    ? { propertyId: null, typeId: null }
    : { propertyId, typeId };
  const fields = { ...slot, label, issuedOn, expiresOn, ...input };
  const hasNoExpiry = input.hasNoExpiry ?? (document.hasNoExpiry && !input.expiresOn);
  return {
    ...fields,
    isHistory: input.isHistory ?? (document.isHistory && isSameSeries(document, fields)),
    hasNoExpiry,
    expiresOn: hasNoExpiry ? null : fields.expiresOn,
    extracted: { ...document.extracted, ...input.extracted },
  };
}

/** Restores the slot and the procedures of the series that `document` belonged to. */
async function leaveSeries(context, transaction, actor, { document, hasChangedProperty }) {
  const { orgId } = actor;
  if (hasChangedProperty) {
    await unlinkDocument(context, transaction, document);
  } else {
    const formerVersions = await fetchSeriesVersions(transaction, orgId, document);
    await unlinkReplacement(context, transaction, document, formerVersions);
  }
  await recomputeCurrentVersion(transaction, orgId, document);
  await recordAuditEvent(context, transaction, actor, {
    action: 'document.moved',
    subjectId: document.id,
    propertyId: document.propertyId,
    summary: `Reclasificó ${document.fileName}`,
  });
}

/** Returns the highest version first. */
async function fetchSeriesVersions(transaction, orgId, series) {
  const versions = await fetchVersions(transaction, orgId, series);
  return versions.filter((other) => isSameSeries(other, series));
}
