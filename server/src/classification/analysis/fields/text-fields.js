import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { isCaption } from '../layout/captions.js';
import { getRight, getVerticalGap } from '../layout/geometry.js';
import { quoteSpans } from '../layout/quotes.js';
import { getSentenceAfter } from '../layout/sentences.js';
import { compilePhrases, findMatches } from '../parsers/phrases.js';

const MAX_VALUE_LENGTH = 300;
const MAX_NAME_REACH = 160;
const MAX_NUMERIC_VALUE_LENGTH = 40;
const MAX_VALUE_GAP_IN_HEIGHTS = 1.2;

const NAME_WORD = String.raw`(?!(?:QUE|EL|LA|Y|EN|SE|POR|CON|DEL?|COMO|QUIEN|PARTE|UNA|OTRA|CELEBRAN|COMPARECEN|REPRESENTAD[AO])\b)\p{Lu}[\p{L}.]{1,25}`;
const NAME = String.raw`(?<!\p{L})(?<value>${NAME_WORD}(?: (?:(?:del?|DEL?|la|y) ){0,2}${NAME_WORD}){1,6}(?:,? S\.(?: ?[A-Za-z]\.| de| DE){1,7})?)`;
const NAME_PATTERN = new RegExp(`^[ ,]*(?:(?:el|la) )?${NAME}`, 'du');
const NAME_BEFORE_ROLE_PATTERN = new RegExp(
  String.raw`${NAME}(?:\n|[ ,(]{1,3}(?:(?:como|COMO|en adelante|EN ADELANTE|en lo sucesivo|EN LO SUCESIVO|en su car.cter de|EN SU CAR.CTER DE|a quien|A QUIEN)[^,;]{0,50})?)$`,
  'u',
);
const MEASURE_PATTERN =
  /^[ :=]*(?:(?:total )?de |es de )?(?<value>\d[\d,.]* ?(?:m[23²³]?|mts?|metros(?: c[uú]\w+)?|ha|personas))(?!\p{L})/diu;
const DESCRIPTION_PATTERN = /^ de (?<value>[^,.;\n]{3,80}?)(?= en | que |[,.;\n]|$)/d;
const CODE_PATTERN =
  /^[ :=.]*(?:n[uú]mero |no\.? ?|de )?(?<value>(?:[A-Z][A-Z/-]{0,7})?\d(?:[\w/.-]*\w)?)/diu;

/** How a value looks in running text, where no colon or cell delimits it. */
const INLINE_FORMS = [
  { pattern: DESCRIPTION_PATTERN, keys: ['businessActivity', 'openingHours'] },
  { pattern: NAME_PATTERN, keys: ['owner', 'holder', 'seller', 'buyer', 'landlord', 'tenant'] },
  { pattern: NAME_PATTERN, keys: ['notary', 'creditor', 'appraiser', 'engineer'] },
  {
    pattern: MEASURE_PATTERN,
    keys: ['landArea', 'builtArea', 'frontage', 'consumption', 'capacity'],
  },
  {
    pattern: CODE_PATTERN,
    keys: ['registryFolio', 'accountNumber', 'credential', 'officialNumber'],
  },
  { pattern: CODE_PATTERN, keys: ['occupancyCoefficient', 'floorAreaCoefficient'] },
];
const VALUE_AFTER_COLON_PATTERN = /^ ?:.*[\p{L}\d]/u;
const NEXT_LABEL_PATTERN = /(?<=..) \p{Lu}[\p{L}.]{1,20}:/u;
const ITEM_NUMBER_PATTERN = /^\d{1,2}[.)] ?$/;
const NUMERIC_VALUE_PATTERN = /^[^$]{0,12}\d/;

/** Returns `{ value, source }` for the text after, beside or under `label`, or undefined. */
export function findLabelledText(layout, key, label) {
  const inlinePattern = INLINE_FORMS.find(({ keys }) => keys.includes(key))?.pattern;
  const pattern = compilePhrases(label);
  for (const line of layout.lines) {
    for (const match of findMatches(line.folded, pattern)) {
      const labelSpan = { start: line.start + match.start, end: line.start + match.end };
      const span =
        findFieldValue(layout, labelSpan) ?? findInlineValue(layout, labelSpan, inlinePattern);
      const value = span && getValueText(layout, span);
      const isCharge = key === 'consumption' && /\.\d\d$/.test(value);
      if (value && !isCharge && hasExpectedForm(value, inlinePattern))
        return { value, source: quoteSpans(layout, labelSpan) };
    }
  }
  return undefined;
}

