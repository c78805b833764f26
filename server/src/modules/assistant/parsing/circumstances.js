import { SINGULAR_PRONOUNS } from '../lexicon/word-forms.js';
import {
  followsNeutralWord,
  hasNextWord,
  hasPreviousWord,
  hasTerm,
  hasText,
  isTerm,
  omitTerms,
  REVIEW_HEADS,
  SCOPE_TAGS,
} from './terms.js';

const REQUEST_SELECTORS = ['which', 'command', 'ask', 'field'];
const TOPIC_SELECTORS = ['status', 'stage', 'noun', 'documentType', 'verb:expire', 'ask', 'field'];

/**
 * Removes the clauses in which the user tells why they ask: "mañana viene el auditor, ¿qué tenemos
 * vencido?". Such a clause needs a `circumstance` or `reason` term and no question word. It still
 * supplies the property or the document type that the request leaves out.
 */
export function removeCircumstances(terms) {
  const clauses = splitAtBoundaries(terms);
  const requestTerms = clauses.filter((clause) => !isCircumstance(clause)).flat();
  const keptTerms = hasTerm(requestTerms, ...TOPIC_SELECTORS, 'with')
    ? clauses.flatMap((clause) =>
        isCircumstance(clause) ? selectReferents(clause, requestTerms) : clause,
      )
    : terms;
  return omitTerms(keptTerms, 'reason');
}

function splitAtBoundaries(terms) {
  const clauses = [[]];
  for (const term of terms) {
    const isPurpose = isTerm(term, 'circumstance') && followsNeutralWord(term, 'para');
    const endsCircumstance =
      isCircumstance(clauses.at(-1)) && isTerm(term, 'with', 'status') && !hasText(term, 'con');
    if (
      isPurpose ||
      endsCircumstance ||
      isTerm(term, 'separator', 'reason', ...REQUEST_SELECTORS)
    ) {
      clauses.push([]);
    }
    clauses.at(-1).push(term);
  }
  return clauses;
}

function isCircumstance(clause) {
  // "Mañana hay auditoría" tells of an event.
  const [firstTerm, ...laterTerms] = omitTerms(clause, 'separator', 'with', 'self');
  const isEvent = isTerm(firstTerm, 'period') && isTerm(laterTerms[0], ...REVIEW_HEADS, 'unknown');
  if (isEvent && !hasTerm(laterTerms.slice(1), ...TOPIC_SELECTORS)) return true;

  const markerIndex = clause.findIndex((term) => isTerm(term, 'circumstance', 'reason'));
  if (markerIndex === -1) return false;
  return !hasTerm(clause.slice(0, markerIndex), ...REQUEST_SELECTORS, ...TOPIC_SELECTORS);
}

/** Returns the terms of the circumstance `clause` that `requestTerms` refer to. */
function selectReferents(clause, requestTerms) {
  const needsScope = !hasTerm(requestTerms, ...SCOPE_TAGS, 'person', 'noun:approval');
  const needsType = !hasTerm(requestTerms, 'documentType', 'noun', 'which');
  const hasPronoun = requestTerms.some(
    (term) =>
      followsNeutralWord(term, ...SINGULAR_PRONOUNS) ||
      hasNextWord(term, ...SINGULAR_PRONOUNS) ||
      term.text.split(' ').some((word) => SINGULAR_PRONOUNS.includes(word)),
  );
  const lacksReferent = hasPronoun && !hasTerm(clause, 'property', 'place', 'person');
  return clause.filter((term, index) => {
    // An unknown word in the position of a name is an unknown property, and must cause a refusal.
    const isInNamePosition =
      isTerm(clause[index - 1], 'propertyNoun') || hasPreviousWord(term, 'en', 'de');
    if (isTerm(term, 'unknown')) return needsScope && (isInNamePosition || lacksReferent);
    if (isTerm(term, 'person')) return needsScope && hasPronoun && !hasTerm(clause, 'property');
    return isTerm(term, 'documentType')
      ? needsType
      : isTerm(term, 'propertyNoun', ...SCOPE_TAGS) && needsScope;
  });
}
