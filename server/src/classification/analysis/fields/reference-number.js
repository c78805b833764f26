import { getLineAt } from '../layout/build-layout.js';
import { MIN_TITLE_SIZE } from '../layout/headings.js';
import { findLabel } from '../layout/labels.js';
import { quoteSpans } from '../layout/quotes.js';
import { getPrecedingText } from '../layout/sentences.js';
import { findDates } from '../parsers/dates.js';
import { NUMBER_WORDS, parseNumber } from '../parsers/number-words.js';
import { buildPhrase, compilePhrases, findMatches } from '../parsers/phrases.js';
import { isOverlapping, removeOverlaps } from '../parsers/spans.js';
import { isAboutOtherSubject } from './other-subjects.js';

const SEARCH_LENGTH = 6000;
const HEADER_ROW_COUNT = 5;
const PREFIX_REACH = 30;
const MAX_LABEL_DISTANCE = 4;
const GENERIC_LABELS = [
  /folio( unico| de (control|tramite|registro))?/,
  /oficio|resolucion|identificador/,
  /^(no?|num|numero|n°|registro)/,
  /expediente|\bexp\b|registro|control|referencia|\bref\b|tramite/,
];
const NUMBER_SIGN = /( (numero|num|nro|no|n°|n|folio|es))?/;
const SERIES = String.raw`(?<![A-Za-z])(?!NO|DE|EL|AL|NUM|REF|EXP|POR)[A-Z]{1,3} (?=\d{4})`;
const LETTER_GROUP = String.raw`[A-Z][A-Za-z]{0,9}[-/.](?<!N[Oo]\.|N[Uu][Mm]\.|Of\.)|(?!FOLIO|NO\d)[A-Z]{1,7}(?=\d)`;
const DIGIT_GROUPS = String.raw`\d[A-Z\d]*(?:(?:[-/]|\.(?=\d)|,(?=\d{3}))[A-Z\d]+)*`;
const IDENTIFIER_PATTERN = new RegExp(
  String.raw`(?<![\d$/,-]|\$ |[A-Z](?=[A-Z]))(?:${SERIES})?(?:${LETTER_GROUP}){0,5}${DIGIT_GROUPS}(?![a-z%]| ?m[23])`,
  'g',
);
// Spaces and lower case belong to a number only when it fills its cell: "H3 0048 2217".
const SPACED_IDENTIFIER_PATTERN =
  /(?<=^|: )[A-Z\d]{1,4}(?: \d{2,8}){1,4}$|^[a-z]{1,5}-\d[\w-]{2,30}$/gm;
// A year, an amount, a page number, a count or the serial number of a digital signature.
const NOT_IDENTIFIER_PATTERN = /^20\d\d(?:-20\d\d)?$|\.\d\d$|^\d\/\d\d?$|^.{1,2}$|^\d{20}|.{61}/;
const POSTAL_CODE_PREFIX_PATTERN = /c\.? ?p\.? ?$/;
const ADDRESS_CAPTION_PATTERN = /^(?:calle|domicilio)/;
// An invoice prints "Serie: A" just before its "Folio". "Serie y folio" is one caption.
const SERIES_FIELD_PATTERN = /\bserie:?\s(?!y\s)(?<series>[a-z]{1,4})\sfolio:?\s$/i;
// "DU/114/2026"
const OFFICE_CODE_PATTERN = /^[A-Z]{2,}[-/].*[-/]/;

/** Returns `{ value, source }` for the document's own number, or undefined. */
export function findReferenceNumber(layout, { definition, title }) {
  const identifiers = findIdentifiers(layout);
  const rules = buildRules(definition);
  const [labelled] = identifiers
    .map((span) => ({ span, label: findLabel(layout, span, { rules, peers: identifiers }) }))
    .filter(({ span, label }) => label && isAdjacent(layout, label, span))
    .filter(({ span, label }) => !isAboutOtherSubject(layout, span, { label, definition }))
    .sort((first, second) => first.label.rule.rank - second.label.rule.rank);
  const spelledOut = findSpelledOutNumber(layout, definition.referenceLabels[0]);
  if (spelledOut && (!labelled || spelledOut.end < labelled.label.start)) return spelledOut;

  const span =
    labelled?.span ??
    identifiers.find((identifier) => isUnlabelledNumber(layout, identifier, title));
  if (!span) return undefined;
  return {
    value: getSeries(layout, span) + span.text,
    source: quoteSpans(layout, labelled?.label, span),
  };
}

function findIdentifiers(layout) {
  const dates = findDates(layout.folded.slice(0, SEARCH_LENGTH));
  const searchedText = layout.text.slice(0, SEARCH_LENGTH);
  return removeOverlaps(
    [SPACED_IDENTIFIER_PATTERN, IDENTIFIER_PATTERN].flatMap((pattern) =>
      findMatches(searchedText, pattern),
    ),
  )
    .filter(({ text }) => !NOT_IDENTIFIER_PATTERN.test(text))
    .filter(
      (span) => !POSTAL_CODE_PREFIX_PATTERN.test(getPrecedingText(layout, span, PREFIX_REACH)),
    )
    .filter((span) => !dates.some((date) => date.start <= span.start && isOverlapping(date, span)));
}

function buildRules({ referenceLabels: [ownLabel, ...otherLabels], titles, validity }) {
  // The title of a receipt names what is paid, and a number after it is a period.
  const ownLabels = validity === 'paidPeriod' ? ownLabel : compilePhrases(ownLabel, ...titles);
  return [ownLabels, ...otherLabels, ...GENERIC_LABELS].map((label, rank) => ({
    pattern: buildPhrase`${label}${NUMBER_SIGN} $`,
    reach: 0,
    rank,
  }));
}

function getSeries(layout, span) {
  const before = layout.text.slice(Math.max(0, span.start - PREFIX_REACH), span.start);
  const match = SERIES_FIELD_PATTERN.exec(before);
  return match ? `${match.groups.series} ` : '';
}

function isAdjacent(layout, label, span) {
  const line = getLineAt(layout, span.start);
  if (ADDRESS_CAPTION_PATTERN.test(getLineAt(layout, label.start).left?.folded ?? '')) return false;
  return (
    span.start === line.start ||
    (label.end <= span.start && span.start - label.end <= MAX_LABEL_DISTANCE)
  );
}

/** Finds "escritura número doce mil cuarenta". */
function findSpelledOutNumber(layout, label) {
  const pattern = buildPhrase`(${label}|\n) (numero |(?=[a-z\s]{0,30}\bmil\b))(?<words>${NUMBER_WORDS})`;
  const [span] = findMatches(layout.folded.slice(0, SEARCH_LENGTH), pattern);
  return (
    span && {
      end: span.end,
      value: String(parseNumber(span.groups.words)),
      source: quoteSpans(layout, span),
    }
  );
}

/** A code alone on its line, or a number that ends a title near the top of the first page. */
function isUnlabelledNumber(layout, span, title) {
  const line = getLineAt(layout, span.start);
  const { page, y, height } = title?.line ?? layout.lines[0];
  if (span.end !== line.end || line.page !== page) return false;
  const isInHeader = line.y < y + HEADER_ROW_COUNT * height;
  if (span.start === line.start)
    return isInHeader ? /[-/]/.test(span.text) : OFFICE_CODE_PATTERN.test(span.text);
  return (
    isInHeader &&
    line.block.at(-1) === line &&
    (line === title?.line || line.size >= MIN_TITLE_SIZE)
  );
}
