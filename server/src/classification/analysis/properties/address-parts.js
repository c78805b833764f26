import { indexKeysByWord, isNumber } from './address-tokens.js';

const MAX_CODE_LENGTH = 4;
const LOOKAHEAD_LENGTH = 12;

const MARKERS_BY_PART_KIND = {
  unit: 'interior oficina local departamento despacho nave bodega casa unidad suite consultorio',
  floor: 'piso nivel p',
  tower: 'torre edificio',
  lot: 'lote tablaje parcela l',
  block: 'manzana m',
  superblock: 'supermanzana',
  kilometer: 'kilometro',
  // "Fracc." abbreviates both words.
  fraction: 'fraccion fraccionamiento',
};
const PART_KINDS_BY_MARKER = indexKeysByWord(MARKERS_BY_PART_KIND);
const FILLERS = new Set(
  `numero n letra comercial industrial privativa catastral marcado marcada identificado con como
  el la`.split(/\s+/),
);
// A number, a letter, "PB" (planta baja) or "PH" (penthouse).
const CODE_PATTERN = /^(?:\d{1,4}(?:\.\d+)?|[a-v]|p[bh])$/;
const OPTIONAL_HYPHEN_PATTERN = /^(?: ?- ?)?$/;
const LONE_LETTER_PATTERN = /^ "?[a-h](?:[",\n]|$| col)/;
const PREPOSITION_PATTERN = /^[aeo] (?!del?\b)[a-z]{3}/;
const POSTAL_CODE_LABEL_PATTERN = /^c\.? ?p\b/;
const INDUSTRIAL_PARK_PATTERN = /^p\.[i1]\./;

/** Returns `{ kind, value, start, end }` for each "Local 4-B", "Piso 8", "Lote 12" or "Km 3.5". */
export function findParts(tokens, foldedText) {
  return tokens.flatMap((marker, index) => {
    const kind = PART_KINDS_BY_MARKER.get(marker.text);
    if (!kind || !isMarkerAt(tokens, index, foldedText)) return [];
    const part =
      readCode(tokens, index, foldedText) ??
      (kind === 'floor' && readOrdinal(tokens, index, foldedText));
    return part ? { kind, start: marker.start, end: marker.end, ...part } : [];
  });
}

export function isPartMarker(text) {
  return PART_KINDS_BY_MARKER.has(text);
}

/** Returns the "a" of "214-A" or "214 A", the "2" of "214-2" or the "bis" of "214 bis". */
export function readSuffix(tokens, index, foldedText) {
  const next = tokens[index + 1];
  if (!next) return undefined;
  const gap = foldedText.slice(tokens[index].end, next.start);
  const isAttached =
    OPTIONAL_HYPHEN_PATTERN.test(gap) &&
    (next.text.length === 1 || (isNumber(next) && next.text.length <= MAX_CODE_LENGTH));
  const isLoneLetter = LONE_LETTER_PATTERN.test(
    foldedText.slice(tokens[index].end, next.start + LOOKAHEAD_LENGTH),
  );
  return isAttached || isLoneLetter || next.text === 'bis' ? next.text : undefined;
}

/** One letter is a marker only in "M-3" or right after the house number; "120 m2" is an area. */
function isMarkerAt(tokens, index, foldedText) {
  const { text, end } = tokens[index];
  return (
    text.length > 1 || foldedText[end] === '-' || (text !== 'm' && isNumber(tokens[index - 1]))
  );
}

function readCode(tokens, markerIndex, foldedText) {
  // "Lote de terreno número 7"
  let index = markerIndex + (tokens[markerIndex + 2]?.text === 'terreno' ? 3 : 1);
  while (FILLERS.has(tokens[index]?.text)) index += 1;
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (!token || !CODE_PATTERN.test(token.text)) return undefined;
  if (isMistakenForCode(tokens, markerIndex, token, foldedText)) return undefined;
  if (next?.text === 'punto' && isNumber(afterNext))
    return { value: `${token.text}.${afterNext.text}`, end: afterNext.end };

  const suffix = readSuffix(tokens, index, foldedText);
  if (!suffix) return { value: token.text, end: token.end };
  // "Local L-4" is unit 4.
  return { value: token.text === 'l' ? suffix : token.text + suffix, end: next.end };
}

/** Finds the "C.P.", the "P.I." of an industrial park and the "a" of "vende el lote a Ana". */
function isMistakenForCode(tokens, markerIndex, token, foldedText) {
  const getTextAt = ({ start }) => foldedText.slice(start, start + LOOKAHEAD_LENGTH);
  const isPreposition =
    PREPOSITION_PATTERN.test(getTextAt(token)) && !isNumber(tokens[markerIndex - 1]);
  return (
    isPreposition ||
    POSTAL_CODE_LABEL_PATTERN.test(getTextAt(token)) ||
    INDUSTRIAL_PARK_PATTERN.test(getTextAt(tokens[markerIndex]))
  );
}

/** Reads "tercer piso" or "9o. piso". The plain number before a marker is the house's. */
function readOrdinal(tokens, markerIndex, foldedText) {
  const token = tokens[markerIndex - 1];
  const isOrdinal = isNumber(token) && /[a-z°]/.test(foldedText.slice(token.start, token.end + 1));
  return isOrdinal ? { value: token.text, start: token.start } : undefined;
}
