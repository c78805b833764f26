import { formatDate } from '@lindero/domain/date-formatting';
import { EXTRACTED_FIELDS, formatExtractedValue } from '@lindero/domain/document-fields';
import { documentConfirmationSchema, getFilingErrors } from '@lindero/domain/documents';
import {
  amountSchema,
  calendarDateSchema,
  createOptionalTextSchema,
  idSchema,
} from '@lindero/domain/field-schemas';
import { z } from 'zod';
import { listCandidatePropertyIds } from '../modules/imports/review-suggestions.js';
import { formatPropertyLabel } from './template-helpers.js';

// With three fields that offer choices, each choice gets one of the keys 1 to 9.
const MAX_CHOICES_PER_FIELD = 3;
const EDITABLE_EXTRACTED_KEYS = ['amountMxn', 'referenceNumber'];

const createNullableSchema = (schema) => z.preprocess((value) => value || null, schema.nullable());

/** Outputs the fields of `confirmReviewItem`. */
export function createReviewFormSchema(documentTypesById) {
  return z
    .object({
      propertyId: createNullableSchema(idSchema),
      typeId: createNullableSchema(idSchema),
      label: documentConfirmationSchema.shape.label.default(null),
      issuedOn: createNullableSchema(calendarDateSchema),
      expiresOn: createNullableSchema(calendarDateSchema),
      hasNoExpiry: z.stringbool().default(false),
      keepsNewerVersion: z.stringbool().default(false),
      amountMxn: createNullableSchema(amountSchema),
      referenceNumber: createOptionalTextSchema(500).default(null),
    })
    .superRefine((fields, refinement) => {
      const errors = getFilingErrors(fields, documentTypesById.get(fields.typeId) ?? null);
      if (fields.expiresOn && fields.hasNoExpiry)
        errors.expiresOn = 'Borra la fecha o desmarca «Sin vencimiento»';
      for (const [field, message] of Object.entries(errors))
        refinement.addIssue({ code: 'custom', path: [field], message });
    })
    .transform(({ amountMxn, referenceNumber, ...fields }) => ({
      ...fields,
      extracted: { amountMxn, referenceNumber },
    }));
}

/** Returns what the review page shows for a result of `getReviewItem`. */
export function buildReviewForm(item) {
  const { document, suggestion, documentTypesById } = item;
  const { amountMxn, referenceNumber } = document.extracted;
  return {
    values: {
      ...suggestion.fields,
      amountMxn: amountMxn && formatExtractedValue('amountMxn', amountMxn),
      referenceNumber,
      keepsNewerVersion: true,
    },
    typeOptions: [...documentTypesById.values()].map(({ id, name }) => ({
      value: id,
      label: name,
    })),
    choices: listChoices(item).map((choice, index) => ({ ...choice, shortcut: index + 1 })),
    otherFields: listOtherFields(document.extracted),
  };
}

/** Returns the candidate values that are not preselected, as `{ field, value, label }`. */
function listChoices({ document, suggestion, propertiesById, documentTypesById }) {
  const { candidates } = document;
  const listFieldChoices = (field, values, getLabel) =>
    [...new Set(values)]
      .filter((value) => value && value !== suggestion.fields[field] && getLabel(value))
      .slice(0, MAX_CHOICES_PER_FIELD)
      .map((value) => ({ field, value, label: getLabel(value) }));
  const propertyIds = listCandidatePropertyIds(document).filter((id) => propertiesById.has(id));
  const typeIds = [document.requestedTypeId, document.typeId, ...candidates.typeIds];
  const dates = candidates.dates
    .map(({ date }) => date)
    .filter((date) => date !== document.issuedOn);
  return [
    ...listFieldChoices('propertyId', propertyIds, (id) =>
      formatPropertyLabel(propertiesById.get(id)),
    ),
    ...listFieldChoices('typeId', typeIds, (id) => documentTypesById.get(id)?.name),
    ...listFieldChoices('expiresOn', dates, formatDate),
  ];
}

function listOtherFields(extracted) {
  return Object.entries(EXTRACTED_FIELDS)
    .filter(([key]) => extracted[key] && !EDITABLE_EXTRACTED_KEYS.includes(key))
    .map(([key, { label }]) => ({ label, text: formatExtractedValue(key, extracted[key]) }));
}
