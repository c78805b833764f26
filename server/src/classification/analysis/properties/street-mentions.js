import { groupRows } from '@lindero/domain/collections';
import { isConnector, isMisspelling, isNumber, NO_NUMBER } from './address-tokens.js';
import {
  DIRECTIONS,
  DISTINCT_STREET_TYPES,
  findParts,
  HONORIFICS,
  NEIGHBORHOOD_MARKERS,
  readSuffix,
  STREET_TYPES,
} from './street-address.js';

const MAX_NAME_WORD_COUNT = 7;
const AFFIX_LENGTH = 3;
const MAX_HEAD_LENGTH = 130;
const MAX_TAIL_LENGTH = 220;
const MAX_PART_DISTANCE = 75;

// OCR joins a name to its neighbours: "AVDELOSLAMINADORESNO".
const JOINED_AFFIX_PATTERN =
  /^(?:calle|avenida|av|blvd|calz|paseo)?(?:del?)?(?:l[ao]s?)?|(?:no|num|numero)$/g;
// Streets named after Hidalgo or Morelos may add the second surname.
const NUMBER_FILLERS = new Set(
  'numero n exterior oficial marcado marcada con el casa finca inmueble predio y costilla pavon'.split(
    ' ',
  ),
);
const ADDRESS_BOUNDARY_PATTERN = /domicilio|ubicacion|linda|linderos|notificacion|comparable/g;
const LEADING_NUMBER_PATTERN =
  /numero (?:oficial |exterior )?(?<number>\d+)(?: (?<suffix>[a-h]|bis))? (?:de|del|en|sobre)(?: la| las| el)?(?: calles)?$/;

/**
 * Finds each of the compact street `names` in the document's `tokens`. Returns a Map from a name to
 * its `{ firstIndex, lastIndex, isExact }` occurrences; an inexact one differs by one letter.
 */
export function findStreetNames(tokens, names) {
  // One edit leaves either the first or the last letters of a name intact.
  const namesByPrefix = groupRows(names, (name) => name.slice(0, AFFIX_LENGTH));
  const namesBySuffix = groupRows(names, (name) => name.slice(-AFFIX_LENGTH));
  const findSimilarNames = (text) =>
    [
      namesByPrefix.get(text.slice(0, AFFIX_LENGTH)),
      namesBySuffix.get(text.slice(-AFFIX_LENGTH)),
    ].flatMap((candidates) => candidates?.filter((name) => isMisspelling(text, name)) ?? []);

  const occurrences = [];
  tokens.forEach((firstToken, firstIndex) => {
    if (isConnector(firstToken)) return;
    let text = '';
    tokens.slice(firstIndex, firstIndex + MAX_NAME_WORD_COUNT).forEach((token, offset) => {
      if (isConnector(token)) return;
      text += token.text;
      const lastIndex = firstIndex + offset;
      if (names.has(text)) occurrences.push({ name: text, firstIndex, lastIndex, isExact: true });
      else if (isFollowedByNumber(tokens, lastIndex)) {
        const bareText = text.replace(JOINED_AFFIX_PATTERN, '');
        const similarNames =
          offset < 2 &&
          !STREET_TYPES.has(firstToken.text) &&
          token.text !== 'numero' &&
          names.has(bareText)
            ? [bareText]
            : new Set(findSimilarNames(text));
        for (const name of similarNames)
          occurrences.push({ name, firstIndex, lastIndex, isExact: false });
      }
    });
  });
  return groupRows(occurrences, ({ name }) => name);
}

