/** What a question asks to do with its rows: the operation, the order and the grouping. */
import { PLURAL_NOUN_PHRASE } from '../lexicon/word-forms.js';
import {
  findTerm,
  followsNeutralWord,
  getNextTerm,
  hasTerm,
  hasText,
  isTerm,
  matchesText,
} from './terms.js';

const PLURAL_SUPERLATIVE_LIMIT = 5;
// These end in "s" without making a superlative plural.
const INVARIABLE_WORDS = ['mas', 'menos', 'antes', 'lejos', 'dias'];
const MONEY_SELECTORS = ['ask:amount', 'ask:worth', 'verb:pay'];
const AMOUNT_ORDERS = ['order:highest', 'order:largest', 'order:lowest', 'order:smallest'];
const DATE_ORDERS = ['order:next', 'order:furthest', 'order:oldest', 'order:newest', 'ask:urgent'];
const DESCENDING_ORDERS = ['highest', 'largest', 'furthest', 'newest', 'most'];

/** Returns `list`, `count`, `amount`, `average`, `when` or `who`. */
export function readOperation(terms) {
  if (hasTerm(terms, 'ask:average')) return 'average';
  if (hasTerm(terms, 'ask:amount', 'ask:worth')) return 'amount';
  if (hasTerm(terms, 'ask:count')) return 'count';
  if (hasTerm(terms, 'ask:total')) {
    // "Total de predial" is a sum, and "total de trámites" a count.
    const isDocumentType = isTerm(findTerm(terms, 'noun', 'documentType'), 'documentType');
    return isDocumentType || hasTerm(terms, 'verb:pay') ? 'amount' : 'count';
  }
  if (hasTerm(terms, 'ask:when', 'deadline')) return 'when';
  if (hasTerm(terms, 'ask:who', 'ask:owner')) return 'who';

  const paymentTerm = findTerm(terms, 'verb:pay');
  if (!paymentTerm || hasTerm(terms, 'which', 'comparison', 'negation', 'ask')) return 'list';
  const asksWhetherPaid = followsNeutralWord(paymentTerm, 'ya', 'esta');
  return asksWhetherPaid ? 'list' : 'amount';
}

/**
 * Returns `{ order, groupBy }`. `order` is null or `{ key, direction, limit }`, with a key of
 * SORT_VALUES in `execution/ranking.js`. It ranks the groups if there are any, or else the rows.
 */
export function readRanking(terms, subject) {
  const orderTerm =
    findTerm(terms, ...AMOUNT_ORDERS) ??
    findTerm(terms, ...DATE_ORDERS) ??
    findTerm(terms, 'order');
  if (!orderTerm) return { order: null, groupBy: readGrouping(terms) };

  const key = readSortKey(orderTerm, terms, subject);
  const isPlural =
    isPluralSuperlative(orderTerm) ||
    hasText(findTerm(terms, 'which', 'ask:who'), 'cuales', 'quienes');
  const limit = findTerm(terms, 'number')?.value ?? (isPlural ? PLURAL_SUPERLATIVE_LIMIT : 1);
  const direction = DESCENDING_ORDERS.includes(orderTerm.value) ? 'descending' : 'ascending';
  const comparesGroups = subject !== 'review' && isTerm(orderTerm, 'order:most', 'order:least');
  return {
    order: { key, direction, limit },
    groupBy: comparesGroups ? readRankedGrouping(terms, key, subject) : null,
  };
}

function isPluralSuperlative(orderTerm) {
  if (hasText(orderTerm, 'top', 'urge', 'urgen')) return true;
  const lastWord = orderTerm.text.split(' ').at(-1);
  return lastWord.endsWith('s') && !INVARIABLE_WORDS.includes(lastWord);
}

function readSortKey(orderTerm, terms, subject) {
  if (subject === 'review') {
    if (isTerm(orderTerm, 'order:next')) return 'upcomingDate';
    return hasTerm(terms, 'status:pending', 'status:faltante') ? 'pendingCount' : 'progress';
  }
  if (isTerm(orderTerm, ...AMOUNT_ORDERS)) return 'amount';
  if (isTerm(orderTerm, ...DATE_ORDERS)) return readDateKey(orderTerm, terms, subject);
  // "Más" and "menos" compare amounts next to a word for money, and otherwise counts.
  const isTopList = hasText(orderTerm, 'top') && !hasTerm(terms, 'noun:property', 'group');
  // A property has one predial, so "el mayor predial" cannot be a count.
  const nextTerm = getNextTerm(terms, orderTerm);
  const isOneDocument =
    isTerm(nextTerm, 'documentType') && !matchesText(nextTerm, PLURAL_NOUN_PHRASE);
  return isTopList || isOneDocument || hasTerm(terms, ...MONEY_SELECTORS) ? 'amount' : 'count';
}

function readDateKey(orderTerm, terms, subject) {
  if (hasTerm(terms, 'status:vencido', 'status:late')) return 'date';
  if (isTerm(orderTerm, 'order:next')) return 'upcomingDate';
  const comparesAge =
    isTerm(orderTerm, 'order:oldest', 'order:newest') && !hasTerm(terms, 'verb:expire');
  if (subject !== 'document' || !comparesAge) return 'date';
  return hasTerm(terms, 'verb:upload') ? 'uploadDate' : 'issueDate';
}

/** Returns what "tiene más" in the question: a person, a category or a property. */
function readRankedGrouping(terms, key, subject) {
  if (hasTerm(terms, 'ask:who', 'ask:owner')) return 'owner';
  if (hasTerm(terms, 'ask:stage')) return 'stage';
  if (hasTerm(terms, 'category', 'group')) return findTerm(terms, 'category', 'group').value;
  if (subject === 'property') return 'state';
  const asksForProperty = isTerm(
    findTerm(terms, 'noun', 'ask:where'),
    'noun:property',
    'ask:where',
  );
  return key === 'count' || (asksForProperty && !hasTerm(terms, 'documentType'))
    ? 'property'
    : null;
}

function readGrouping(terms) {
  const groupTerm = findTerm(terms, 'group');
  if (groupTerm) return groupTerm.value;
  return hasTerm(terms, 'property') ? null : (findTerm(terms, 'category')?.value ?? null);
}
