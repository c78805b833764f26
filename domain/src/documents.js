import { z } from 'zod';
import { OTHER_TYPE_KEY } from './document-types.js';
import {
  amountSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
} from './field-schemas.js';
import { hasRole } from './roles.js';
import { normalizeText } from './text.js';

export const DOCUMENT_STATES = ['processing', 'needs_review', 'filed', 'failed', 'superseded'];
export const CONFIDENCE_THRESHOLD = 0.75;
export const TRASH_RETENTION_DAYS = 30;

const MAX_EXTRACTED_FIELD_COUNT = 40;

/** Merged into the stored fields by key; null clears a field. */
const extractedChangesSchema = z
  .object({ amountMxn: amountSchema.nullish() })
  .catchall(createOptionalTextSchema(500))
  .refine((fields) => {
    const keys = Object.keys(fields);
    return keys.length <= MAX_EXTRACTED_FIELD_COUNT && keys.every((key) => /^\w{1,40}$/.test(key));
  }, 'Los datos del documento no son válidos');

/** Omitted fields keep their values. `isHistory` files the document without making it current. */
export const documentConfirmationSchema = z.object({
  propertyId: idSchema.nullish(),
  typeId: idSchema.nullish(),
  label: createOptionalTextSchema(60),
  issuedOn: calendarDateSchema.nullish(),
  expiresOn: calendarDateSchema.nullish(),
  hasNoExpiry: z.boolean().nullish(),
  isHistory: z.boolean().nullish(),
  extracted: extractedChangesSchema.nullish(),
});

/**
 * Returns a message for each of `fields` that prevents filing, keyed by field name.
 * `documentType` is the type that `fields.typeId` names, or null.
 */
export function getFilingErrors(fields, documentType) {
  const errors = {};
  if (!fields.propertyId) errors.propertyId = 'Elige el inmueble';
  if (!documentType) errors.typeId = 'Elige el tipo de documento';
  if (documentType?.key === OTHER_TYPE_KEY && !fields.label) {
    errors.label = 'Escribe una etiqueta para identificarlo';
  }
  if (documentType?.expires && !fields.expiresOn && !fields.hasNoExpiry) {
    errors.expiresOn = 'Indica el vencimiento o marca «Sin vencimiento»';
  }
  return errors;
}

/** Whether the user must choose the property and the type instead of accepting the suggestions. */
export function needsManualSelection(document) {
  if (document.version !== null) return false;
  return (document.confidence ?? 0) < CONFIDENCE_THRESHOLD || document.propertyId === null;
}

/** Compares expiry dates or, when they are equal or absent, issue dates. */
export function isOlderDocument(document, currentDocument) {
  const field = ['expiresOn', 'issuedOn'].find(
    (name) => document[name] && currentDocument[name] && document[name] !== currentDocument[name],
  );
  return field !== undefined && document[field] < currentDocument[field];
}

/** Versions form a series by property, type and label. "local 4" and "Local 4" are one label. */
export function isSameSeries(first, second) {
  return (
    first.propertyId === second.propertyId &&
    first.typeId === second.typeId &&
    normalizeText(first.label ?? '') === normalizeText(second.label ?? '')
  );
}

/** The same rule applies to restoring. */
export function canDeleteDocument(user, document) {
  return document.uploadedBy === user.id || hasRole(user, 'admin');
}

/** "Predial", "Contrato de arrendamiento · Local 4", or the label alone for the type "Otro". */
export function formatDocumentTitle(documentType, label) {
  if (!label) return documentType.name;
  return documentType.key === OTHER_TYPE_KEY ? label : `${documentType.name} · ${label}`;
}
