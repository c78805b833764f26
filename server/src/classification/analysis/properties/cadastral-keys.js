import { distance } from 'fastest-levenshtein';
import { findLabel } from '../layout/labels.js';
import { getSentenceTextBefore } from '../layout/sentences.js';
import { compilePhrases, findMatches } from '../parsers/phrases.js';

const MIN_KEY_LENGTH = 5;
const MIN_UNLABELLED_KEY_LENGTH = 9;
const MAX_CODE_COUNT = 500;
const MAX_FORMAT_LENGTH_DIFFERENCE = 1;
const REGION_PREFIX_LENGTH = 3;

const GROUP = String.raw`(?:[A-Z]{0,3}\d[A-Z\d]{0,30}(?![a-z]{2}|[A-Z])|[A-Z]{1,3}(?=[-.]?\d|-[A-Z]{1,3}-?\d))`;
const CODE_PATTERN = new RegExp(
  String.raw`(?:(?<![A-Za-z\d])|(?<=[A-Za-z]{4})(?=\d))${GROUP}(?:(?: ?- ?|[./ ])${GROUP}){0,14}`,
  'g',
);
const KEY_RULES = [
  /(clave|cve|cuenta|cta|expediente|exp|numero|no|registro|identificador|referencia|codigo)( unica)? (catastral|cat\b)( (numero|no|municipal|estatal))?/,
  /(cuenta|cta|clave) (de |del )?(predial|predio)( (numero|no))?/,
  /\b(clave|cve|cuenta|cta|expediente)( (numero|no))?/,
].map((phrase, rank) => ({ pattern: compilePhrases(phrase), reach: 3, rank }));
const GENERIC_LABEL_RANK = 2;
const DATE_PATTERN = /^\d\d?\/\d\d?\/\d+$/;
const PIECE_PATTERN = /(?:[^ -]| ?- ?)+/g;
const OTHER_LOT_PATTERN =
  /(?:linda|al (?:norte|sur|oriente|poniente)\b|comparable|anterior|de origen|matriz).{0,65}$/;

/**
 * Removes punctuation and the leading zeros that a spreadsheet drops, and maps the letters that OCR
 * confuses with digits to those digits.
 */
export function normalizeKey(key) {
  return key
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replaceAll('O', '0')
    .replace(/[IL]/g, '1')
    .replace(/^0+/, '');
}

/**
 * Returns the codes that could be a cadastral key, as `{ text, key, label, isLabelled }`.
 * Those labelled as one come first, and those of a neighbouring or former lot are left out.
 */
export function findKeyCandidates(layout) {
  const codes = findMatches(layout.text, CODE_PATTERN)
    .flatMap(splitAtSpaces)
    .map((span) => ({ ...span, key: normalizeKey(span.text) }))
    .filter(({ key }) => key.length >= MIN_KEY_LENGTH)
    .slice(0, MAX_CODE_COUNT)
    .filter((code) => !OTHER_LOT_PATTERN.test(getSentenceTextBefore(layout, code)));
  return codes
    .map((code) => {
      const label = findLabel(layout, code, { rules: KEY_RULES, peers: codes });
      return {
        ...code,
        label,
        rank: label?.rule.rank ?? KEY_RULES.length,
        isLabelled: label?.rule.rank < GENERIC_LABEL_RANK && !DATE_PATTERN.test(code.text),
      };
    })
    .filter(({ key, label }) => label || key.length >= MIN_UNLABELLED_KEY_LENGTH)
    .sort((first, second) => first.rank - second.rank);
}

/**
 * Returns the labelled code that contradicts `cadastralKey`, with `isNearMiss` when it differs by
 * one character. A code of another length belongs to another register, such as the tax account.
 */
export function findConflictingKey(candidates, cadastralKey) {
  const expectedKey = normalizeKey(cadastralKey ?? '');
  if (expectedKey === '') return undefined;
  const isCadastralKey = ({ key, isLabelled, label }) =>
    isLabelled ||
    (label !== undefined && key.startsWith(expectedKey.slice(0, REGION_PREFIX_LENGTH)));
  const hasSameFormat = ({ key }) =>
    Math.abs(key.length - expectedKey.length) <= MAX_FORMAT_LENGTH_DIFFERENCE;
  const isKeyOfUnit = ({ key }) =>
    key.startsWith(expectedKey) && /[1-9]/.test(key.slice(expectedKey.length));
  const code = candidates
    .filter(isCadastralKey)
    .find((candidate) => hasSameFormat(candidate) || isKeyOfUnit(candidate));
  return code && { ...code, isNearMiss: distance(code.key, expectedKey) === 1 };
}

/** A space ends a key that has other separators, so "19-42-051-008 120" also yields each side. */
function splitAtSpaces(span) {
  const pieces = findMatches(span.text, PIECE_PATTERN);
  if (pieces.length === 1 || pieces.every(({ text }) => text.length < MIN_UNLABELLED_KEY_LENGTH))
    return span;
  return pieces.map(({ start, end, text }) => ({
    start: span.start + start,
    end: span.start + end,
    text,
  }));
}
