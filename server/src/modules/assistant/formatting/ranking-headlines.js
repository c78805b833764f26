/** The headlines of superlatives and groups. Each function returns `{ headline, emphasis }`. */
import { formatMxn } from '@lindero/domain/money';
import { PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { formatInteger, formatList } from '@lindero/domain/text';
import { describeQuery } from './filter-descriptions.js';
import { createHeadline, formatNounCount, inflectPhrase, joinPhrases } from './grammar.js';
import { describeRow, formatExpiryDistance } from './row-descriptions.js';

const MAX_NAMED_GROUP_COUNT = 32;

/** By sort key: the phrases of the ascending and of the descending order. */
const SUPERLATIVES = {
  amount: ['de menor importe', 'de mayor importe'],
  date: ['más urgente{|s}', 'que vence{|n} al último'],
  pastDate: ['desde hace más tiempo', 'desde hace menos tiempo'],
  upcomingDate: ['más próxim@ a vencer'],
  issueDate: ['más antigu@', 'más reciente{|s}'],
  uploadDate: ['que se subi{ó|eron} primero', 'que se subi{ó|eron} al último'],
  progress: ['con menos avance', 'con más avance'],
  pendingCount: ['con menos puntos pendientes', 'con más puntos pendientes'],
};
const GROUP_SUPERLATIVES = {
  amount: ['el menor importe en', 'el mayor importe en'],
  count: ['menos', 'más'],
};

export function describeRanking(query, rows, portfolio) {
  const { noun, filters } = describeQuery(query, rows.length, portfolio);
  const inflect = (template) => inflectPhrase(template, noun, rows.length);
  const qualifiers = joinPhrases([filters, inflect(getSuperlative(query))]);
  if (rows.length > 1) {
    return createHeadline(
      inflect('Est@ son {el}'),
      formatNounCount(noun, rows.length),
      ` ${qualifiers}`,
    );
  }

  const [row] = rows;
  const opening = `${inflect('{el}')} ${noun.singular} ${qualifiers} es`;
  const closing = describeRankedValue(row, query.order.key, portfolio.today);
  if (query.scope.ids.included.length === 1) {
    return createHeadline(opening, describeRow(row, { query, portfolio }).title, closing);
  }
  const { name } = portfolio.propertiesById.get(row.propertyId);
  return createHeadline(`${opening} ${inflect('{el}')} de`, name, closing);
}

export function describeGroups(query, { rows, groups }, portfolio) {
  const { order } = query;
  const groupList = formatGroups(groups, query, portfolio);
  const { noun, filters } = describeQuery(query, order ? 2 : rows.length, portfolio);
  if (!order) {
    return createHeadline(
      'Hay',
      formatNounCount(noun, rows.length),
      `${filters && ` ${filters}`}: ${groupList}`,
    );
  }
  const superlative = GROUP_SUPERLATIVES[order.key][Number(order.isDescending)];
  const predicate = joinPhrases([
    groups.length === 1 ? 'tiene' : 'tienen',
    superlative,
    noun.plural,
    filters,
  ]);
  // A group exists only if it has a row, so the smallest one is not the one with none.
  const remark = order.isDescending ? '' : inflectPhrase(', entre quienes tienen algun@', noun, 1);
  return createHeadline('', groupList, ` ${predicate}${remark}`);
}

function getSuperlative({ subject, conditions, order: { key, isDescending } }) {
  const [{ statuses, isOverdue }] = conditions;
  const hasPastDates = subject === 'approval' || isOverdue || statuses?.join() === 'vencido';
  return SUPERLATIVES[key === 'date' && hasPastDates ? 'pastDate' : key][Number(isDescending)];
}

function describeRankedValue({ kind, amount, date, record }, sortKey, today) {
  if (sortKey === 'amount') return `: ${formatMxn(amount)}`;
  if (sortKey === 'progress') return `: ${record.progress}%`;
  const isExpiry = ['date', 'upcomingDate'].includes(sortKey) && kind !== 'approval';
  return isExpiry ? `: ${formatExpiryDistance(date, today)}` : '';
}

/** "Jalisco (4) y Puebla (1)" */
function formatGroups(groups, { order, operation }, portfolio) {
  const showsAmounts = (order?.key ?? operation) === 'amount';
  const entries = groups.slice(0, MAX_NAMED_GROUP_COUNT).map(({ key, rows, amount }) => {
    const value = showsAmounts ? formatMxn(amount ?? '0.00') : formatInteger(rows.length);
    return `${getGroupLabel(key, portfolio)} (${value})`;
  });
  const omittedCount = groups.length - entries.length;
  return formatList(
    omittedCount > 0 ? [...entries, `${formatInteger(omittedCount)} más`] : entries,
  );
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
