import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { isCaption } from '../layout/captions.js';
import { getVerticalGap } from '../layout/geometry.js';
import { findLabel, findLastLabel } from '../layout/labels.js';
import { getFoldedText, getSentenceBefore, getSentenceTextBefore } from '../layout/sentences.js';
import { findMatches, hasMatch } from '../parsers/phrases.js';
import { removeOverlaps } from '../parsers/spans.js';
import * as wording from './address-labels.js';

const MAX_SECTION_ROW_COUNT = 7;
const MAX_SECTION_GAP_IN_HEIGHTS = 3;
const MAX_SECTION_CAPTION_LENGTH = 60;
const MAX_FIELD_PREFIX_LENGTH = 75;
const LETTERHEAD_LINE_COUNT = 3;
const MAX_SMALL_PRINT_SIZE = 0.9;
const CONTACT_REACH = 60;
const MAX_ADDRESS_COUNT = 60;
const MAX_LETTER_LENGTH = 10_000;
const INLINE_CAPTION_PATTERN = /^[^:·]{1,30}(?=[:·])/;
const NAME_PATTERN = /^[^\d:]+ [^\d:]+$/;
const DATELINE_PATTERN = /^[^:]* del? 20\d\d\.?$/;
const LOWER_CASE_WORD_END_PATTERN = /\p{Ll}{3} (?:a )?$/u;
const PREPOSITION_END_PATTERN = /\b(?:en|del?)\s?(?:la\s?|el\s?)?$/;

/**
 * Returns whose address starts at `span`: `subject` for the property that the document is about,
 * `party` for an owner, an office or a neighbour, `neutral` when its label or sentence does not
 * say, and `addressee` when it stands alone in a letter or follows a party's name.
 */
export function getAddressRole(layout, span, title) {
  const label = findAddressLabel(layout, span, title);
  if (!label) {
    const line = getLineAt(layout, span.start);
    return (
      findCaptionRole(layout, span) ??
      findSectionRole(layout, line) ??
      getUnlabelledRole(layout, span, title)
    );
  }
  if (['party', 'subject'].includes(label.rule.role)) return label.rule.role;

  const labelLine = getLineAt(layout, label.start);
  if (label.rule.role === 'owned') {
    const owner = findLastLabel(layout, getSentenceBefore(layout, label), wording.OWNER_RULES);
    if (owner) return owner.rule.role;
    const isCaptionOfField = labelLine.block[0].start === label.start;
    if (!isCaptionOfField) return 'party';
  }
  return (
    findSectionRole(layout, labelLine) ??
    (followsContractParty(labelLine) ? 'addressee' : 'neutral')
  );
}

/** Whether the address at `span` has a label that can only mean the document's property. */
export function hasExplicitLabel(layout, span) {
  return findLabel(layout, span, { rules: wording.EXPLICIT_RULES }) !== undefined;
}

/** Whether a party is the last thing named before `span`, in its sentence or in the cells before it. */
export function followsParty(layout, span) {
  const start = Math.max(0, span.start - MAX_FIELD_PREFIX_LENGTH);
  return endsWithParty(layout, { start, end: span.start });
}

/** Returns `{ start, end, role }` for every street address, whether or not it is in the portfolio. */
export function findAddresses(layout, title) {
  const spans = [
    ...findMatches(layout.folded, wording.TYPED_ADDRESS_PATTERN),
    ...findMatches(layout.text, wording.UNTYPED_ADDRESS_PATTERN),
  ];
  return removeOverlaps(spans)
    .filter(({ text }) => !text.includes('\n'))
    .slice(0, MAX_ADDRESS_COUNT)
    .map((span) => ({ ...span, role: getAddressRole(layout, span, title) }));
}

function findAddressLabel(layout, span, title) {
  const line = getLineAt(layout, span.start);
  const caption = [line.left, line.above].find((cell) => cell && isCaption(cell));
  const captionLabel = caption && findLastLabel(layout, caption, wording.ADDRESS_RULES);
  if (span.start === line.start && captionLabel?.rule.role === 'party') return captionLabel;

  const label = findLabel(layout, span, { rules: wording.ADDRESS_RULES });
  // In a letterhead, the line above an address is a name: "Corredor Público de la Plaza de Hidalgo".
  const isPartOfName =
    label?.end < line.block[0].start &&
    isAboveTitle(line, title) &&
    label.start > getLineAt(layout, label.start).start &&
    !isCaption(getLineAt(layout, label.start));
  return isPartOfName ? undefined : label;
}

