import { distance } from 'fastest-levenshtein';

const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

/**
 * `knownTerms` has every term that can match something. `annotationTerms` has the terms of
 * each shipped annotation, so a term's weight does not depend on which statutes are imported.
 */
export function createVocabulary({ knownTerms, annotationTerms }) {
  const annotationCounts = new Map();
  const countAnnotations = (term) => annotationCounts.get(term) ?? 0;
  for (const term of annotationTerms.flatMap((terms) => [...new Set(terms)])) {
    annotationCounts.set(term, countAnnotations(term) + 1);
  }
  // Most frequent first, so that a misspelling resolves to the likeliest term.
  const terms = new Set(
    [...knownTerms, ...annotationCounts.keys()].sort(
      (first, second) => countAnnotations(second) - countAnnotations(first),
    ),
  );

  function findSimilarTerm(term, editCount) {
    for (const knownTerm of terms) {
      const hasSimilarLength = Math.abs(knownTerm.length - term.length) <= editCount;
      if (hasSimilarLength && distance(term, knownTerm) === editCount) return knownTerm;
    }
    return null;
  }

  return {
    /** Returns the inverse document frequency of `term`. */
    getTermWeight: (term) =>
      Math.log((annotationTerms.length + 1) / (countAnnotations(term) + 0.5)),

    correctSpelling(term) {
      if (terms.has(term) || term.length < MIN_LENGTH_FOR_ONE_EDIT || /\d/.test(term)) return term;
      const similarTerm = findSimilarTerm(term, 1);
      if (similarTerm || term.length < MIN_LENGTH_FOR_TWO_EDITS) return similarTerm ?? term;
      return findSimilarTerm(term, 2) ?? term;
    },
  };
}
