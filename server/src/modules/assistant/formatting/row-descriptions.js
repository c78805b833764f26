import { APPROVAL_STATE_LABELS } from '@lindero/domain/approvals';
import { countDaysBetween } from '@lindero/domain/calendar-dates';
import { formatDate, formatShortDate } from '@lindero/domain/date-formatting';
import { EXTRACTED_FIELDS, formatExtractedValue } from '@lindero/domain/document-fields';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { formatMxn } from '@lindero/domain/money';
import {
  formatDelay,
  isProcedureOpen,
  isProcedureOverdue,
  PROCEDURE_KIND_LABELS,
  PROCEDURE_STAGE_LABELS,
} from '@lindero/domain/procedures';
import { formatCity, PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { capitalizeText } from '@lindero/domain/text';
import { listProcedureTypeIds } from '../execution/workflow-rows.js';
import { getLocalDate } from '../local-dates.js';
import { joinPhrases } from './grammar.js';

const MAX_EVIDENCE_COUNT = 8;

export const PROPERTY_FIELD_FORMATTERS = {
  address: (property) => `${property.street}, ${formatCity(property)}, C.P. ${property.postalCode}`,
  postalCode: (property) => property.postalCode,
  cadastralKey: (property) => property.cadastralKey,
  type: (property) => PROPERTY_TYPE_LABELS[property.type],
};

const ROW_DESCRIBERS = {
  property: describeProperty,
  document: describeSlot,
  procedure: describeProcedure,
  approval: describeApproval,
  review: describeReview,
};

/**
 * Returns the fields of the row that the phone shows, and its `line` in the plain-text answer.
 * `context` is `{ query, portfolio, snippetsByDocumentId? }`. A missing document has a null `id`.
 */
export function describeRow(row, context) {
  const { kind, propertyId, record } = row;
  const property = context.portfolio.propertiesById.get(propertyId);
  const defaults = { kind, id: record.id, propertyId, typeKey: null, status: null };
  return { ...defaults, ...ROW_DESCRIBERS[kind](row, property, context) };
}

/** "vence en 21 días", "venció hace 1 día". An answer about a date always gives a day count. */
export function formatExpiryDistance(date, today) {
  return `${date < today ? 'venció' : 'vence'} ${formatDayDistance(date, today)}`;
}

export function formatDayDistance(date, today) {
  const dayCount = Math.abs(countDaysBetween(today, date));
  if (dayCount === 0) return 'hoy';
  return `${date < today ? 'hace' : 'en'} ${dayCount} ${dayCount === 1 ? 'día' : 'días'}`;
}

function describeProperty({ evidence }, property, context) {
  const { propertyField } = context.query;
  const evidenceLines = evidence
    .slice(0, MAX_EVIDENCE_COUNT)
    .map((row) => describeRow(row, context).summary);
  if (evidence.length > MAX_EVIDENCE_COUNT)
    evidenceLines.push(`${evidence.length - MAX_EVIDENCE_COUNT} más`);
  const fieldValue =
    propertyField && (PROPERTY_FIELD_FORMATTERS[propertyField](property) ?? 'Sin clave catastral');
  return {
    title: property.name,
    subtitle: evidenceLines.join(' · ') || fieldValue || formatCity(property),
    line: joinPhrases(
      [`${property.name} (${fieldValue ?? formatCity(property)})`, evidenceLines.join('; ')],
      ': ',
    ),
  };
}

function describeSlot(row, property, context) {
  const { query, portfolio } = context;
  const { document, typeId, status } = row.record;
  const documentType = portfolio.documentTypesById.get(typeId);
  const name = formatDocumentTitle(documentType, document?.label);
  const procedure = findSlotProcedure(row.record, portfolio);
  const requestedValue = describeRequestedValue(row, context);
  const validity = row.date
    ? formatExpiryDistance(row.date, portfolio.today)
    : joinPhrases([status, document && 'sin vencimiento'], ', ');
  const facts = [
    joinPhrases([validity, row.date && `(${formatDate(row.date)})`]),
    row.amount && formatMxn(row.amount),
    procedure && `«${procedure.title}» ${describeAssignment(procedure, portfolio)}`,
  ];
  const otherFacts =
    query.subject === 'passage' ? [] : facts.filter((fact) => fact !== requestedValue);

  const isOneProperty = query.scope.ids.included.length === 1;
  const isOneType =
    query.conditions.length === 1 && query.conditions[0].typeIds.included.length === 1;
  const shortValidity =
    row.date && status !== 'vencido' ? formatShortDate(row.date, portfolio.today) : validity;
  const subtitleParts = requestedValue
    ? [requestedValue]
    : [shortValidity, describeRenewal(status, procedure)];
  return {
    id: document?.id ?? null,
    typeKey: documentType.key,
    status,
    title: isOneProperty ? name : property.name,
    subtitle: capitalizeText(
      joinPhrases([!isOneProperty && !isOneType && name, ...subtitleParts], ' · '),
    ),
    summary: `${name}, ${validity}`,
    line: `${name} de ${property.name}: ${joinPhrases([requestedValue, ...otherFacts], '; ')}`,
  };
}

/** Returns what the question asked about a document, other than its validity. */
function describeRequestedValue(
  { record: { document }, amount },
  { query, portfolio, snippetsByDocumentId },
) {
  const { subject, operation, order, extractedField, conditions } = query;
  if (!document) return null;
  if (subject === 'passage') return `«${snippetsByDocumentId.get(document.id)}»`;
  const isAboutAmount =
    ['amount', 'average'].includes(operation) ||
    order?.key === 'amount' ||
    conditions[0]?.amountRange;
  if (extractedField && extractedField !== 'amountMxn') {
    return `${EXTRACTED_FIELDS[extractedField].label}: ${formatExtractedValue(extractedField, document.extracted[extractedField])}`;
  }
  if (isAboutAmount) return amount ? formatMxn(amount) : 'sin importe registrado';
  if (conditions[0]?.dateField === 'uploadedOn') {
    const uploaderName = portfolio.usersById.get(document.uploadedBy).displayName;
    return `lo subió ${uploaderName} el ${formatDate(getLocalDate(document.uploadedAt))}`;
  }
  if (conditions[0]?.dateField !== 'issuedOn' && order?.key !== 'issueDate') return null;
  const { issuedOn } = document;
  return issuedOn
    ? `se emitió ${formatDayDistance(issuedOn, portfolio.today)} (${formatDate(issuedOn)})`
    : 'sin fecha de emisión';
}

function findSlotProcedure({ propertyId, typeId }, portfolio) {
  return portfolio.procedures.find(
    (procedure) =>
      procedure.propertyId === propertyId &&
      isProcedureOpen(procedure) &&
      listProcedureTypeIds(procedure, portfolio).includes(typeId),
  );
}

function describeRenewal(status, procedure) {
  if (procedure)
    return `${PROCEDURE_KIND_LABELS[procedure.kind].toLowerCase()} ${describeStage(procedure)}`;
  return status === 'vencido' || status === 'por_vencer' ? 'sin renovación abierta' : null;
}

export function describeStage({ stage }) {
  return stage === 'borrador' ? 'en borrador' : PROCEDURE_STAGE_LABELS[stage].toLowerCase();
}

function describeAssignment(procedure, { usersById }) {
  return `${describeStage(procedure)}, a cargo de ${usersById.get(procedure.ownerId).displayName}`;
}

function describeProcedure({ record: procedure }, property, { query, portfolio }) {
  const { title, stage, dueOn, costMxn, ownerId, referenceNumber } = procedure;
  const { today } = portfolio;
  const deadline =
    isProcedureOpen(procedure) && `${formatExpiryDistance(dueOn, today)} (${formatDate(dueOn)})`;
  const progress = isProcedureOverdue(procedure, today)
    ? formatDelay(dueOn, today)
    : describeStage(procedure);
  const facts = [
    describeAssignment(procedure, portfolio),
    deadline,
    formatMxn(costMxn),
    referenceNumber && `folio ${referenceNumber}`,
  ];
  const requestedValues = {
    amount: formatMxn(costMxn),
    who: portfolio.usersById.get(ownerId).displayName,
  };
  return {
    status: stage,
    title,
    subtitle: `${property.name} · ${requestedValues[query.order?.key ?? query.operation] ?? progress}`,
    summary: `${title}, ${progress}`,
    line: `${title} (${property.name}): ${joinPhrases(facts, '; ')}`,
  };
}

function describeApproval({ record: approval, date }, property, { portfolio }) {
  const { subjectTitle, state, amountMxn, requesterName, deciderName, note } = approval;
  const amount = amountMxn && formatMxn(amountMxn);
  const stateLabel = APPROVAL_STATE_LABELS[state].toLowerCase();
  const outcome = joinPhrases([
    stateLabel,
    deciderName && `por ${deciderName}`,
    state === 'pending' && 'desde',
    formatDayDistance(date, portfolio.today),
    note && `(«${note}»)`,
  ]);
  return {
    status: state,
    title: subjectTitle,
    subtitle: joinPhrases([property.name, amount], ' · '),
    summary: `${subjectTitle}, ${stateLabel}`,
    line: `${subjectTitle} (${property.name}): ${joinPhrases([amount, `la envió ${requesterName}`, outcome], '; ')}`,
  };
}

function describeReview({ record: review, items }, property, { portfolio }) {
  const { name, progress, doneCount, totalCount, dueOn } = review;
  const facts = [
    `${progress}% de avance (${doneCount} de ${totalCount}; ${totalCount - doneCount} por completar)`,
    dueOn && formatExpiryDistance(dueOn, portfolio.today),
    ...describeReviewItems(items),
  ];
  return {
    title: name,
    subtitle: `${property.name} · ${doneCount} de ${totalCount} · ${progress}%`,
    summary: `${name}, ${progress}%`,
    line: `${name} (${property.name}): ${joinPhrases(facts, '; ')}`,
  };
}

/** Returns "listo: …" and "pendiente: …", each only if it has items. */
export function describeReviewItems(items) {
  const describeItems = (heading, done) => {
    const labels = items.filter((item) => item.done === done).map((item) => item.label);
    // A label can have commas of its own: "Dictamen estructural, si aplica".
    return labels.length > 0 ? [`${heading}: ${labels.join(' · ')}`] : [];
  };
  return [...describeItems('listo', true), ...describeItems('pendiente', false)];
}
