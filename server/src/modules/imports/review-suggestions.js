import { LEASE_TYPE_KEY } from '@lindero/domain/document-types';
import { getFilingErrors, needsManualSelection } from '@lindero/domain/documents';
import { UNIDENTIFIED_SLOT_REASONS } from '../documents/filing-rules.js';

/**
 * Returns the `fields` that a review of `document` starts with. `isComplete` means that they are
 * enough to file it, and `isRecommended` that the only doubt was one that its path answers: it is
 * false for an apparent application or unpaid bill, and for a lease, which could replace that of
 * another unit. `propertiesById` holds the active properties.
 */
export function buildSuggestion(document, { propertiesById, documentTypesById }) {
  const { label, issuedOn, expiresOn, hasNoExpiry } = document;
  const propertyId = selectTrustedId(document, document.propertyId, document.requestedPropertyId);
  const typeId = selectTrustedId(document, document.typeId, document.requestedTypeId);
  const fields = {
    propertyId: propertiesById.has(propertyId) ? propertyId : null,
    typeId,
    label,
    issuedOn,
    expiresOn,
    hasNoExpiry,
  };
  const documentType = documentTypesById.get(typeId) ?? null;
  const isComplete = Object.keys(getFilingErrors(fields, documentType)).length === 0;
  const isRecommended =
    isComplete &&
    documentType.key !== LEASE_TYPE_KEY &&
    Object.values(UNIDENTIFIED_SLOT_REASONS).includes(document.reviewReason);
  return { fields, isComplete, isRecommended };
}

/** Returns the ids that the path or the reading proposes, the most likely first. Some can be null. */
export function listCandidatePropertyIds({ requestedPropertyId, propertyId, candidates }) {
  return [requestedPropertyId, propertyId, ...candidates.propertyIds];
}

/** An id is preselected when the path agrees with it or, without a path hint, the reading is clear. */
function selectTrustedId(document, suggestedId, requestedId) {
  const isTrusted = requestedId ? requestedId === suggestedId : !needsManualSelection(document);
  return isTrusted ? suggestedId : null;
}
