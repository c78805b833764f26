import { getPortfolioVocabulary, getTitleWords } from './portfolio-vocabulary.js';
import { hasTerm, isTerm } from './terms.js';

/** Terms whose word can instead belong to a title, as in "Solicitud de factibilidad". */
const CANDIDATE_SELECTORS = [
  'circumstance',
  'outOfScope',
  'extractedField',
  'reviewPurpose',
  'noun:request',
  'noun:review',
];

/** Turns the words that quote a procedure's title into `keyword` terms. */
export function markTitleKeywords(terms, portfolio) {
  const { titleWords } = getPortfolioVocabulary(portfolio);
  const asksAboutWork = hasTerm(terms, 'ask:progress', 'ask:stage', 'deadline');
  return terms.map((term, index) => {
    if (!titleWords.has(term.text)) return term;
    const isCandidate =
      isTerm(term, ...CANDIDATE_SELECTORS) || (asksAboutWork && isTerm(term, 'verb:pay'));
    const neighbors = [terms[index - 1], terms[index + 1]].filter(Boolean);
    const isKeyword =
      isTerm(term, 'unknown') ||
      (isCandidate && neighbors.some((neighbor) => areInOneTitle(term, neighbor, portfolio)));
    return isKeyword ? { ...term, tag: 'keyword', value: term.text } : term;
  });
}

function areInOneTitle(term, neighbor, { procedures }) {
  const neighborWord = neighbor.text.split(' ').at(-1);
  return (
    isTerm(neighbor, 'documentType', 'unknown', 'noun', 'kind', ...CANDIDATE_SELECTORS) &&
    procedures
      .map(getTitleWords)
      .some((words) => words.includes(term.text) && words.includes(neighborWord))
  );
}
