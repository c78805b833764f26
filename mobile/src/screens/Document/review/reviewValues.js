/** Converts between a document and the flat values of its form, which has no nested `extracted`. */
import { isCalendarDate } from '@lindero/domain/calendar-dates';
import { EXTRACTED_FIELDS, formatExtractedValue } from '@lindero/domain/document-fields';
import {
  documentConfirmationSchema,
  getFilingErrors,
  needsManualSelection,
} from '@lindero/domain/documents';
import { parseAmount } from '@lindero/domain/money';

/** Returns the keys of EXTRACTED_FIELDS that `values` has, in display order. */
export function listExtractedKeys(values) {
  return Object.keys(EXTRACTED_FIELDS).filter((key) => key in values);
}

export function getInitialValues(document, { propertiesById, documentTypesById }) {
  const isPreselected = !needsManualSelection(document);
  const isPropertyActive = propertiesById.get(document.propertyId)?.archived === false;
  const extractedEntries = listExtractedKeys(document.extracted)
    .filter((key) => document.extracted[key] !== null)
    .map((key) => [key, formatInputValue(key, document.extracted[key])]);
  return {
    propertyId: isPreselected && isPropertyActive ? document.propertyId : null,
    typeId: isPreselected && documentTypesById.has(document.typeId) ? document.typeId : null,
    label: document.label ?? '',
    issuedOn: document.issuedOn,
    expiresOn: document.expiresOn,
    hasNoExpiry: document.hasNoExpiry,
    amountMxn: '',
    referenceNumber: '',
    ...Object.fromEntries(extractedEntries),
  };
}

/** Returns the input of `documentConfirmationSchema` that the form's `values` stand for. */
export function buildConfirmation(values, document, { documentTypesById }) {
  const { propertyId, typeId, issuedOn, hasNoExpiry } = values;
  const canExpire = !hasNoExpiry && documentTypesById.get(typeId)?.expires !== false;
  const extractedEntries = listExtractedKeys(values)
    .map((key) => [key, parseInputValue(key, values[key])])
    .filter(([key, value]) => value !== (document.extracted[key] ?? null));
  return {
    propertyId,
    typeId,
    label: values.label.trim() || null,
    issuedOn,
    expiresOn: canExpire ? values.expiresOn : null,
    hasNoExpiry,
    extracted: Object.fromEntries(extractedEntries),
  };
}

/** Returns the messages that prevent sending `confirmation`, by the name of the form's field. */
export function getConfirmationErrors(confirmation, { documentTypesById }) {
  const issues = documentConfirmationSchema.safeParse(confirmation).error?.issues ?? [];
  return {
    ...Object.fromEntries(issues.map(({ path, message }) => [path.at(-1), message])),
    ...getFilingErrors(confirmation, documentTypesById.get(confirmation.typeId)),
  };
}

/** The API accepts any text for an extracted date, and a date picker cannot show it. */
export function isDateInput(key, value) {
  return EXTRACTED_FIELDS[key].format === 'date' && (!value || isCalendarDate(value));
}

function formatInputValue(key, value) {
  return EXTRACTED_FIELDS[key].format === 'amount' ? formatExtractedValue(key, value) : value;
}

function parseInputValue(key, value) {
  const text = value?.trim();
  if (!text) return null;
  return EXTRACTED_FIELDS[key].format === 'amount' ? (parseAmount(text) ?? text) : text;
}