/** Reads the address around one occurrence of a street name. */
export function readMention(foldedText, tokens, { firstIndex, lastIndex }) {
  let startIndex = firstIndex;
  while (isStreetPrefix(tokens[startIndex - 1], tokens[startIndex], foldedText)) startIndex -= 1;
  const prefixWords = tokens.slice(startIndex, firstIndex).map(({ text }) => text);
  const { head, tail } = getSurroundings(foldedText, tokens, startIndex, lastIndex);

  const numberIndex = tail.findIndex(
    ({ text }) => !NUMBER_FILLERS.has(text) && !DIRECTIONS.has(text),
  );
  const hasNumber = isNumber(tail[numberIndex]);
  const leadingText = [...head, ...tokens.slice(startIndex, firstIndex)]
    .map(({ text }) => text)
    .join(' ');
  const leading = LEADING_NUMBER_PATTERN.exec(
    leadingText.replace(
      / (?:calle|avenida|boulevard|calzada|privada|cerrada|paseo|circuito)\b.*$/,
      '',
    ),
  )?.groups;
  const nearTail = tail.filter(({ start }) => start - tokens[lastIndex].end <= MAX_PART_DISTANCE);
  return {
    start: tokens.slice(startIndex).find((token) => !isConnector(token)).start,
    end: (hasNumber ? tail[numberIndex] : tokens[lastIndex]).end,
    hasStreetType: prefixWords.some((word) => STREET_TYPES.has(word)),
    isNeighborhood:
      NEIGHBORHOOD_MARKERS.has(head.at(-1)?.text) &&
      !prefixWords.some((word) => STREET_TYPES.has(word)),
    continuesName: startIndex === firstIndex && isInsideName(tokens, firstIndex, foldedText),
    streetType: prefixWords.find((word) => DISTINCT_STREET_TYPES.has(word)),
    number: hasNumber ? tail[numberIndex].text : (leading?.number ?? findOfficialNumber(tail)),
    hasNoNumber: tail[numberIndex]?.text === NO_NUMBER,
    suffix: hasNumber ? readSuffix(tail, numberIndex, foldedText) : leading?.suffix,
    nextWord: hasNumber ? tail[numberIndex + 1]?.text : undefined,
    direction: tail
      .slice(0, hasNumber ? numberIndex + 2 : 1)
      .find(({ text }) => DIRECTIONS.has(text))?.text,
    parts: [...findParts(nearTail, foldedText), ...findParts(head, foldedText).reverse()],
    tail: tail.slice(hasNumber ? numberIndex + 1 : 0),
  };
}

/** Finds the number in "con frente a la calle Roble, le corresponde el número oficial 88". */
function findOfficialNumber(tail) {
  return tail.find(
    (token, index) =>
      isNumber(token) && tail[index - 1]?.text === 'oficial' && tail[index - 2]?.text === 'numero',
  )?.text;
}

function isFollowedByNumber(tokens, index) {
  const next = tokens[index + 1];
  return isNumber(next) || ['numero', 'n', 'kilometro', 'lote', NO_NUMBER].includes(next?.text);
}

function isStreetPrefix(token, nextToken, foldedText) {
  if (
    !token ||
    (foldedText.slice(token.end, nextToken.start).includes('\n') && token.text !== 'calle')
  )
    return false;
  const isInitial = /^[a-z]$/.test(token.text);
  return (
    isInitial || isConnector(token) || STREET_TYPES.has(token.text) || HONORIFICS.has(token.text)
  );
}

/** Whether the name is the end of a longer one, as "Juárez" is in "Calle Margarita Maza de Juárez". */
function isInsideName(tokens, firstIndex, foldedText) {
  const words = tokens.slice(Math.max(0, firstIndex - 4), firstIndex);
  const streetType = words.findLast(({ text }) => STREET_TYPES.has(text) && text !== 'c');
  return (
    Boolean(streetType) &&
    /^\.?[a-z ]+$/.test(foldedText.slice(streetType.end, tokens[firstIndex].start)) &&
    !words.some(({ text }) => text === 'numero')
  );
}

/** Returns the tokens before the name in its paragraph, and those after it up to the next address. */
function getSurroundings(foldedText, tokens, startIndex, lastIndex) {
  const { start } = tokens[startIndex];
  const { end } = tokens[lastIndex];
  const headText = foldedText.slice(Math.max(0, start - MAX_HEAD_LENGTH), start);
  const headStart = start - headText.split(/\n|;|domicilio|colonia|col\./).at(-1).length;
  const tailEnd =
    end + foldedText.slice(end, end + MAX_TAIL_LENGTH).split(ADDRESS_BOUNDARY_PATTERN)[0].length;
  return {
    head: tokens
      .slice(Math.max(0, startIndex - 40), startIndex)
      .filter((token) => token.start >= headStart),
    tail: tokens.slice(lastIndex + 1, lastIndex + 70).filter((token) => token.end <= tailEnd),
  };
}
