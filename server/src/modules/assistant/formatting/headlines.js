/** The first sentence of an answer. Each function returns `{ headline, emphasis }`. */
import { EXTRACTED_FIELDS } from '@lindero/domain/document-fields';
import { formatMxn } from '@lindero/domain/money';
import { isProcedureOpen, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { formatCity, PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { getCompliancePercent, SLOT_STATUS_LABELS, SLOT_STATUSES } from '@lindero/domain/slots';
import { formatCount, formatInteger, formatList } from '@lindero/domain/text';
import { URGENT_DAY_COUNT } from '../execution/execute-query.js';
import { sumRowAmounts } from '../execution/ranking.js';
import { describeQuery, describeScope, getConditionNoun } from './filter-descriptions.js';
import { formatNounCount, formatSentence, inflectPhrase, joinPhrases } from './nouns.js';
import { describeRow, formatExpiryDistance } from './row-descriptions.js';
import { createHeadline, formatSingleRowHeadline } from './single-row-headlines.js';

const MAX_NAMED_GROUP_COUNT = 32;

/** By sort key: the phrases of the ascending and of the descending order. */
const SUPERLATIVES = {
  amount: ['de menor importe', 'de mayor importe'],
  date: ['más próxim@ a vencer', 'que vence{|n} al último'],
  pastDate: ['desde hace más tiempo', 'desde hace menos tiempo'],
  upcomingDate: ['más próxim@ a vencer'],
  issueDate: ['más antigu@', 'más reciente{|s}'],
  uploadDate: ['que se subi{ó|eron} primero', 'que se subi{ó|eron} al último'],
  progress: ['con menos avance', 'con más avance'],
  pendingCount: ['con menos puntos pendientes', 'con más puntos pendientes'],
};

const SUBJECT_HEADLINES = {
  overview: describeOverview,
  urgency: describeUrgency,
  passage: describePassages,
};

export function formatHeadline(query, result, portfolio) {
  const { subject, scope, operation, order } = query;
  const { rows, groups } = result;
  if (SUBJECT_HEADLINES[subject]) return SUBJECT_HEADLINES[subject](query, result, portfolio);
  if (rows.length === 0) return describeAbsence(query, portfolio);
  if (groups) return describeGroups(query, result, portfolio);
  const asksForDetail =
    ['when', 'who'].includes(operation) && rows.length === 1 && subject !== 'approval';
  if (order && !(asksForDetail && order.key === 'amount'))
    return describeRanking(query, rows, portfolio);

  const namesRow = scope.ids.included.length === 1 || query.conditions[0]?.keywords?.length > 0;
  const countsRows = operation === 'count' && subject !== 'review';
  const isAboutOneRow = rows.length === 1 && !countsRows && (namesRow || asksForDetail);
  const singleRowHeadline = isAboutOneRow && formatSingleRowHeadline(rows[0], query, portfolio);
  if (singleRowHeadline) return singleRowHeadline;
  const isAboutAmounts =
    ['amount', 'average'].includes(operation) && [null, 'amountMxn'].includes(query.extractedField);
  return (
    (isAboutAmounts && describeAmounts(query, rows, portfolio)) ||
    describeCount(query, rows, portfolio)
  );
}

function prefixSpace(text) {
  return text ? ` ${text}` : '';
}

function describeAbsence(query, portfolio) {
  const { noun, filters } = describeQuery(query, 0, portfolio);
  const missingValue = { amount: 'con un importe registrado', upcomingDate: 'por vencer' }[
    query.order?.key
  ];
  return {
    headline: formatSentence(
      'No hay',
      noun.plural,
      missingValue,
      filters.replaceAll('que vencen', 'que venzan') || 'en tu portafolio',
    ),
    emphasis: null,
  };
}

function describeCount(query, rows, portfolio) {
  const { noun, filters } = describeQuery(query, rows.length, portfolio);
  const openCount = rows.filter(
    (row) => row.kind === 'procedure' && isProcedureOpen(row.record),
  ).length;
  const remarks = [
    filters || 'en tu portafolio',
    query.extractedField && `con el dato «${EXTRACTED_FIELDS[query.extractedField].label}»`,
    openCount > 0 &&
      openCount < rows.length &&
      `(${formatInteger(openCount)} ${inflectPhrase('abiert@', noun, openCount)})`,
  ];
  return createHeadline('Hay', formatNounCount(noun, rows.length), ` ${joinPhrases(remarks)}`);
}

/** Returns null if no row has an amount. */
function describeAmounts(query, rows, portfolio) {
  const total = sumRowAmounts(rows);
  if (total === null) return null;
  const { noun, filters } = describeQuery(query, rows.length, portfolio);
  const inflect = (template) => inflectPhrase(template, noun, rows.length);
  const missingCount = rows.filter((row) => row.amount === null).length;
  const remark = missingCount > 0 ? ` (${formatInteger(missingCount)} sin importe registrado)` : '';
  const subject = joinPhrases([
    inflect('{el}'),
    rows.length === 1 ? noun.singular : formatNounCount(noun, rows.length),
    filters,
  ]);
  if (query.operation === 'average') {
    const average = (Number(total) / (rows.length - missingCount)).toFixed(2);
    return createHeadline(`${subject} ${inflect('promedia{|n}')}`, formatMxn(average), remark);
  }
  return createHeadline(`${subject} ${inflect('{es de|suman}')}`, formatMxn(total), remark);
}

function describeRanking(query, rows, portfolio) {
  const { key, isDescending } = query.order;
  const { noun, filters } = describeQuery(query, rows.length, portfolio);
  const inflect = (template) => inflectPhrase(template, noun, rows.length);
  const isPast = key === 'date' && rows[0].date < portfolio.today;
  const isImplicitlyPast = isPast && !/vencid|atrasad|venci(ó|eron)/.test(filters);
  const superlative = isImplicitlyPast
    ? 'más urgente{|s}'
    : SUPERLATIVES[isPast ? 'pastDate' : key][Number(isDescending)];
  const qualifiers = joinPhrases([filters, inflect(superlative)]);
  if (rows.length > 1)
    return createHeadline(
      inflect('Est@ son {el}'),
      formatNounCount(noun, rows.length),
      ` ${qualifiers}`,
    );
  const [{ propertyId, amount, date, record }] = rows;
  const subject = `${inflect('{el}')} ${noun.singular} ${qualifiers} es`;
  const value =
    key === 'amount'
      ? formatMxn(amount)
      : record.progress === undefined && date && formatExpiryDistance(date, portfolio.today);
  const closing = value && query.subject !== 'approval' ? `: ${value}` : '';
  if (query.scope.ids.included.length !== 1) {
    return createHeadline(
      `${subject} ${inflect('{el}')} de`,
      portfolio.propertiesById.get(propertyId).name,
      closing,
    );
  }
  return createHeadline(subject, describeRow(rows[0], { query, portfolio }).title, closing);
}

function describeGroups(query, { rows, groups }, portfolio) {
  const { order, operation } = query;
  const showsAmounts = (order?.key ?? operation) === 'amount';
  const formatValue = (group) =>
    showsAmounts ? formatMxn(group.amount ?? '0.00') : formatInteger(group.rows.length);
  const entries = groups
    .slice(0, MAX_NAMED_GROUP_COUNT)
    .map((group) => `${getGroupLabel(group.key, portfolio)} (${formatValue(group)})`);
  if (groups.length > entries.length)
    entries.push(`${formatInteger(groups.length - entries.length)} más`);
  if (!order) {
    const { noun, filters } = describeQuery(query, rows.length, portfolio);
    return createHeadline(
      'Hay',
      formatNounCount(noun, rows.length),
      `${prefixSpace(filters)}: ${formatList(entries)}`,
    );
  }
  const { noun, filters } = describeQuery(query, 2, portfolio);
  const quantities = showsAmounts
    ? ['el menor importe en', 'el mayor importe en']
    : ['menos', 'más'];
  const predicate = [
    groups.length === 1 ? 'tiene' : 'tienen',
    quantities[Number(order.isDescending)],
    noun.plural,
    filters,
  ];
  const remark = order.isDescending ? '' : inflectPhrase(', entre quienes tienen algun@', noun, 1);
  return createHeadline('', formatList(entries), ` ${joinPhrases(predicate)}${remark}`);
}

function getGroupLabel(key, { propertiesById, documentTypesById, usersById }) {
  return (
    (propertiesById.get(key) ?? documentTypesById.get(key))?.name ??
    usersById.get(key)?.displayName ??
    SLOT_STATUS_LABELS[key]?.plural ??
    PROCEDURE_STAGE_LABELS[key] ??
    PROPERTY_TYPE_LABELS[key] ??
    key
  );
}

function describeOverview({ scope }, { properties }, portfolio) {
  const location = describeScope(scope, portfolio);
  if (properties.length === 0)
    return {
      headline: formatSentence('No hay expedientes', location || 'en tu portafolio'),
      emphasis: null,
    };
  const statusCounts = Object.fromEntries(
    SLOT_STATUSES.map((status) => [
      status,
      properties.reduce((count, property) => count + property.statusCounts[status], 0),
    ]),
  );
  const counts = SLOT_STATUSES.map((status) =>
    formatNounCount(SLOT_STATUS_LABELS[status], statusCounts[status]),
  );
  const subject =
    properties.length === 1
      ? `El expediente de ${properties[0].name} (${formatCity(properties[0])}) está`
      : joinPhrases([
          `Los ${formatInteger(properties.length)} expedientes`,
          location || 'de tu portafolio',
          'están',
        ]);
  return createHeadline(
    subject,
    `${getCompliancePercent(statusCounts)}% en regla`,
    `. Documentos requeridos: ${formatList(counts)}`,
  );
}

function describeUrgency({ scope }, { rows }, portfolio) {
  const location = describeScope(scope, portfolio);
  if (rows.length === 0) {
    const emptyText = `No hay documentos vencidos, vencimientos en ${URGENT_DAY_COUNT} días ni trámites atrasados`;
    return { headline: formatSentence(emptyText, location), emphasis: null };
  }
  const countRows = (status) => rows.filter((row) => row.record.status === status).length;
  const procedureCount = rows.filter((row) => row.kind === 'procedure').length;
  const counts = [
    [countRows('vencido'), 'documento vencido', 'documentos vencidos'],
    [
      countRows('por_vencer'),
      ...['documento que vence', 'documentos que vencen'].map(
        (text) => `${text} en ${URGENT_DAY_COUNT} días o menos`,
      ),
    ],
    [procedureCount, 'trámite atrasado', 'trámites atrasados'],
  ].filter(([count]) => count > 0);
  return createHeadline(
    `Lo más urgente${prefixSpace(location)}:`,
    formatList(counts.map((count) => formatCount(...count))),
  );
}

function describePassages({ scope, typeIds, searchWords }, { rows }, portfolio) {
  const noun = getConditionNoun({ subject: 'document', typeIds }, portfolio);
  const predicate = [
    describeScope(scope, portfolio),
    inflectPhrase('menciona{|n}', noun, rows.length),
    `«${searchWords.join(' ')}»`,
  ];
  return createHeadline('', formatNounCount(noun, rows.length), ` ${joinPhrases(predicate)}`);
}
