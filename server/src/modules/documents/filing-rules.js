import { LEASE_TYPE_KEY } from '@lindero/domain/document-types';
import {
  CONFIDENCE_THRESHOLD,
  getFilingErrors,
  isOlderDocument,
  isSameSeries,
} from '@lindero/domain/documents';

/** The review reasons that choosing the property and the type resolves. */
export const UNIDENTIFIED_SLOT_REASONS = {
  both: 'Elige el inmueble y el tipo',
  property: 'No identificamos el inmueble',
  type: 'No reconocimos el tipo de documento',
  confidence: 'La lectura no fue clara. Elige el inmueble y el tipo',
};

/**
 * Decides whether the server may file `document` by itself. Returns `{ reviewReason }` with the
 * Spanish reason when it may not, and otherwise `{ reviewReason: null, isHistory }`.
 * `documentType`, `property` and its `filedDocuments` are those that `analysis` names.
 */
export function decideFiling({
  document,
  analysis,
  documentType,
  property,
  filedDocuments,
  today,
}) {
  const reviewReason = findReadingProblem(document, analysis, documentType);
  if (reviewReason) return { reviewReason };
  if (property.archived) return { reviewReason: 'El inmueble está archivado' };
  if (document.deletedAt) return { reviewReason: 'Se eliminó mientras se leía. Revisa sus datos' };

  const isInForce = (other) =>
    other.typeId === analysis.typeId && (other.expiresOn ?? today) >= today;
  if (documentType.key === LEASE_TYPE_KEY && filedDocuments.some(isInForce)) {
    return {
      reviewReason: 'Ya hay un contrato vigente. Confirma si lo reemplaza o ponle una etiqueta',
    };
  }

  const currentDocument = filedDocuments.find((other) =>
    isSameSeries(other, { ...analysis, label: document.label }),
  );
  const isHistory = currentDocument !== undefined && isOlderDocument(analysis, currentDocument);
  if (isHistory && document.origin === 'phone') {
    return { reviewReason: 'Es anterior al documento que ya está en el expediente' };
  }
  return { reviewReason: null, isHistory };
}

function findReadingProblem(document, analysis, documentType) {
  const { requestedPropertyId, requestedTypeId } = document;
  const requestPhrase = document.origin === 'bulk' ? 'indica su carpeta' : 'elegiste';
  const errors = getFilingErrors({ ...analysis, label: document.label }, documentType);
  if (document.duplicateOfId) return 'Este archivo ya se había subido';
  if (analysis.reviewReason) return analysis.reviewReason;
  if (errors.propertyId && errors.typeId) return UNIDENTIFIED_SLOT_REASONS.both;
  if (errors.propertyId) return UNIDENTIFIED_SLOT_REASONS.property;
  if (errors.typeId) return UNIDENTIFIED_SLOT_REASONS.type;
  if (requestedPropertyId && requestedPropertyId !== analysis.propertyId)
    return `Parece ser de un inmueble distinto del que ${requestPhrase}`;
  if (requestedTypeId && requestedTypeId !== analysis.typeId)
    return `Parece un tipo de documento distinto del que ${requestPhrase}`;
  if (analysis.confidence < CONFIDENCE_THRESHOLD) return UNIDENTIFIED_SLOT_REASONS.confidence;
  if (errors.expiresOn) return 'No encontramos la fecha de vencimiento';
  return errors.label ?? null;
}
