import { foldText } from '../layout/text-folding.js';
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
const PART_FILLERS = new Set([
  'numero',
  'n',
  'comercial',
  'industrial',
  'privativa',
  'catastral',
  'letra',
  'marcado',
  'marcada',
  'identificado',
  'con',
  'como',
  'el',
  'la',
  'terreno',
]);
const PART_KINDS_BY_MARKER = new Map([
  ...'interior oficina local departamento despacho nave bodega casa unidad suite consultorio'
    .split(' ')
    .map((marker) => [marker, 'unit']),
  ...Object.entries({
    piso: 'floor',
    nivel: 'floor',
    torre: 'tower',
    edificio: 'tower',
    p: 'floor',
    lote: 'lot',
    tablaje: 'lot',
    parcela: 'lot',
    l: 'lot',
    m: 'block',
    manzana: 'block',
    supermanzana: 'superblock',
    kilometro: 'kilometer',
    fraccion: 'fraction',
    fraccionamiento: 'fraction',
  }),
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
  const nameWords = getNameWords(nameTokens);
  const endsInDirection = nameWords.length > 1 && DIRECTIONS.has(nameWords.at(-1));
  const neighborhood =
    sections.find((section) => NEIGHBORHOOD_MARKERS.has(section[0].text))?.slice(1) ??
    sections.find((section) => section !== main && DISTRICT_PATTERN.test(section[0].text));
  return {
    direction: endsInDirection
      ? nameWords.pop()
      : trailingTokens.find(({ text }) => DIRECTIONS.has(text))?.text,
    nameWords,
    streetType: nameTokens.find(({ text }) => DISTINCT_STREET_TYPES.has(text))?.text,
    number: main[numberIndex]?.text,
    suffix: numberIndex < 0 ? undefined : readSuffix(main, numberIndex, folded),
    parts,
    neighborhood: neighborhood && compactTokens(neighborhood),
  };
}

/** Returns `{ kind, value, start, end }` for each "Local 4-B", "Piso 8", "Lote 12" or "Km 3.5". */
export function findParts(tokens, foldedText) {
  return tokens.flatMap((marker, markerIndex) => {
    const kind = PART_KINDS_BY_MARKER.get(marker.text);
    // One letter is a marker only in "M-3" or right after the house number; "120 m2" is an area.
    const isInitial =
      foldedText[marker.end] === '-' || (marker.text !== 'm' && isNumber(tokens[markerIndex - 1]));
    if (!kind || (marker.text.length === 1 && !isInitial)) return [];
    const previous = tokens[markerIndex - 1];
    const isOrdinalFloor =
      kind === 'floor' &&
      isNumber(previous) &&
      /\D/.test(
        foldedText
          .slice(previous.start, previous.end + 1)
          .trim()
          .replace(',', ''),
      );
    if (isOrdinalFloor && !isNumber(tokens[markerIndex + 1]))
      return { kind, value: previous.text, start: previous.start, end: marker.end };
    let index = markerIndex + 1;
    while (
      PART_FILLERS.has(tokens[index]?.text) ||
      (tokens[index]?.text === 'de' && tokens[index + 1]?.text === 'terreno')
    )
      index += 1;
    const token = tokens[index];
    const isCode = isNumber(token)
      ? token.text.length <= 4 || kind === 'kilometer'
      : /^[a-v]$|^p[bh]$/.test(token?.text);
    if (
      !isCode ||
      (marker.text === 'p' && /^\.[i1]\./.test(foldedText.slice(marker.end))) ||
      /^c\.? ?p\b/.test(foldedText.slice(token.start, token.start + 5))
    )
      return [];
    if (tokens[index + 1]?.text === 'punto' && isNumber(tokens[index + 2]))
      return {
        kind,
        value: `${token.text}.${tokens[index + 2].text}`,
        start: marker.start,
        end: tokens[index + 2].end,
      };
    const suffix = readSuffix(tokens, index, foldedText);
    return {
      kind,
      value: (token.text + (suffix ?? '')).replace(/^l(?=\d)/, ''),
      start: marker.start,
      end: tokens[suffix ? index + 1 : index].end,
    };
  });
}

/** Returns the "a" of "214-A" or "214 A", the "2" of "214-2" or the "bis" of "214 bis". */
export function readSuffix(tokens, index, foldedText) {
  const next = tokens[index + 1];
  if (!next) return undefined;
  const gap = foldedText.slice(tokens[index].end, next.start);
  const isAttached =
    /^(?: ?- ?)?$/.test(gap) &&
    (next.text.length === 1 || (isNumber(next) && next.text.length <= 4));
  const isLoneLetter =
    /^ "?$/.test(gap) &&
    /^[a-h](?:[",\n]|$| col)/.test(foldedText.slice(next.start, next.start + 5));
  return isAttached || isLoneLetter || next.text === 'bis' ? next.text : undefined;
}

export function isAddressMarker({ text } = {}) {
  return (
    PART_KINDS_BY_MARKER.has(text) || NUMBER_MARKERS.has(text) || NEIGHBORHOOD_MARKERS.has(text)
  );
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
