import { isNumber } from './address-tokens.js';

const MAX_CODE_LENGTH = 4;
const LOOKAHEAD_LENGTH = 12;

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
const FILLERS = new Set(
  `numero n letra comercial industrial privativa catastral marcado marcada identificado con como el la`.split(
    ' ',
  ),
);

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
    /^(?: ?- ?)?$/.test(gap) &&
    (next.text.length === 1 || (isNumber(next) && next.text.length <= MAX_CODE_LENGTH));
  const isLoneLetter =
    /^ "?$/.test(gap) &&
    /^[a-h](?:[",\n]|$| col)/.test(foldedText.slice(next.start, next.start + 5));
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
  let index = markerIndex + (tokens[markerIndex + 2]?.text === 'terreno' ? 3 : 1);
  while (FILLERS.has(tokens[index]?.text)) index += 1;
  const [token, next, afterNext] = tokens.slice(index, index + 3);
  if (!token || !/^(?:\d{1,4}(?:\.\d+)?|[a-v]|p[bh])$/.test(token.text)) return undefined;
  if (isMistakenForCode(tokens, markerIndex, token, foldedText)) return undefined;
  if (next?.text === 'punto' && isNumber(afterNext))
    return { value: `${token.text}.${afterNext.text}`, end: afterNext.end };

  const suffix = readSuffix(tokens, index, foldedText);
  if (!suffix) return { value: token.text, end: token.end };
  return { value: token.text === 'l' ? suffix : token.text + suffix, end: next.end };
}

/** Finds the "C.P.", the "P.I." of an industrial park and the "a" of "vende el lote a Ana". */
function isMistakenForCode(tokens, markerIndex, token, foldedText) {
  const getTextAt = ({ start }) => foldedText.slice(start, start + LOOKAHEAD_LENGTH);
  const isPreposition =
    /^[aeo] (?!del?\b)[a-z]{3}/.test(getTextAt(token)) && !isNumber(tokens[markerIndex - 1]);
  return (
    isPreposition ||
    /^c\.? ?p\b/.test(getTextAt(token)) ||
    /^p\.[i1]\./.test(getTextAt(tokens[markerIndex]))
  );
}

/** Reads "tercer piso" or "9o. piso". The plain number before a marker is the house's. */
function readOrdinal(tokens, markerIndex, foldedText) {
  const token = tokens[markerIndex - 1];
  const isOrdinal = isNumber(token) && /[a-z°]/.test(foldedText.slice(token.start, token.end + 1));
  return isOrdinal ? { value: token.text, start: token.start } : undefined;
}
