import { foldText } from '../layout/text-folding.js';
import { findParts, isPartMarker, readSuffix } from './address-parts.js';
import {
  compactTokens,
  isConnector,
  isNumber,
  NO_NUMBER,
  tokenizeAddress,
} from './address-tokens.js';

/** "Privada Hidalgo" is another street than "Hidalgo"; "Calle" and "Avenida" are interchangeable. */
export const DISTINCT_STREET_TYPES = new Set(
  'privada cerrada prolongacion callejon andador retorno'.split(' '),
);
export const STREET_TYPES = new Set([
  ...DISTINCT_STREET_TYPES,
  ...'calle c avenida boulevard calzada camino carretera circuito paseo via'.split(' '),
]);
export const HONORIFICS = new Set(
  'general licenciado doctor ingeniero profesor presidente don'.split(' '),
);
export const DIRECTIONS = new Set(['norte', 'sur', 'oriente', 'poniente']);
export const NEIGHBORHOOD_MARKERS = new Set(['colonia', 'fraccionamiento', 'barrio']);

const DISTRICT_PATTERN = /^(?:parque|residencial|zona|ciudad|unidad|ejido|pueblo|centro)$/;
const NUMBER_MARKERS = new Set(['numero', 'n', 'exterior']);
const STREET_END_WORDS = new Set([
  ...NEIGHBORHOOD_MARKERS,
  NO_NUMBER,
  'x',
  'por',
  'entre',
  'esq',
  'esquina',
  'cp',
]);

/**
 * Parses a property's street ("Av. Juárez 120-A Pte., Local 4, Col. Centro") into `nameWords`,
 * `streetType`, `number`, `suffix`, `direction`, `parts` (see `findParts`) and `neighborhood`.
 */
export function parseStreetAddress(street) {
  const folded = foldText(street.normalize('NFC'));
  const tokens = tokenizeAddress(folded);
  const parts = findParts(tokens, folded);
  const sections = splitSections(tokens, parts, folded);
  const main = sections.find((section) => STREET_TYPES.has(section[0].text)) ?? sections[0] ?? [];
  const numberIndex = tokens.some(({ text }) => text === NO_NUMBER)
    ? -1
    : findNumberIndex(main, folded);
  const nameTokens = numberIndex < 0 ? main : main.slice(0, numberIndex);
  const trailingTokens = numberIndex < 0 ? [] : main.slice(numberIndex + 1);
  const words = getNameWords(nameTokens);
  const endsInDirection = words.length > 1 && DIRECTIONS.has(words.at(-1));
  const neighborhood =
    sections.find((section) => NEIGHBORHOOD_MARKERS.has(section[0].text))?.slice(1) ??
    sections.find((section) => section !== main && DISTRICT_PATTERN.test(section[0].text));
  return {
    direction: endsInDirection
      ? words.at(-1)
      : trailingTokens.find(({ text }) => DIRECTIONS.has(text))?.text,
    nameWords: endsInDirection ? words.slice(0, -1) : words,
    streetType: nameTokens.find(({ text }) => DISTINCT_STREET_TYPES.has(text))?.text,
    number: main[numberIndex]?.text,
    suffix: numberIndex < 0 ? undefined : readSuffix(main, numberIndex, folded),
    parts,
    neighborhood: neighborhood && compactTokens(neighborhood),
  };
}

export function isAddressMarker({ text } = {}) {
  return isPartMarker(text) || NUMBER_MARKERS.has(text) || NEIGHBORHOOD_MARKERS.has(text);
}

function splitSections(tokens, parts, foldedText) {
  const sections = [[]];
  tokens.forEach((token, index) => {
    const isInPart = parts.some(({ start, end }) => token.start >= start && token.end <= end);
    const followsComma = foldedText.slice(tokens[index - 1]?.end, token.start).includes(',');
    const isHouseNumber =
      (isNumber(token) || NUMBER_MARKERS.has(token.text)) && !isNumber(tokens[index - 1]);
    if (isInPart || STREET_END_WORDS.has(token.text) || (followsComma && !isHouseNumber))
      sections.push([]);
    if (!isInPart) sections.at(-1).push(token);
  });
  return sections.filter((section) => section.length > 0);
}

function findNumberIndex(tokens, foldedText) {
  return tokens.findLastIndex(
    (token, index) =>
      isNumber(token) &&
      !(isNumber(tokens[index - 1]) && readSuffix(tokens, index - 1, foldedText)) &&
      getNameWords(tokens.slice(0, index)).length > 0,
  );
}

function getNameWords(tokens) {
  const words = tokens
    .filter((token) => !isConnector(token) && !NUMBER_MARKERS.has(token.text))
    .map(({ text }) => text);
  const nameIndex = words.findIndex((word) => !STREET_TYPES.has(word) && !HONORIFICS.has(word));
  return nameIndex < 0 ? [] : words.slice(nameIndex);
}
