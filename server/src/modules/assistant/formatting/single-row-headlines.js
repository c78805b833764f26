/** The headline of an answer about one named thing. Each function returns `{ headline, emphasis }`. */
import { formatLongDate } from '@lindero/domain/date-formatting';
import {
  EXTRACTED_FIELDS,
  formatExtractedValue,
  getAmountLabel,
} from '@lindero/domain/document-fields';
import { formatMxn } from '@lindero/domain/money';
import { isProcedureOpen } from '@lindero/domain/procedures';
import { capitalizeText } from '@lindero/domain/text';
import { getLocalDate } from '../local-dates.js';
import { createHeadline, getDocumentNoun, inflectPhrase } from './grammar.js';
import {
  describeReviewItems,
  describeStage,
  formatDayDistance,
  formatExpiryDistance,
  PROPERTY_FIELD_FORMATTERS,
} from './row-descriptions.js';

const PROPERTY_FIELD_VERBS = {
  address: 'está en',
  postalCode: 'tiene el código postal',
  cadastralKey: 'tiene la clave catastral',
  type: 'es un inmueble de tipo',
};

const HEADLINE_BUILDERS = {
  property: describePropertyField,
  document: describeSlot,
  procedure: describeProcedure,
  review: describeReview,
};

/** Returns undefined for a row that the general headline describes well enough. */
export function formatSingleRowHeadline(row, query, portfolio) {
  const property = portfolio.propertiesById.get(row.propertyId);
  return HEADLINE_BUILDERS[row.kind]?.(row, { property, query, portfolio });
}

function describePropertyField(row, { property, query: { propertyField } }) {
  if (!propertyField) return undefined;
  const value = PROPERTY_FIELD_FORMATTERS[propertyField](property);
  if (value === null)
    return createHeadline(property.name, 'no tiene clave catastral', ' registrada');
  return createHeadline(`${property.name} ${PROPERTY_FIELD_VERBS[propertyField]}`, value);
}

function describeSlot({ record: slot, amount, date }, { property, query, portfolio }) {
  const { document, typeId } = slot;
  const { today } = portfolio;
  const documentType = portfolio.documentTypesById.get(typeId);
  const noun = getDocumentNoun(documentType);
  const nounPhrase = `${inflectPhrase('{el}', noun, 1)} ${noun.singular}`;
  const subject = `${nounPhrase} de ${property.name}`;
  if (!document) return createHeadline(`A ${property.name}`, `le falta ${nounPhrase}`);

  const { extractedField, operation, conditions } = query;
  if (extractedField && extractedField !== 'amountMxn') {
    const value = formatExtractedValue(extractedField, document.extracted[extractedField]);
    return createHeadline(`${EXTRACTED_FIELDS[extractedField].label}, según ${subject}:`, value);
  }
  if (operation === 'amount') {
    if (amount === null) return createHeadline(subject, 'no tiene un importe registrado');
    const label = getAmountLabel(documentType.key);
    const qualifier = label === EXTRACTED_FIELDS.amountMxn.label ? '' : ` (${label.toLowerCase()})`;
    const issue = document.issuedOn ? `, con fecha del ${formatLongDate(document.issuedOn)}` : '';
    return createHeadline(`${subject} es de`, formatMxn(amount), `${qualifier}${issue}`);
  }
  if (conditions[0].dateField === 'uploadedOn') {
    const uploaderName = portfolio.usersById.get(document.uploadedBy).displayName;
    return createHeadline(
      '',
      uploaderName,
      ` subió ${subject} el ${formatLongDate(getLocalDate(document.uploadedAt))}`,
    );
  }
  if (conditions[0].dateField === 'issuedOn') {
    const { issuedOn } = document;
    if (!issuedOn) return createHeadline(subject, 'no tiene fecha de emisión', ' registrada');
    return createHeadline(
      `${subject} se emitió`,
      formatDayDistance(issuedOn, today),
      `, el ${formatLongDate(issuedOn)}`,
    );
  }
  if (date === null) return createHeadline(`${subject} está en el expediente y`, 'no vence');
  const opening = date < today ? subject : `${subject} sigue vigente y`;
  return createHeadline(opening, formatExpiryDistance(date, today), `, el ${formatLongDate(date)}`);
}

function describeProcedure({ record: procedure }, { property, query, portfolio }) {
  const { title, ownerId, costMxn, dueOn } = procedure;
  const subject = `el trámite «${title}» de ${property.name}`;
  const ownerName = portfolio.usersById.get(ownerId).displayName;
  if (query.extractedField)
    return createHeadline(`${subject} tiene el folio`, procedure.referenceNumber);
  if (query.operation === 'who') return createHeadline(`${subject} está a cargo de`, ownerName);
  if (query.operation === 'amount')
    return createHeadline(`${subject} tiene un costo de`, formatMxn(costMxn));
  if (query.operation === 'when' && isProcedureOpen(procedure)) {
    return createHeadline(
      subject,
      formatExpiryDistance(dueOn, portfolio.today),
      `, el ${formatLongDate(dueOn)}`,
    );
  }
  return createHeadline(`${subject} está`, describeStage(procedure), `, a cargo de ${ownerName}`);
}

function describeReview({ record: review, items }, { property }) {
  const sections = describeReviewItems(items).map((phrase) => `. ${capitalizeText(phrase)}`);
  const location = review.name.includes(property.name) ? '' : ` de ${property.name}`;
  return createHeadline(
    `La revisión «${review.name}»${location} lleva`,
    `${review.progress}% de avance`,
    sections.join(''),
  );
}
