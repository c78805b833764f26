import { FILE_EXTENSIONS_BY_MIME_TYPE } from '@lindero/domain/uploads';
import { RequestError } from '../../errors.js';
import { recordAuditEvent } from '../audit/service.js';
import { fetchDocumentType } from '../document-types/repository.js';
import { fetchWritableProperty } from '../properties/service.js';
import { CLASSIFICATION_JOB_NAMES } from './job-names.js';
import { insertPendingClassification } from './pending-repository.js';
import { fetchCopies, findDocument, insertDocument } from './repository.js';

const MAX_FILE_NAME_LENGTH = 200;

/**
 * Commits the row and the classification job of a stored `file`. `fields` are
 * `{ origin, propertyId?, typeId?, label?, fileName?, idempotencyKey? }`. A repeated
 * `idempotencyKey` returns the document of its first use.
 */
export async function createDocument(context, actor, file, fields) {
  const { idempotencyKey } = fields;
  try {
    const document = await context.database.withOrgTransaction(actor.orgId, async (transaction) => {
      const previousUpload =
        idempotencyKey &&
        (await findDocument(transaction, actor.orgId, { uploadedBy: actor.id, idempotencyKey }));
      return previousUpload || addDocument(context, transaction, actor, { file, fields });
    });
    if (document.id === file.id)
      context.jobQueue.notifyWorkers(CLASSIFICATION_JOB_NAMES[fields.origin]);
    else await context.storage.deleteFile(file.storageKey);
    return document;
  } catch (error) {
    // After any other error the commit may have succeeded, so the file must stay.
    if (error instanceof RequestError) await context.storage.deleteFile(file.storageKey);
    throw error;
  }
}

async function addDocument(context, transaction, actor, { file, fields }) {
  const { orgId } = actor;
  const { origin, propertyId, typeId } = fields;
  if (propertyId) await fetchWritableProperty(transaction, orgId, propertyId);
  if (typeId) await fetchDocumentType(transaction, orgId, typeId);

  const [firstCopy] = await fetchCopies(transaction, orgId, file.sha256);
  const document = await insertDocument(transaction, {
    ...file,
    ...fields,
    orgId,
    fileName: normalizeUploadName(fields.fileName ?? file.fileName, file.mimeType),
    requestedPropertyId: propertyId,
    requestedTypeId: typeId,
    state: 'processing',
    duplicateOfId: firstCopy?.id,
    uploadedBy: actor.id,
    uploadedAt: context.clock.now(),
  });

  const job = { orgId, documentId: document.id };
  await insertPendingClassification(transaction, { ...job, origin, queuedAt: document.uploadedAt });
  await context.jobQueue.enqueueJob(transaction, CLASSIFICATION_JOB_NAMES[origin], job);
  await recordAuditEvent(context, transaction, actor, {
    action: 'document.uploaded',
    subjectId: document.id,
    propertyId,
    summary: `Subió ${document.fileName}`,
  });
  return document;
}

/** Keeps the end of a long name, where its extension is. */
function normalizeUploadName(fileName, mimeType) {
  const printableName = (fileName ?? '').normalize('NFC').replace(/\p{C}/gu, '').trim();
  return (
    [...printableName].slice(-MAX_FILE_NAME_LENGTH).join('') ||
    `documento.${FILE_EXTENSIONS_BY_MIME_TYPE[mimeType]}`
  );
}