function endsWithParty(layout, span) {
  return findLastLabel(layout, span, wording.ANTECEDENT_RULES)?.rule.role === 'party';
}

function isAboveTitle(line, title) {
  return title?.prominence >= 1 && line.page === title.line.page && line.y < title.line.y;
}

/** Under "Asegurado: Ana Ruiz", a plain "Domicilio" is hers; under "Titular", it is the shop's. */
function followsContractParty({ left, above }) {
  return [left, above, above?.above].some(
    (line) => line && hasMatch(line.folded, wording.CONTRACT_PARTY_PATTERN),
  );
}

/** Reads the caption of a field whose value starts with a name: "Negocio: La Espiga, Roble 88". */
function findCaptionRole(layout, span) {
  const [{ start, left, above }] = getLineAt(layout, span.start).block;
  if (span.start - start > MAX_FIELD_PREFIX_LENGTH) return undefined;
  const isParty = (text = '') => hasMatch(text, wording.PARTY_CAPTION_PATTERN);
  const caption =
    INLINE_CAPTION_PATTERN.exec(layout.folded.slice(start, span.start))?.[0] ?? left?.folded;
  if (caption) {
    if (isParty(caption)) return 'party';
    return hasMatch(caption, wording.PLACE_CAPTION_PATTERN) ? 'subject' : undefined;
  }
  if (!above || isInSentence(layout, span)) return undefined;
  if (above.text.endsWith(':') && endsWithParty(layout, above)) return 'addressee';
  // The line above can be the party's name, with the caption beside it or over it.
  const captions = isCaption(above) ? [above] : [above, above.left, above.above];
  return captions.some((line) => isParty(line?.folded)) ? 'addressee' : undefined;
}

/** Looks above a field for a caption such as "Datos del propietario". */
function findSectionRole(layout, fieldLine) {
  let line = fieldLine;
  for (let rowCount = 0; rowCount < MAX_SECTION_ROW_COUNT; rowCount += 1) {
    if (!line.above || getVerticalGap(line.above, line) > MAX_SECTION_GAP_IN_HEIGHTS) break;
    line = line.above;
    const label =
      line.text.length < MAX_SECTION_CAPTION_LENGTH &&
      findLastLabel(layout, line, wording.SECTION_RULES);
    if (label) return label.rule.role;
  }
  return undefined;
}

function getUnlabelledRole(layout, span, title) {
  const line = getLineAt(layout, span.start);
  const followingText = layout.folded.slice(span.end, getBlockSpan(line).end + CONTACT_REACH);
  if (isInLetterhead(layout, span, title) || hasMatch(followingText, wording.CONTACT_PATTERN))
    return 'party';
  const sentence = getSentenceBefore(layout, span);
  const followsName = hasMatch(getFoldedText(layout, sentence), wording.PARTY_NAME_END_PATTERN);
  if (followsName && endsWithParty(layout, sentence)) return 'addressee';
  const standsAlone = span.start === line.start && !isInSentence(layout, span);
  const isLetter =
    hasMatch(layout.folded.slice(0, MAX_LETTER_LENGTH), wording.LETTER_PATTERN) ||
    followsDateAndName(layout, line);
  return standsAlone && isLetter ? 'addressee' : 'neutral';
}

function followsDateAndName(layout, { above: name, left }) {
  const isName = name && !name.right && !isCaption(name) && NAME_PATTERN.test(name.text);
  return isName && !left && DATELINE_PATTERN.test(getLineAt(layout, name.start - 1).folded);
}

/** The issuer prints its own address in the letterhead, or in small print at the foot. */
function isInLetterhead(layout, span, title) {
  const line = getLineAt(layout, span.start);
  if (isAboveTitle(line, title)) return true;
  const prefix = layout.text.slice(line.start, span.start);
  if (isInSentence(layout, span) || LOWER_CASE_WORD_END_PATTERN.test(prefix)) return false;
  const isFootnote =
    line.size < MAX_SMALL_PRINT_SIZE && layout.lines.slice(-LETTERHEAD_LINE_COUNT).includes(line);
  const isBelowTitle = title !== undefined && title.line.y < line.y;
  const isAtTop = !isBelowTitle && layout.lines.slice(0, LETTERHEAD_LINE_COUNT).includes(line);
  return isFootnote || isAtTop || isUnderIssuer(line);
}

function isUnderIssuer({ above }) {
  return above !== undefined && hasMatch(above.folded, wording.ISSUER_PATTERN);
}

function isInSentence(layout, span) {
  return PREPOSITION_END_PATTERN.test(getSentenceTextBefore(layout, span));
}