/** Finds the name before a `role`: "Ana Ruiz, como vendedora", or a signature over its caption. */
export function findPartyName(layout, role) {
  for (const span of findMatches(layout.folded, compilePhrases(role))) {
    const before = layout.text.slice(Math.max(0, span.start - MAX_NAME_REACH), span.start);
    const value = NAME_BEFORE_ROLE_PATTERN.exec(before)?.groups.value;
    // The name may be the town that ends the party's address.
    if (value && !/domicili/i.test(before)) return { value, source: quoteSpans(layout, span) };
  }
  return undefined;
}

/** Returns `{ value, source }` for the first occurrence of `phrase`, or undefined. */
export function findPhraseText(layout, phrase) {
  const [span] = findMatches(layout.folded, compilePhrases(phrase));
  return span && { value: getValueText(layout, span), source: quoteSpans(layout, span) };
}

export function getValueText(layout, { start, end }) {
  return layout.text
    .slice(start, Math.min(end, start + MAX_VALUE_LENGTH))
    .replaceAll('\n', ', ')
    .replace(/^[ :.,-]+|[ ,;:-]{1,5}$/g, '');
}

/** Returns the span of the value of a form field, whose label ends in a colon or fills a cell. */
export function findFieldValue(layout, labelSpan) {
  const line = getLineAt(layout, labelSpan.start);
  const rest = layout.text.slice(labelSpan.end, line.end);
  if (VALUE_AFTER_COLON_PATTERN.test(rest)) {
    const { start, end } = getSentenceAfter(layout, labelSpan);
    const [value] = layout.text.slice(start, end).split(NEXT_LABEL_PATTERN);
    return { start, end: start + value.length };
  }
  const prefix = layout.text.slice(line.start, labelSpan.start);
  const fillsCell = (prefix === '' || ITEM_NUMBER_PATTERN.test(prefix)) && /^[ :.]*$/.test(rest);
  if (!fillsCell) return undefined;
  const cell = findValueCell(line);
  return cell && { start: cell.start, end: getBlockSpan(cell).end };
}

/** In a row of column headers the value is under the label; in a list of fields it is beside it. */
function findValueCell(label) {
  const isValue = (cell) => cell !== undefined && !isCaption(cell) && !cell.text.endsWith(':');
  const right = isValue(label.right) ? label.right : undefined;
  const isBelowClose =
    isValue(label.below) && getVerticalGap(label, label.below) < MAX_VALUE_GAP_IN_HEIGHTS;
  const below = isBelowClose ? label.below : undefined;
  if (!right || !below || label.text.endsWith(':') || getRight(below) > right.x)
    return right ?? below;
  return getStyleDifference(label, below) > getStyleDifference(label, right) ? below : right;
}

/** Scores how much `cell` differs from a label: in size, in case, by its digits and its length. */
function getStyleDifference(label, cell) {
  const isUpperCase = ({ text }) => !/\p{Ll}{2}/u.test(text);
  return (
    Math.abs(Math.log(cell.height / label.height)) +
    (isUpperCase(cell) === isUpperCase(label) ? 0 : 0.5) +
    (/\d|,/.test(cell.text.slice(2)) || /^\d+$/.test(cell.text) ? 1 : 0) +
    cell.text.length / 200
  );
}

function findInlineValue(layout, labelSpan, pattern) {
  const match = pattern?.exec(layout.text.slice(labelSpan.end, labelSpan.end + MAX_VALUE_LENGTH));
  if (!match) return undefined;
  const [start, end] = match.indices.groups.value;
  return { start: labelSpan.end + start, end: labelSpan.end + end };
}

function hasExpectedForm(value, inlinePattern) {
  if (!inlinePattern || inlinePattern === DESCRIPTION_PATTERN) return /\p{L}/u.test(value);
  if (inlinePattern === NAME_PATTERN) return NAME_PATTERN.test(value);
  return NUMERIC_VALUE_PATTERN.test(value) && value.length <= MAX_NUMERIC_VALUE_LENGTH;
}
