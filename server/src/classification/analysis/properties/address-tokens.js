import { distance } from 'fastest-levenshtein';
import { NUMBER_WORDS_SOURCE, parseNumber } from '../parsers/number-words.js';
import { findMatches } from '../parsers/phrases.js';

const MIN_MISSPELLED_NAME_LENGTH = 7;

const ABBREVIATIONS = {
  avenida: 'av ave avda',
  boulevard: 'blvd blv bulevar boulevar blvr',
  calzada: 'calz czda',
  callejon: 'cjon',
  camino: 'cam',
  carretera: 'carr ctra',
  cerrada: 'cda cerr',
  circuito: 'cto circ',
  privada: 'priv pvda',
  prolongacion: 'prol',
  numero: 'no num nro nos numeros',
  exterior: 'ext',
  interior: 'int',
  oficina: 'of ofna ofic',
  departamento: 'depto dpto dep',
  despacho: 'desp',
  local: 'loc locales',
  bodega: 'bod',
  edificio: 'edif',
  lote: 'lt lte',
  manzana: 'mz mza mzna manz',
  supermanzana: 'sm smz smza',
  kilometro: 'km',
  colonia: 'col',
  fraccionamiento: 'fracc frac',
  norte: 'nte',
  oriente: 'ote',
  poniente: 'pte',
  general: 'gral',
  licenciado: 'lic',
  doctor: 'dr',
  ingeniero: 'ing',
  profesor: 'prof profr',
  presidente: 'pdte',
  francisco: 'fco',
  guadalupe: 'gpe',
  maria: 'ma',
  santa: 'sta',
  santo: 'sto',
  ciudad: 'cd',
  industrial: 'ind',
  febrero: 'feb',
  septiembre: 'sep sept',
  noviembre: 'nov',
  periferico: 'perif',
  seccion: 'secc',
  1: 'primer primero primera',
  2: 'segundo segunda',
  3: 'tercer tercero tercera',
  4: 'cuarto cuarta',
  5: 'quinto quinta',
  6: 'sexto sexta',
  7: 'septimo septima',
  8: 'octavo octava',
  9: 'noveno novena',
  10: 'decimo decima',
};

const WORDS_BY_ABBREVIATION = indexKeysByWord(ABBREVIATIONS);
const CONNECTORS = new Set(['de', 'del', 'la', 'las', 'los', 'el', 'a', 'al', 'y']);
// The "a" of "6a. Norte" is an ordinal's, and that of "Local 6A" is not.
const ORDINAL_SUFFIX = String.raw`(?:o|[rdtmv][oa]|er)\b|a(?=\.? ?(?:norte|nte|sur|oriente|ote|poniente|pte|sec|calle|av|priv|cerr|etapa))`;
const WORDS = String.raw`(?<words>(?!un\b)${NUMBER_WORDS_SOURCE})(?![a-z])`;
const NONE = String.raw`(?<none>s ?/ ?n\b|s\.n\b|sn\b|sin numero)`;
const DIGITS = String.raw`(?<digits>\d,\d{3}(?!\d)|\d+(?:[.+]\d{1,3}(?!\d))?)(?:${ORDINAL_SUFFIX})?`;
const TOKEN_PATTERN = new RegExp(`${WORDS}|${NONE}|[a-z]+|#|${DIGITS}`, 'g');

export const NO_NUMBER = 's/n';

/** Splits `foldedText` into `{ text, start, end }`, with abbreviations expanded and numbers in digits. */
export function tokenizeAddress(foldedText) {
  const tokens = [];
  for (const { start, end, text, groups } of findMatches(foldedText, TOKEN_PATTERN)) {
    const token = {
      start,
      end,
      text: getTokenText(text, groups),
      isSpelledOut: Boolean(groups.words),
    };
    const previous = tokens.at(-1);
    // A notary writes "120 (ciento veinte)".
    if (previous?.text === token.text && previous.isSpelledOut !== token.isSpelledOut)
      previous.end = end;
    else tokens.push(token);
  }
  return tokens;
}

/** Returns a Map from each space-separated word of `wordListsByKey` to the key of its list. */
export function indexKeysByWord(wordListsByKey) {
  return new Map(
    Object.entries(wordListsByKey).flatMap(([key, list]) =>
      list.split(' ').map((word) => [word, key]),
    ),
  );
}

export function isNumber(token) {
  return token !== undefined && token.text[0] >= '0' && token.text[0] <= '9';
}

export function isConnector(token) {
  return CONNECTORS.has(token.text);
}

/** Joins `tokens` without connectors or spaces, so that spacing and "de los" do not matter. */
export function compactTokens(tokens) {
  return tokens.reduce((text, token) => (isConnector(token) ? text : text + token.text), '');
}

/** Whether `text` is a long `name` with one wrong letter. A wrong digit makes another name. */
export function isMisspelling(text, name) {
  if (name.length < MIN_MISSPELLED_NAME_LENGTH || Math.abs(text.length - name.length) > 1)
    return false;
  return distance(text, name) === 1 && text.replace(/\D/g, '') === name.replace(/\D/g, '');
}

function getTokenText(text, { words, none, digits }) {
  if (words) return String(parseNumber(words));
  if (none) return NO_NUMBER;
  if (text === '#') return 'numero';
  if (!digits) return WORDS_BY_ABBREVIATION.get(text) ?? text;
  // "3+500" is kilometre 3.5. A postal code keeps its leading zero.
  return /^\d{5,}$/.test(digits)
    ? digits
    : String(Number(digits.replace(',', '').replace('+', '.')));
}
