import { getFilingErrors, needsManualSelection } from '@lindero/domain/documents';

/**
 * Returns the fields that a review of `document` starts with, and `isComplete` when they are enough
 * to file it. `propertiesById` holds the active properties.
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
  const errors = getFilingErrors(fields, documentTypesById.get(typeId) ?? null);
  return { fields, isComplete: Object.keys(errors).length === 0 };
}

/** An id is preselected when the path agrees with it or, without a path hint, the reading is clear. */
function selectTrustedId(document, suggestedId, requestedId) {
  const isTrusted = requestedId ? requestedId === suggestedId : !needsManualSelection(document);
  return isTrusted ? suggestedId : null;
}
