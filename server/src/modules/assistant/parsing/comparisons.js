import { splitWordList } from '../lexicon/patterns.js';
import { compileRules, findLongestExpression } from './expression-rules.js';
import { getNextTerm, isTerm, selectTerms } from './terms.js';

const MAX_COMPARED_COUNT = 99;

const ABOVE_WORDS = `mas mayor mayores superior superiores arriba encima supera superan supere superen
  rebasa rebasan rebase rebasen excede exceden exceda excedan pasa pasan pase pasen`;
const BELOW_WORDS = 'menos menor menores inferior inferiores abajo debajo';

export const COMPARISON_WORDS = splitWordList(`${ABOVE_WORDS} ${BELOW_WORDS} adelante varos`);

const createOperator = (words, symbol) =>
  `(?:${symbol}|(?:por )?(?:${splitWordList(words).join('|')})(?: (?:de|a|que|del|al))?(?: los| el| la)?)`;

export const ABOVE = createOperator(ABOVE_WORDS, '>');
export const BELOW = createOperator(BELOW_WORDS, '<');
const QUANTITY = String.raw`(?:\$ )?(\d+(?:\.\d+)?|un[oa]?)(?: (?:de )?(?:pesos|mxn|varos))?`;

/** A range is `{ minimum?, maximum?, excludesMinimum?, excludesMaximum? }`. */
const RULES = compileRules([
  [`${ABOVE} ${QUANTITY}`, ([bound]) => ({ minimum: readQuantity(bound), excludesMinimum: true })],
  [`${BELOW} ${QUANTITY}`, ([bound]) => ({ maximum: readQuantity(bound), excludesMaximum: true })],
  [
    `no lleg(?:a|an|ue|uen) a(?: los|l)? ${QUANTITY}`,
    ([bound]) => ({ maximum: readQuantity(bound), excludesMaximum: true }),
  ],
  [`(?:hasta|maximo|no ${ABOVE}) ${QUANTITY}`, ([bound]) => ({ maximum: readQuantity(bound) })],
  [`${QUANTITY} (?:o menos|para abajo)`, ([bound]) => ({ maximum: readQuantity(bound) })],
  [
    `(?:al menos|por lo menos|cuando menos|minimo|a partir de) ${QUANTITY}`,
    ([bound]) => ({ minimum: readQuantity(bound) }),
  ],
  [
    `${QUANTITY} (?:o mas|para arriba|en adelante)`,
    ([bound]) => ({ minimum: readQuantity(bound) }),
  ],
  ['vari[oa]s', () => ({ minimum: 2 })],
  [`(?:entre|de) ${QUANTITY} (?:y|a) ${QUANTITY}`, readInterval],
]);

/** Matches a comparison with a number, such as "de más de 50 mil pesos". */
export function findComparison(words, startIndex) {
  const match = findLongestExpression(RULES, words, startIndex);
  return match && { ...match, value: [{ tag: 'comparison', value: match.value }] };
}

/** Returns the `amountRange` or the `countRange` of a clause's `terms`, if it has one. */
export function readComparison(terms) {
  const comparisons = selectTerms(terms, 'comparison');
  if (comparisons.length === 0) return {};
  const range = Object.assign({}, ...comparisons.map((term) => term.value));
  const isCount = comparisons.some((term) => comparesCount(term, getNextTerm(terms, term)));
  return isCount ? { countRange: range } : { amountRange: range };
}

/** True for "más de 2 documentos", false for "más de 2 mil pesos". */
export function comparesCount({ value: { minimum, maximum } }, nextTerm) {
  return (
    isTerm(nextTerm, 'noun', 'status', 'documentType') &&
    nextTerm.precedingText === '' &&
    (minimum ?? maximum) <= MAX_COMPARED_COUNT
  );
}

function readQuantity(text) {
  return text.startsWith('un') ? 1 : Number(text);
}

function readInterval(bounds) {
  const [minimum, maximum] = bounds.map(readQuantity);
  // In "entre 20 y 50 mil", the multiplier of the upper bound applies to both.
  const multiplier = [1e6, 1e3].find(
    (candidate) => minimum < 1e3 && maximum % candidate === 0 && minimum * candidate < maximum,
  );
  return { minimum: minimum * (multiplier ?? 1), maximum };
}
