import { canDeleteDocument, TRASH_RETENTION_DAYS } from '@lindero/domain/documents';
import { createForbiddenError } from '../../errors.js';
import { createSystemActor, recordAuditEvent } from '../audit/service.js';
import {
  fetchOrganization,
  fetchOrganizationIds,
  updateOrganization,
} from '../organizations/repository.js';
import { assertDocumentIsWritable, recomputeCurrentVersion } from './filing-service.js';
import { deleteTrashedDocuments, fetchDocument, updateDocument } from './repository.js';
import { listStorageKeys } from './storage-keys.js';
import { reconcileDocumentWorkflow } from './workflow-effects.js';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 86_400_000;

export function deleteDocument(context, actor, documentId) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const document = await fetchDocument(transaction, actor.orgId, documentId);
    await setDeletedAt(context, transaction, actor, { document, deletedAt: context.clock.now() });
  });
}

export function restoreDocument(context, actor, documentId) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const document = await fetchDocument(transaction, actor.orgId, documentId, {
      includeDeleted: true,
    });
    if (document.deletedAt)
      await setDeletedAt(context, transaction, actor, { document, deletedAt: null });
    return fetchDocument(transaction, actor.orgId, documentId);
  });
}

/** Removes the rows first: an interruption then leaves an orphaned file, never a row without one. */
export async function purgeTrash(context) {
  for (const orgId of await fetchOrganizationIds(context.database.directory)) {
    const documents = await context.database.withOrgTransaction(orgId, (transaction) =>
      purgeRows(context, transaction, orgId),
    );
    for (const key of documents.flatMap((document) => listStorageKeys(document.storageKey))) {
      await context.storage.deleteFile(key);
    }
  }
}

async function setDeletedAt(context, transaction, actor, { document, deletedAt }) {
  if (!canDeleteDocument(actor, document)) {
    throw createForbiddenError(
      'Solo quien lo subió o un administrador puede eliminarlo o restaurarlo',
    );
  }
  await assertDocumentIsWritable(transaction, document);

  const hasVersion = document.version !== null;
  await updateDocument(transaction, actor.orgId, document.id, {
    deletedAt,
    state: hasVersion ? 'superseded' : document.state,
  });
  await recordAuditEvent(context, transaction, actor, {
    action: deletedAt ? 'document.deleted' : 'document.restored',
    subjectId: document.id,
    propertyId: hasVersion ? document.propertyId : document.requestedPropertyId,
    summary: deletedAt
      ? `Envió ${document.fileName} a la papelera`
      : `Restauró ${document.fileName}`,
  });
  if (hasVersion) {
    await recomputeCurrentVersion(transaction, actor.orgId, document);
    await reconcileDocumentWorkflow(context, transaction, actor, [document.propertyId]);
  }
}

async function purgeRows(context, transaction, orgId) {
  const documents = await deleteTrashedDocuments(
    transaction,
    orgId,
    new Date(context.clock.now() - TRASH_RETENTION_MS),
  );
  let { purgedChangeVersion } = await fetchOrganization(transaction, orgId);
  for (const document of documents) {
    purgedChangeVersion = Math.max(purgedChangeVersion, document.changeVersion);
    await recordAuditEvent(context, transaction, createSystemActor(orgId), {
      action: 'document.purged',
      subjectId: document.id,
      summary: `Eliminó definitivamente ${document.fileName}`,
    });
  }
  await updateOrganization(transaction, orgId, { purgedChangeVersion });
  return documents;
}
