import { OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { normalizeText } from '@lindero/domain/text';
import { createValidationError, RequestError } from '../../errors.js';
import { reconcileOrganizationAlerts } from '../alerts/reconciliation.js';
import { listFieldChanges, recordAuditEvent } from '../audit/service.js';
import {
  fetchDocumentType,
  fetchDocumentTypes,
  insertDocumentTypes,
  updateDocumentType,
} from './repository.js';

export function listDocumentTypes({ database }, actor) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchDocumentTypes(transaction, actor.orgId),
  );
}

export function createDocumentType(context, actor, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const existingTypes = await fetchDocumentTypes(transaction, actor.orgId);
    assertNameIsAvailable(fields.name, existingTypes);
    const [documentType] = await insertDocumentTypes(transaction, [
      { ...fields, orgId: actor.orgId, position: existingTypes.length },
    ]);
    await recordAuditEvent(context, transaction, actor, {
      action: 'document_type.created',
      subjectId: documentType.id,
      summary: `Creó el tipo de documento ${documentType.name}`,
    });
    return documentType;
  });
}

export function editDocumentType(context, actor, typeId, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousType = await fetchDocumentType(transaction, actor.orgId, typeId);
    const changes = listFieldChanges(previousType, fields);
    if (changes.length === 0) return previousType;
    if (fields.requiredFor?.length > 0) assertTypeCanBeRequired(previousType);
    if (fields.name) {
      const existingTypes = await fetchDocumentTypes(transaction, actor.orgId);
      assertNameIsAvailable(
        fields.name,
        existingTypes.filter(({ id }) => id !== typeId),
      );
    }

    const documentType = await updateDocumentType(transaction, actor.orgId, typeId, fields);
    await recordAuditEvent(context, transaction, actor, {
      action: 'document_type.updated',
      subjectId: typeId,
      summary: `Editó el tipo de documento ${documentType.name}`,
      changes,
    });
    if (changes.some(({ field }) => field === 'leadDays' || field === 'expires')) {
      await reconcileOrganizationAlerts(context, transaction, actor.orgId);
    }
    return documentType;
  });
}

/** A document of the type "Otro" always has a label, so it could never fill a required slot. */
export function assertTypeCanBeRequired(documentType) {
  if (documentType.key === OTHER_TYPE_KEY) {
    throw createValidationError(
      `«${documentType.name}» no puede ser obligatorio. Crea un tipo de documento propio`,
    );
  }
}

function assertNameIsAvailable(name, otherTypes) {
  if (otherTypes.some((otherType) => normalizeText(otherType.name) === normalizeText(name))) {
    throw new RequestError(409, 'name_taken', 'Ya existe un tipo de documento con ese nombre');
  }
}
