/** Decides what the rows of a question are. */
import { FIRST_PERSON_PLURAL } from '../lexicon/word-forms.js';
import {
  findTerm,
  followsNeutralWord,
  getPreviousTerm,
  hasTerm,
  hasText,
  isTerm,
  matchesText,
  omitTerms,
} from './terms.js';

const HEADS = ['noun', 'documentType'];
const OVERVIEW_SELECTORS = ['ask:progress', 'ask:summary', 'ask:percent', 'noun:file'];
const OVERALL_STATUSES = [
  'status:compliant',
  'status:complete',
  'status:pending',
  'status:problem',
];
const SLOT_FILTERS = ['documentType', 'status', 'verb', 'comparison'];
/** Operations on a value that a property does not have. */
const ROW_OPERATIONS = ['amount', 'average', 'when', 'who'];

/** Returns the subject of one of `clauses`, or `property`, `overview` or `urgency`. */
export function selectSubject(terms, clauses, operation) {
  const rowSubject = clauses[0]?.subject ?? 'document';
  if (clauses.length === 0 && ranksByPropertyCount(terms)) return 'property';
  if (hasTerm(terms, 'order', 'extractedField') || ROW_OPERATIONS.includes(operation))
    return rowSubject;

  const isAboutEverySlot =
    clauses.every((clause) => clause.subject === 'document') &&
    !hasTerm(omitTerms(terms, ...OVERALL_STATUSES), ...SLOT_FILTERS);
  if (isAboutEverySlot && hasTerm(terms, 'ask:urgent')) return 'urgency';
  if (isAboutEverySlot && asksForOverview(terms)) return 'overview';
  return clauses.length === 0 || asksForProperties(terms) ? 'property' : rowSubject;
}

/** Returns the first noun that directly follows a term with one of `selectors`. */
export function findNounAfter(terms, ...selectors) {
  return terms.find(
    (term, index) => isTerm(term, ...HEADS) && isTerm(terms[index - 1], ...selectors),
  );
}

/** "¿En qué estado tenemos más inmuebles?" */
function ranksByPropertyCount(terms) {
  return isTerm(findNounAfter(terms, 'order:most', 'order:least'), 'noun:property');
}

function asksForOverview(terms) {
  if (hasTerm(terms, 'period', 'group', 'field')) return false;
  if (hasTerm(terms, 'property')) {
    const isBareName = !hasTerm(terms, 'noun', 'ask', 'category', 'negation', 'with');
    return isBareName || hasTerm(terms, ...OVERVIEW_SELECTORS, ...OVERALL_STATUSES);
  }
  if (hasTerm(terms, 'ask:percent')) return true;
  return (
    hasTerm(terms, ...OVERVIEW_SELECTORS) && !hasTerm(terms, 'status', 'ask:count', 'negation')
  );
}

/** A question counts and lists the noun after its question word or, without one, its first noun. */
function asksForProperties(terms) {
  if (hasTerm(terms, 'field')) return true;
  const askedNoun = findNounAfter(terms, 'which', 'ask:count');
  if (askedNoun) return isTerm(askedNoun, 'noun:property', 'noun:file');
  if (hasTerm(terms, 'property')) return false;

  const firstTerm = findTerm(terms, ...HEADS, 'status', 'stage', 'with', 'negation', 'verb:expire');
  if (isTerm(firstTerm, 'noun:property', 'noun:file', 'negation:without', 'status:compliant'))
    return true;
  // "¿Cuáles tienen seguro?" and "¿a cuántos les falta algo?" omit the noun.
  const questionWord = getPreviousTerm(terms, firstTerm);
  if (!hasText(questionWord, 'cual', 'cuales', 'cuantos', 'cuantas', 'donde')) return false;
  const isThirdPerson = isTerm(firstTerm, 'with') && !matchesText(firstTerm, FIRST_PERSON_PLURAL);
  return (
    isThirdPerson || isTerm(firstTerm, 'negation') || followsNeutralWord(firstTerm, 'le', 'les')
  );
}
