import { getToday } from '@lindero/domain/calendar-dates';
import { createSystemActor, recordAuditEvent } from '../audit/service.js';
import { fetchDocumentType, fetchDocumentTypes } from '../document-types/repository.js';
import { fetchProperty, fetchPropertyAddresses } from '../properties/repository.js';
import { decideFiling } from './filing-rules.js';
import { fileDocument } from './filing-service.js';
import { TEXT_INDEXING_JOB_NAME } from './job-names.js';
import { deletePendingClassification, markClassificationStarted } from './pending-repository.js';
import { fetchFiledDocuments, findDocument, updateDocument } from './repository.js';
import { getRenditionKey, RENDITIONS } from './storage-keys.js';
import { saveDocumentText } from './text-repository.js';

export const CLASSIFICATION_TIMEOUT_MS = 60_000;
export const TEXT_INDEXING_TIMEOUT_MS = 60 * 60_000;

/** The state and reason for each outcome that has no analysis. */
export const UNREAD_OUTCOMES = {
  corrupt: {
    state: 'failed',
    reviewReason: 'El archivo está dañado o incompleto y no se puede abrir',
  },
  password_protected: {
    state: 'needs_review',
    reviewReason: 'El PDF tiene contraseña. Captura sus datos',
  },
  too_many_pixels: {
    state: 'needs_review',
    reviewReason: 'La imagen es demasiado grande para leerla. Captura sus datos',
  },
  too_many_pages: {
    state: 'needs_review',
    reviewReason: 'Tiene demasiadas páginas para leerlo. Captura sus datos',
  },
  too_complex: {
    state: 'needs_review',
    reviewReason: 'El PDF es demasiado complejo para leerlo. Captura sus datos',
  },
  interrupted: {
    state: 'needs_review',
    reviewReason: 'No pudimos terminar de leerlo. Captura sus datos',
  },
};

/** Reads a stored upload, then files it or leaves it for review. Safe to repeat. */
export async function classifyUpload(context, job) {
  const { database, clock } = context;
  const { orgId, documentId } = job;
  const signal = clock.createTimeoutSignal(CLASSIFICATION_TIMEOUT_MS);
  await markClassificationStarted(database.directory, job, clock.now());

  const { document, documentTypes, properties } = await database.withOrgReadTransaction(
    orgId,
    async (transaction) => ({
      document: await findDocument(transaction, orgId, { id: documentId }),
      documentTypes: await fetchDocumentTypes(transaction, orgId),
      properties: await fetchPropertyAddresses(transaction, orgId),
    }),
  );
  if (!document || document.classifiedAt) return;

  const result = await runClassifier(context, document, { documentTypes, properties, signal });
  await storeRenditions(context, document, result);
  await database.withOrgTransaction(orgId, (transaction) =>
    saveResult(context, transaction, job, result),
  );
}

/** Reads every page of a document that classification did not finish, for its text and renditions. */
export async function indexDocumentText(context, job) {
  const { database, classifier, storage, clock } = context;
  const { orgId, documentId } = job;
  const document = await database.withOrgReadTransaction(orgId, (transaction) =>
    findDocument(transaction, orgId, { id: documentId }),
  );
  if (!document) return;
  const result = await classifier.readAllPages({
    filePath: storage.getPath(document.storageKey),
    mimeType: document.mimeType,
    signal: clock.createTimeoutSignal(TEXT_INDEXING_TIMEOUT_MS),
  });
  if (result.outcome !== 'read') return;
  await storeRenditions(context, document, result);
  await database.withOrgTransaction(orgId, (transaction) => saveReading(transaction, job, result));
}

async function runClassifier({ classifier, storage, clock, logger }, document, options) {
  try {
    return await classifier.classifyDocument({
      ...options,
      filePath: storage.getPath(document.storageKey),
      mimeType: document.mimeType,
      origin: document.origin,
      today: getToday(clock.now()),
    });
  } catch (error) {
    logger.warn({ err: error, documentId: document.id }, 'Classification failed or timed out');
    return { outcome: 'interrupted', isTextComplete: false };
  }
}

async function storeRenditions({ storage }, { storageKey }, result) {
  for (const rendition of RENDITIONS) {
    if (result[rendition])
      await storage.writeFile(getRenditionKey(storageKey, rendition), [result[rendition]]);
  }
}

async function saveReading(transaction, { orgId, documentId }, result) {
  await updateDocument(transaction, orgId, documentId, {
    pageCount: result.pageCount,
    hasThumbnail: Boolean(result.thumbnail),
    hasPreview: Boolean(result.preview),
  });
  if (result.text) await saveDocumentText(transaction, orgId, documentId, result.text);
}

async function saveResult(context, transaction, job, result) {
  await saveReading(transaction, job, result);
  const document = await updateDocument(transaction, job.orgId, job.documentId, {
    classifiedAt: context.clock.now(),
  });
  await deletePendingClassification(transaction, job);
  if (result.isTextComplete === false)
    await context.jobQueue.enqueueJob(transaction, TEXT_INDEXING_JOB_NAME, job);

  // A user filed it while it was being read, and their input stands.
  if (document.version !== null) return;
  if (result.outcome === 'read')
    await applyAnalysis(context, transaction, document, result.analysis);
  else await requestReview(context, transaction, document, UNREAD_OUTCOMES[result.outcome]);
}

async function applyAnalysis(context, transaction, document, analysis) {
  const { orgId } = document;
  const { propertyId, typeId, issuedOn, expiresOn, hasNoExpiry, confidence, sources, candidates } =
    analysis;
  const fields = {
    propertyId: propertyId ?? document.requestedPropertyId,
    typeId: typeId ?? document.requestedTypeId,
    label: document.label,
    issuedOn,
    expiresOn,
    hasNoExpiry,
    extracted: { ...document.extracted, ...analysis.extracted },
  };
  await updateDocument(transaction, orgId, document.id, { confidence, sources, candidates });

  const documentType = typeId ? await fetchDocumentType(transaction, orgId, typeId) : null;
  const property = propertyId ? await fetchProperty(transaction, orgId, propertyId) : null;
  const filedDocuments = propertyId
    ? await fetchFiledDocuments(transaction, orgId, propertyId)
    : [];
  const { reviewReason, isHistory } = decideFiling({
    document,
    analysis,
    documentType,
    property,
    filedDocuments,
    today: getToday(context.clock.now()),
  });
  if (reviewReason) {
    await requestReview(context, transaction, document, {
      ...fields,
      state: 'needs_review',
      reviewReason,
    });
  } else {
    await fileDocument(context, transaction, createSystemActor(orgId), {
      document,
      documentType,
      fields: { ...fields, isHistory },
    });
  }
}

/** `values` holds the new `state`, its `reviewReason` and any suggested fields. */
export async function requestReview(context, transaction, document, values) {
  await updateDocument(transaction, document.orgId, document.id, values);
  await recordAuditEvent(context, transaction, createSystemActor(document.orgId), {
    action: 'document.review_requested',
    subjectId: document.id,
    summary: `Dejó ${document.fileName} por revisar: ${values.reviewReason}`,
  });
}
