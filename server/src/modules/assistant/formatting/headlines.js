/** The first sentence of an answer. Each function returns `{ headline, emphasis }`. */
import { EXTRACTED_FIELDS } from '@lindero/domain/document-fields';
import { formatMxn } from '@lindero/domain/money';
import { isProcedureOpen } from '@lindero/domain/procedures';
import { formatCity } from '@lindero/domain/properties';
import { getCompliancePercent, SLOT_STATUS_LABELS, SLOT_STATUSES } from '@lindero/domain/slots';
import { formatCount, formatInteger, formatList } from '@lindero/domain/text';
import { URGENT_DAY_COUNT } from '../execution/execute-query.js';
import { sumRowAmounts } from '../execution/ranking.js';
import { getConditionNoun } from './condition-descriptions.js';
import {
  createHeadline,
  formatNounCount,
  formatSentence,
  inflectPhrase,
  joinPhrases,
} from './grammar.js';
import { describeQuery } from './query-descriptions.js';
import { describeGroups, describeRanking } from './ranking-headlines.js';
import { describeScope } from './scope-descriptions.js';
import { formatSingleRowHeadline } from './single-row-headlines.js';

const SUBJECT_HEADLINES = {
  overview: describeOverview,
  urgency: describeUrgency,
  passage: describePassages,
};

/** What a row needs in order to be ranked, by sort key. */
const RANKING_REQUIREMENTS = { amount: 'con un importe registrado', upcomingDate: 'por vencer' };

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

function describeAbsence(query, portfolio) {
  const { noun, filters } = describeQuery(query, 0, portfolio);
  const subjunctiveFilters = filters
    .replaceAll('que vencen', 'que venzan')
    .replaceAll('que vencieron', 'que hayan vencido');
  const headline = formatSentence(
    'No hay',
    noun.plural,
    RANKING_REQUIREMENTS[query.order?.key],
    subjunctiveFilters || 'en tu portafolio',
  );
  return { headline, emphasis: null };
}

function describeCount(query, rows, portfolio) {
  const { noun, filters } = describeQuery(query, rows.length, portfolio);
  const procedureRows = query.subject === 'procedure' ? rows : [];
  const openCount = procedureRows.filter((row) => isProcedureOpen(row.record)).length;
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
  const deadline = `en ${URGENT_DAY_COUNT} días o menos`;
  const counts = [
    [countRows('vencido'), 'documento vencido', 'documentos vencidos'],
    [
      countRows('por_vencer'),
      `documento que vence ${deadline}`,
      `documentos que vencen ${deadline}`,
    ],
    [procedureCount, 'trámite atrasado', 'trámites atrasados'],
  ].filter(([count]) => count > 0);
  return createHeadline(
    `${joinPhrases(['Lo más urgente', location])}:`,
    formatList(counts.map((count) => formatCount(...count))),
  );
}

function describePassages({ scope, typeIds, topic }, { rows }, portfolio) {
  const noun = getConditionNoun({ subject: 'document', typeIds }, portfolio);
  const predicate = [
    describeScope(scope, portfolio),
    inflectPhrase('menciona{|n}', noun, rows.length),
    `«${topic}»`,
  ];
  return createHeadline('', formatNounCount(noun, rows.length), ` ${joinPhrases(predicate)}`);
}
