import { getBlockLength, getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { isSameRow } from '../layout/geometry.js';
import { getFollowingText } from '../layout/sentences.js';
import { findParts } from './address-parts.js';
import { isConnector, tokenizeAddress } from './address-tokens.js';
import { readHouseNumber } from './house-numbers.js';
import {
  DISTINCT_STREET_TYPES,
  HONORIFICS,
  isAddressMarker,
  NEIGHBORHOOD_MARKERS,
  STREET_TYPES,
} from './street-address.js';

const MAX_HEAD_LENGTH = 130;
const MAX_TAIL_LENGTH = 220;
const MIN_PARAGRAPH_LENGTH = 130;
const MAX_PART_DISTANCE = 75;
const MAX_PART_CELL_LENGTH = 6;
const MAX_NAME_PREFIX_WORD_COUNT = 4;
// An invoice prints it under the caption "Unidad".
const SAT_SERVICE_UNIT_CODE = 'E48';

const HEAD_BOUNDARY_PATTERN = /\n|;|domicilio|colonia|col\./;
const TAIL_BOUNDARY_PATTERN = /domicilio|ubicacion|linda\b|colind|linderos|notificacion|comparable/;
const FINAL_PERIOD_PATTERN = /[a-z]{4}\.$/;
const CAPTION_PREFIX_PATTERN = /^[a-z ]{3,30}: ?/;
const NAME_AND_NUMBER_PATTERN =
  /^[a-z][a-z\d., ]{3,60}(?:[a-z.,] |[a-z]{3})(?:#|no\.? ?)?(?:\d{1,4}\b(?![/-]\d\d|\.\d| ?m2)|s\/n)/;

/**
 * Reads the address around one occurrence of a street name: its span, the same properties as
 * `parseStreetAddress`, and the `tail` of tokens that can hold its neighborhood and town.
 */
export function readMention(layout, tokens, { firstIndex, lastIndex }) {
  const { folded } = layout;
  let startIndex = firstIndex;
  while (isStreetPrefix(tokens[startIndex - 1], tokens[startIndex], folded)) startIndex -= 1;
  const prefix = tokens.slice(startIndex, firstIndex);
  const line = getLineAt(layout, tokens[firstIndex].start);
  const isUnderCaption = line.start === tokens[firstIndex].start && line.above?.folded === 'calle';
  const hasStreetType = isUnderCaption || prefix.some(({ text }) => STREET_TYPES.has(text));
  const head = getHead(folded, tokens, startIndex);
  const tail = getTail(layout, tokens, lastIndex);
  return {
    start: (prefix.find((token) => !isConnector(token)) ?? tokens[firstIndex]).start,
    end: tokens[lastIndex].end,
    hasStreetType,
    isNeighborhood: !hasStreetType && NEIGHBORHOOD_MARKERS.has(tokens[startIndex - 1]?.text),
    continuesName: !hasStreetType && isInsideName(folded, head, tokens[firstIndex]),
    streetType: prefix.find(({ text }) => DISTINCT_STREET_TYPES.has(text))?.text,
    parts: [
      ...findCellParts(layout, tail),
      ...findTrailingParts(layout, tail, tokens[lastIndex]),
      ...findParts(head, folded).reverse(),
    ],
    tail,
    ...readHouseNumber(layout, head, tail),
  };
}

/** Finds a value such as "12" in a cell under the caption "LOTE". */
function findCellParts(layout, tail) {
  return [...new Set(tail.map(({ start }) => getLineAt(layout, start)))]
    .filter(
      ({ text, above }) => text.length <= MAX_PART_CELL_LENGTH && above && !/\d/.test(above.text),
    )
    .filter(({ text }) => text !== SAT_SERVICE_UNIT_CODE)
    .flatMap((cell) => {
      const text = `${cell.above.folded} ${cell.folded}`;
      return findParts(tokenizeAddress(text), text);
    });
}

function isStreetPrefix(token, nextToken, foldedText) {
  if (!token) return false;
  const { text } = token;
  if (foldedText.slice(token.end, nextToken.start).includes('\n')) return text === 'calle';
  if (/[,"]/.test(foldedText.slice(token.end, nextToken.start))) return false;
  if (STREET_TYPES.has(nextToken.text) && !STREET_TYPES.has(text)) return false;
  const isInitial = /^[a-z]$/.test(text) && !isConnector(nextToken);
  return isInitial || isConnector(token) || STREET_TYPES.has(text) || HONORIFICS.has(text);
}

/** Whether the name is the end of a longer one, as "Juárez" is in "Calle Margarita Maza de Juárez". */
function isInsideName(foldedText, head, firstToken) {
  const streetType = head
    .slice(-MAX_NAME_PREFIX_WORD_COUNT)
    .findLast(({ text }) => STREET_TYPES.has(text) && text !== 'c');
  const between = streetType ? foldedText.slice(streetType.end, firstToken.start) : '';
  return /^\.?[a-z ]+$/.test(between) && !between.includes('numero');
}

/** Returns the tokens before the street in its paragraph, back to the previous address. */
function getHead(foldedText, tokens, startIndex) {
  const { start } = tokens[startIndex];
  const text = foldedText.slice(Math.max(0, start - MAX_HEAD_LENGTH), start);
  const headStart = start - text.split(HEAD_BOUNDARY_PATTERN).at(-1).length;
  return tokens
    .slice(Math.max(0, startIndex - MAX_HEAD_LENGTH), startIndex)
    .filter((token) => token.start >= headStart);
}

/** Returns the tokens after the street's name, up to the next address and outside its column. */
function getTail(layout, tokens, lastIndex) {
  const { end } = tokens[lastIndex];
  const streetLine = getLineAt(layout, end - 1);
  // An address in a form goes on in the next cells; one in a paragraph ends with it, unless the
  // next one assigns its number.
  const isParagraph =
    getBlockLength(streetLine) >= MIN_PARAGRAPH_LENGTH &&
    FINAL_PERIOD_PATTERN.test(streetLine.block.at(-1).text);
  const isAssignedLater = getFollowingText(layout, { end }, MAX_TAIL_LENGTH).includes(
    'el numero oficial',
  );
  const blockEnd = isParagraph && !isAssignedLater ? getBlockSpan(streetLine).end : Infinity;
  const limit = Math.min(end + MAX_TAIL_LENGTH, blockEnd);
  const [text] = layout.folded.slice(end, limit).split(TAIL_BOUNDARY_PATTERN);
  return tokens
    .slice(lastIndex + 1, lastIndex + MAX_TAIL_LENGTH)
    .filter((token) => token.end <= end + text.length)
    .filter((token) => !isInOtherColumn(getLineAt(layout, token.start), streetLine));
}

/** Two addresses side by side interleave in reading order, and each continues down its column. */
function isInOtherColumn(line, streetLine) {
  if (line.block === streetLine.block) return false;
  let cell = line;
  while (cell && cell.y > streetLine.y && !isSameRow(cell, streetLine)) cell = cell.above;
  if (!cell || cell === streetLine) return false;
  // A column's address can start a row above or below the other's.
  return [cell, cell.above, cell.below].some(
    (other) => other && other !== streetLine && other.y <= line.y && isStreetCell(other),
  );
}

/** Outside the street's own cell, a part counts unless its cell is another address. */
function findTrailingParts(layout, tail, nameToken) {
  const { block } = getLineAt(layout, nameToken.start);
  const tokens = tail.filter(({ start }) => {
    const line = getLineAt(layout, start);
    if (line.block === block) return start - nameToken.end <= MAX_PART_DISTANCE;
    return start - block.at(-1).end <= MAX_PART_DISTANCE && !isStreetCell(line);
  });
  return findParts(tokens, layout.folded);
}

/** A name and a number, as opposed to "Local 4", "Colonia 5 de Mayo" or "Número exterior 88". */
function isStreetCell({ folded }) {
  const value = folded.replace(CAPTION_PREFIX_PATTERN, '');
  const startsWithMarker = (text) => isAddressMarker(tokenizeAddress(text)[0]);
  return NAME_AND_NUMBER_PATTERN.test(value) && ![folded, value].some(startsWithMarker);
}
