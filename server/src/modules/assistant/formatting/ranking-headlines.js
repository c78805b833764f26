/** The headlines of superlatives and groups. Each function returns `{ headline, emphasis }`. */
import { formatMxn } from '@lindero/domain/money';
import { PROCEDURE_KIND_LABELS, PROCEDURE_STAGE_LABELS } from '@lindero/domain/procedures';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { SLOT_STATUS_LABELS } from '@lindero/domain/slots';
import { formatInteger, formatList } from '@lindero/domain/text';
import { sumRowAmounts } from '../execution/ranking.js';
import { selectsStatuses } from '../parsing/document-conditions.js';
import {
  createHeadline,
  formatNounCount,
  inflectPhrase,
  joinPhrases,
  PLURAL_COUNT,
} from './grammar.js';
import { describeQuery } from './query-descriptions.js';
import { describeRow, formatExpiryDistance } from './row-descriptions.js';

const MAX_NAMED_GROUP_COUNT = 32;

/** By sort key and direction. */
const SUPERLATIVES = {
  amount: { ascending: 'de menor importe', descending: 'de mayor importe' },
  date: { ascending: 'más urgente{|s}', descending: 'que vence{|n} al último' },
  pastDate: { ascending: 'desde hace más tiempo', descending: 'desde hace menos tiempo' },
  upcomingDate: { ascending: 'más próxim@ a vencer' },
  issueDate: { ascending: 'más antigu@', descending: 'más reciente{|s}' },
  uploadDate: {
    ascending: 'que se subi{ó|eron} primero',
    descending: 'que se subi{ó|eron} al último',
  },
  progress: { ascending: 'con menos avance', descending: 'con más avance' },
  pendingCount: {
    ascending: 'con menos puntos pendientes',
    descending: 'con más puntos pendientes',
  },
};
const GROUP_SUPERLATIVES = {
  amount: { ascending: 'el menor importe en', descending: 'el mayor importe en' },
  count: { ascending: 'menos', descending: 'más' },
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
  const { noun, filters } = describeQuery(query, order ? PLURAL_COUNT : rows.length, portfolio);
  if (!order) {
    return createHeadline(
      'Hay',
      formatNounCount(noun, rows.length),
      `${filters && ` ${filters}`}: ${groupList}`,
    );
  }
  const superlative = GROUP_SUPERLATIVES[order.key][order.direction];
  const predicate = joinPhrases([
    groups.length === 1 ? 'tiene' : 'tienen',
    superlative,
    noun.plural,
    filters,
  ]);
  // A group exists only if it has a row, so the smallest one is not the one with none.
  const remark =
    order.direction === 'descending' ? '' : inflectPhrase(', entre quienes tienen algun@', noun, 1);
  return createHeadline('', groupList, ` ${predicate}${remark}`);
}

function getSuperlative({ subject, conditions: [condition], order: { key, direction } }) {
  const hasPastDates =
    subject === 'approval' || condition.isOverdue || selectsStatuses(condition, 'vencido');
  return SUPERLATIVES[key === 'date' && hasPastDates ? 'pastDate' : key][direction];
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
  const entries = groups.slice(0, MAX_NAMED_GROUP_COUNT).map(({ key, rows }) => {
    const value = showsAmounts
      ? formatMxn(sumRowAmounts(rows) ?? '0.00')
      : formatInteger(rows.length);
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
    PROCEDURE_KIND_LABELS[key] ??
    PROPERTY_TYPE_LABELS[key] ??
    key
  );
}
