import { isDeepStrictEqual } from 'node:util';
import { addDays } from '@lindero/domain/calendar-dates';
import { WORDS_FOR_ALL } from '../lexicon/word-forms.js';
import { readComparison } from './comparisons.js';
import { readDateRange } from './date-ranges.js';
import {
  collectValues,
  findTerm,
  followsNeutralWord,
  hasTerm,
  hasText,
  isTerm,
  matchesText,
  selectTerms,
} from './terms.js';

export const FILED_STATUSES = ['vigente', 'por_vencer', 'vencido'];
const VALID_STATUSES = ['vigente', 'por_vencer'];
const PROBLEM_STATUSES = ['vencido', 'faltante'];
const EXPIRY_NOUN = /^(vigencia|vencimiento|caducidad)/;
const PAST_PAYMENT = /^pag(amos|aron|ad)/;

const STATUSES_BY_TERM_VALUE = {
  vencido: ['vencido'],
  late: ['vencido'],
  por_vencer: ['por_vencer'],
  soon: ['por_vencer'],
  faltante: ['faltante'],
  vigente: VALID_STATUSES,
  compliant: VALID_STATUSES,
  onTime: VALID_STATUSES,
  complete: FILED_STATUSES,
  problem: PROBLEM_STATUSES,
  pending: PROBLEM_STATUSES,
  renewable: ['vencido', 'por_vencer'],
};

/** Statuses that a more exact status or a period in the same clause overrides. */
const VAGUE_STATUSES = [
  'status:soon',
  'status:problem',
  'status:pending',
  'status:renewable',
  'status:complete',
];

/**
 * Returns the condition on slots that the `terms` of one clause express. With `selectsProperties`,
 * the result can be `isNegated`: it then selects the properties that have no such slot.
 */
export function buildDocumentCondition(
  terms,
  { selectsProperties, namesProperty, portfolio, actor },
) {
  const typeTerms = selectTerms(terms, 'documentType').map((term) =>
    namesProperty && term.familyIds ? { ...term, value: term.familyIds } : term,
  );
  const typeIds = collectValues(typeTerms, 'documentType');
  const condition = {
    subject: 'document',
    typeIds,
    statuses: readStatuses(terms),
    uploaderIds: hasTerm(terms, 'verb:upload') ? readUploaderIds(terms, actor) : [],
    ...readDates(terms, portfolio.today),
    ...readComparison(terms),
    isNegated: false,
  };
  const isNegated = hasTerm(terms, 'negation');
  if (typeIds.included.length === 0 && selectsProperties && assertsAllValid(terms)) {
    const statuses = hasTerm(terms, 'status:complete') ? ['faltante'] : PROBLEM_STATUSES;
    return { ...condition, statuses, isNegated: !isNegated };
  }
  return isNegated
    ? negateCondition(condition, terms, { selectsProperties, portfolio })
    : condition;
}

/** Whether `condition` selects exactly `statuses`, in that order. */
export function selectsStatuses(condition, ...statuses) {
  return isDeepStrictEqual(condition?.statuses, statuses);
}

/** Returns null if any filed document will do. */
function readStatuses(terms) {
  const statusTerms = selectTerms(terms, 'status');
  const exactTerms = statusTerms.filter((term) => !isTerm(term, ...VAGUE_STATUSES));
  const isOverridden = exactTerms.length > 0 || hasTerm(terms, 'period', 'ask:when');
  const values = (isOverridden ? exactTerms : statusTerms.slice(-1)).map((term) => term.value);
  if (values.includes('faltante') && values.includes('vigente')) return PROBLEM_STATUSES;
  // "Vigente" is the status of that name. "En regla" also covers what is "por vencer".
  if (values.includes('vigente') && !hasTerm(terms, 'negation', 'period', 'order'))
    return ['vigente'];
  if (values.length > 0)
    return [...new Set(values.flatMap((value) => STATUSES_BY_TERM_VALUE[value]))];
  return asksWhatExpires(terms) ? ['por_vencer'] : null;
}

/** True for "¿qué vence?", false for "vigencia de las pólizas", which asks for every date. */
function asksWhatExpires(terms) {
  const hasBareVerb =
    hasTerm(terms, 'verb:expire') && !hasTerm(terms, 'period', 'ask:when', 'order', 'negation');
  const namesExpiryField =
    hasTerm(terms, 'documentType') && matchesText(findTerm(terms, 'verb:expire'), EXPIRY_NOUN);
  return hasBareVerb && !namesExpiryField;
}

/** A range of expiry dates replaces the statuses: "vencidos en diciembre" ends yesterday at most. */
function readDates(terms, today) {
  const dateField = readDateField(terms);
  const isExpired = hasTerm(terms, 'status:vencido', 'status:late');
  const dateRange = readDateRange(terms, { isPast: isExpired || dateField !== 'expiresOn', today });
  if (!dateRange || dateField !== 'expiresOn') return { dateField, dateRange };
  if (hasTerm(terms, 'status:faltante')) return { dateField, dateRange };
  if (!isExpired || dateRange.from >= today) return { dateField, dateRange, statuses: null };
  const to = dateRange.to < today ? dateRange.to : addDays(today, -1);
  return { dateField, dateRange: { ...dateRange, to }, statuses: null };
}

function readDateField(terms) {
  if (hasTerm(terms, 'verb:expire', 'status')) return 'expiresOn';
  if (hasTerm(terms, 'verb:upload')) return 'uploadedOn';
  const wasPaid = matchesText(findTerm(terms, 'verb:pay'), PAST_PAYMENT);
  return hasTerm(terms, 'verb:issue') || wasPaid ? 'issuedOn' : 'expiresOn';
}

function readUploaderIds(terms, actor) {
  const isOwnUpload = hasText(findTerm(terms, 'verb:upload'), 'subi', 'cargue');
  return isOwnUpload ? [actor.id] : collectValues(terms, 'person').included;
}

/** "En regla", "expediente completo", "todo vigente" */
function assertsAllValid(terms) {
  const isUniversal = terms.some((term) => followsNeutralWord(term, ...WORDS_FOR_ALL));
  return (
    hasTerm(terms, 'status:compliant', 'status:complete') ||
    (isUniversal && hasTerm(terms, 'status:vigente'))
  );
}

function negateCondition(condition, terms, { selectsProperties, portfolio }) {
  const { typeIds, statuses, dateRange, amountRange } = condition;
  if (dateRange || amountRange) return { ...condition, isNegated: true };
  if (statuses === null) {
    if (hasTerm(terms, 'verb:expire')) return { ...condition, hasNoExpiry: true };
    // A type that no property requires is never `faltante`.
    const isRequired = typeIds.included.some(
      (id) => portfolio.documentTypesById.get(id).requiredFor.length > 0,
    );
    return selectsProperties && !isRequired
      ? { ...condition, isNegated: true }
      : { ...condition, statuses: ['faltante'] };
  }
  if (hasTerm(terms, 'status:complete')) return { ...condition, statuses: ['faltante'] };
  if (statuses.includes('vigente')) return { ...condition, statuses: PROBLEM_STATUSES };
  if (selectsProperties) return { ...condition, isNegated: true };
  return { ...condition, statuses: FILED_STATUSES.filter((status) => !statuses.includes(status)) };
}
