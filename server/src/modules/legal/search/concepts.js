import { createPhraseMatcher } from './phrase-matcher.js';
import { extractTerms } from './terms.js';

const STATUTE_TERM_WEIGHT = 0.75;
const SYNONYM_WEIGHT = 0.6;

/**
 * Returns a function from a question's terms to its concepts. A concept is one distinct term with
 * the wordings that count as a match for it: `{ term, weight, wordings: [{ terms, weight }] }`.
 */
export function createConceptBuilder(glossary, { correctSpelling, getTermWeight }) {
  const findExpressions = createPhraseMatcher(
    glossary.flatMap(({ terms: expressions, statuteTerms }) => {
      const value = [
        ...buildWordings(statuteTerms, STATUTE_TERM_WEIGHT),
        ...buildWordings(expressions, SYNONYM_WEIGHT),
      ];
      return expressions.map((expression) => ({ tokens: extractTerms(expression), value }));
    }),
  );

  return function buildConcepts(questionTerms) {
    const terms = questionTerms.map(correctSpelling);
    const wordingsByTerm = new Map(terms.map((term) => [term, [{ terms: [term], weight: 1 }]]));
    for (const { start, end, values } of findExpressions(terms)) {
      // Each term of an expression matches its wordings, so they share the weight.
      const wordings = values
        .flat()
        .map((wording) => ({ ...wording, weight: wording.weight / Math.sqrt(end - start) }));
      for (const term of terms.slice(start, end)) wordingsByTerm.get(term).push(...wordings);
    }
    return Array.from(wordingsByTerm, ([term, wordings]) => ({
      term,
      weight: getTermWeight(term),
      wordings,
    }));
  };
}

function buildWordings(expressions, weight) {
  return expressions
    .map((expression) => ({ terms: extractTerms(expression), weight }))
    .filter(({ terms }) => terms.length > 0);
}
