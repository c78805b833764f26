import { getLineAt } from '../layout/build-layout.js';
import { readSuffix } from './address-parts.js';
import { isNumber, NO_NUMBER } from './address-tokens.js';
import { DIRECTIONS } from './street-address.js';

const MAX_NUMBER_CELL_LENGTH = 6;
// Streets named after Hidalgo or Morelos may add the second surname.
const NUMBER_FILLER_PATTERN =
  /^(?:numero|n|exterior|oficial|marcad[oa]|con|el|finca|inmueble|predio|avenida|y|costilla|pavon)$/;
const HOUSE_NUMBER_CAPTION_PATTERN =
  /^(?:n[a-z°]{1,5}\.? ?(?:oficial|ext\.?|exterior)|ext\.?|exterior):?$/;
// After these, a number names a crossing street: "Calle 60 y 57".
const CROSSING_WORDS = ['con', 'el', 'y', 'avenida'];
const FORMER_NUMBER_CAPTION_PATTERN = /^(?:numero|no\.?) anterior:?$/;
// "El número 88 de la calle Roble"
const LEADING_NUMBER_PATTERN =
  /(?:numero (?:oficial |exterior )?|finca |casa )(?<number>\d+)(?: (?<suffix>[a-h]|bis))?(?: (?:del?|en|sobre|el|las?|calles))*$/;
// "Frente a la calle Roble, le toca el número oficial 88"
const ASSIGNED_NUMBER_PATTERN =
  /(?:numero (?:oficial |asignado |actual |nuevo |que (?:le )?corresponde ){1,2}|(?:asigna|corresponde|le [a-z]+|identifica con) el numero )(?<number>\d+)/;
const PART_NUMBER_PATTERN = /(?:lote|manzana|local)(?: [a-z]+){0,5} \d+/g;

/**
 * Returns the `number`, `suffix` and `direction` of the street whose name lies between the tokens
 * `head` and `tokensAfterName`, or `hasNoNumber` for "S/N".
 */
export function readHouseNumber(layout, head, tokensAfterName) {
  const tail = tokensAfterName.filter(
    (token) => !isInCellOf(layout, token, FORMER_NUMBER_CAPTION_PATTERN),
  );
  const index = tail.findIndex(
    ({ text }) => !NUMBER_FILLER_PATTERN.test(text) && !DIRECTIONS.has(text),
  );
  if (isNumber(tail[index]) && !CROSSING_WORDS.includes(tail[index - 1]?.text)) {
    return {
      ...readNumberAt(layout, tail, index),
      nextWord: tail[index + 1]?.text,
      direction: findDirection(tail.slice(0, index + 2)),
      end: tail[index].end,
      tail: tail.slice(index + 1),
    };
  }
  const direction = findDirection(tail.slice(0, 1));
  const cellIndex = tail.findIndex((token) => isHouseNumberCell(layout, token));
  if (cellIndex >= 0) return { ...readNumberAt(layout, tail, cellIndex), direction };

  const match =
    LEADING_NUMBER_PATTERN.exec(joinTokens(head).replace(PART_NUMBER_PATTERN, '')) ??
    ASSIGNED_NUMBER_PATTERN.exec(joinTokens(tail));
  return { ...match?.groups, direction, hasNoNumber: tail[index]?.text === NO_NUMBER };
}

function readNumberAt(layout, tokens, index) {
  return { number: tokens[index].text, suffix: readSuffix(tokens, index, layout.folded) };
}

function findDirection(tokens) {
  return tokens.find(({ text }) => DIRECTIONS.has(text))?.text;
}

function joinTokens(tokens) {
  return tokens.map(({ text }) => text).join(' ');
}

/** A form can print the house number in a cell of its own, several cells after the street. */
function isHouseNumberCell(layout, token) {
  return (
    isNumber(token) &&
    token.start === getLineAt(layout, token.start).start &&
    isInCellOf(layout, token, HOUSE_NUMBER_CAPTION_PATTERN)
  );
}

function isInCellOf(layout, token, captionPattern) {
  const { left, above, text } = getLineAt(layout, token.start);
  return (
    text.length <= MAX_NUMBER_CELL_LENGTH &&
    [left, above].some((caption) => caption && captionPattern.test(caption.folded))
  );
}
