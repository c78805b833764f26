import { addMonths, countDaysBetween, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { findLabel, getFoldedText, getSentenceBefore, quoteSpans } from '../layout/labels.js';
import { findCurrentYearDates } from '../parsers/dates.js';
import {
  compilePhrases,
  findMatches,
  hasMatch,
  isOverlapping,
  listWords,
  buildPhrase,
} from '../parsers/phrases.js';
import { labelDates } from './date-labels.js';
import { VALIDITY_PHRASE } from './date-rules.js';
import { findIndefiniteValidity } from './indefinite-validity.js';
import { isAboutItself, isAboutOtherSubject } from './other-subjects.js';
import { findValidityDurations } from './validity-durations.js';

// An office counts "one year" to the anniversary, the day before or the day after.
const MAX_ROUNDING_DAYS = 2;
const MAX_START_DELAY_DAYS = 120;
// A shorter unlabelled duration is usually the time allowed for some step.
const MIN_TERM_MONTHS = 6;
const DAYS_PER_YEAR = 365;
const UNCONFIRMED_REASON = 'Confirma la fecha de vencimiento';
const CONFLICT_REASON = 'Tiene más de una fecha de vencimiento. Elige la correcta';

const TERM_PATTERN = compilePhrases(
  VALIDITY_PHRASE,
  /periodo|plazo|termino|cobertura|se (otorga|concede|autoriza|expide|renueva)/,
  /arrendamiento|autorizad[oa]|protegid[oa]|forzos|inici[ao]|\bcorre|util(izarse|izable)?\b|usarse|\bsirve|operar/,
  /\bcubre|\b(el|la) presente/,
  /^( (del?|desde|hasta|al?|el|dia|las|fecha|\d\d(:\d\d)?|h[a-z]{0,4})\b){0,12} $/,
);
const YEAR_PATTERN = compilePhrases(
  /(?<![\d/-]|\d\s?al?\s?)(?<year>20\d\d)(?![\d/]|\s?(-|al?)\s?\d)/,
  /(presente|actual) (ejercicio|ano)/,
  /(ejercicio|ano)( fiscal| calendario)? (en curso|actual|en que se (expid|emit)|de su (expedicion|emision))/,
);
const YEAR_RULES = [{ pattern: compilePhrases(VALIDITY_PHRASE, /vencimiento|vence/), reach: 60 }];
const YEAR_FILLER =
  listWords(`unicamente, solo, exclusivamente, durante, para, por, todo, hasta, al,
  el, la, esta, presente, licencia, operacion, funcionamiento, giro, de, del, en, sera, es,
  corresponde, cierre, termino, fin, ejercicio, fiscal, ano, anual, calendario`);
const YEAR_PREFIX_PATTERN = buildPhrase`^( ${YEAR_FILLER}){0,12} $`;

/**
 * Returns the validity that the document prints for itself: `{ date, source, span }`,
 * `{ hasNoExpiry, source }`, `{ problem }` with a reason for review, or an empty object.
 */
export function findPrintedValidity(layout, context) {
  const durations = findValidityDurations(layout, context);
  const claims = [
    ...findEndDates(layout, context),
    ...durations.filter(({ isLabelled }) => isLabelled),
    ...findValidityYears(layout, context),
  ];
  const indefinite = findIndefiniteValidity(layout, context.definition);
  if (claims.length === 0)
    return indefinite
      ? { hasNoExpiry: true, source: indefinite.source }
      : suggestEndDate(layout, durations, context);

  const ownClaims = claims.filter(({ isOwn }) => isOwn);
  const [best] = [...ownClaims, ...claims];
  const candidates = claims.filter(({ date }) => date);
  if (best.problem) return { ...best, candidates };
  if (!best.isOwn) {
    const isConfirmed =
      !indefinite &&
      claims.every(({ date }) => date === best.date) &&
      isCountedFromIssue(best, context.issueDate);
    return { ...best, candidates, problem: isConfirmed ? undefined : UNCONFIRMED_REASON };
  }
  // An end date near the computed one is the same term, counted from another day.
  const rivals = claims.filter(
    (claim) =>
      claim.isOwn ||
      (claim.isEndDate &&
        Math.abs(countDaysBetween(best.date, claim.date)) <= MAX_START_DELAY_DAYS),
  );
  const hasConflict =
    indefinite?.isLabelled ||
    hasNearbyPrintedDate(best, context.labelledDates) ||
    rivals.some((rival) => isConflictingClaim(rival, best));
  return { ...best, candidates, problem: hasConflict ? CONFLICT_REASON : undefined };
}

/**
 * Whether the term of `claim` starts on the date of issue, or lasts whole years from it. That of a
 * cited paper does so only by chance, so this confirms a claim in any wording.
 */
function isCountedFromIssue({ date, span, isEndDate, startsAtIssue }, issueDate) {
  if (!issueDate || date < addMonths(issueDate.date, MIN_TERM_MONTHS)) return false;
  if (!isEndDate) return Boolean(startsAtIssue);
  const yearCount = Math.round(countDaysBetween(issueDate.date, date) / DAYS_PER_YEAR);
  const anniversary = addMonths(issueDate.date, 12 * yearCount);
  return (
    span.rangeStart?.date === issueDate.date || [0, 1].includes(countDaysBetween(date, anniversary))
  );
}

/** A date printed within days of a computed end is the exact end, whose label OCR damaged. */
function hasNearbyPrintedDate(best, labelledDates) {
  const isNearby = ({ date }) =>
    date !== best.date && Math.abs(countDaysBetween(date, best.date)) <= MAX_ROUNDING_DAYS;
  return !best.isEndDate && labelledDates.some(isNearby);
}

function isConflictingClaim(rival, best) {
  // An instalment or a step in the rent covers a part of the term.
  const isPartOfTerm =
    best.isWholeTerm &&
    !rival.isWholeTerm &&
    rival.span?.rangeStart?.date >= best.span.rangeStart.date;
  if (rival.isEndDate) return rival.date !== best.date && !isPartOfTerm;
  if (!rival.date) return !best.hasStart;
  // A printed range outranks a duration, which often starts later than the date of issue.
  const toleranceDays = best.hasStart ? MAX_START_DELAY_DAYS : MAX_ROUNDING_DAYS;
  return Math.abs(countDaysBetween(best.date, rival.date)) > toleranceDays;
}

/** The only plausible date or duration that is not a deadline or another paper's is offered. */
function suggestEndDate(layout, durations, { labelledDates, issueDate, definition }) {
  if (!issueDate) return {};
  const dates = labelledDates
    .filter(({ role }) => ['until', 'standalone', 'unlabelled', 'dateline'].includes(role))
    .map((span) => ({
      date: span.date,
      span,
      source: quoteSpans(layout, span),
      isEndDate: span.role === 'until',
    }));
  const isBetween =
    (minMonthCount) =>
    ({ date }) =>
      date >= addMonths(issueDate.date, minMonthCount) &&
      date <= addMonths(issueDate.date, 12 * definition.maxValidityYears);
  const [suggestion, ...others] = [
    ...dates.filter(isBetween(1)),
    ...durations.filter(isBetween(MIN_TERM_MONTHS)),
  ];
  if (!suggestion || others.some(({ date }) => date !== suggestion.date)) return {};
  return isCountedFromIssue(suggestion, issueDate)
    ? suggestion
    : { ...suggestion, problem: UNCONFIRMED_REASON };
}

function findEndDates(layout, { labelledDates, issueDate, definition }) {
  const currentYearDates = issueDate
    ? findCurrentYearDates(layout.folded, splitCalendarDate(issueDate.date).year)
    : [];
  return [...labelledDates, ...labelDates(layout, currentYearDates, definition)]
    .filter(
      (date) =>
        ['expiry', 'validity'].includes(date.role) ||
        isEndOfTerm(layout, date, definition) ||
        isCurrentYearRange(layout, date, issueDate),
    )
    .map((date) => ({
      date: date.date,
      span: date,
      source: quoteSpans(layout, date.rangeStart ?? date.label, date),
      isEndDate: true,
      isWholeTerm: date.rangeStart?.label?.rule.role === 'validity',
      hasStart: Boolean(date.rangeStart) || labelledDates.some(({ role }) => role === 'start'),
      isOwn:
        !sharesHeaderWithCitedDate(date, labelledDates) &&
        isAboutItself(layout, date.rangeStart ?? date, {
          label: date.rangeStart?.label ?? date.label,
          definition,
        }),
    }))
    .sort((first, second) => second.date.localeCompare(first.date));
}

/** A column that holds the expiry of one cited paper lists those of others too. */
function sharesHeaderWithCitedDate({ label }, labelledDates) {
  return (
    label !== undefined &&
    labelledDates.some((other) => other.role === 'other' && other.label?.start === label.start)
  );
}

/** "Del 1 de enero al 31 de diciembre" of the year of issue needs no label. */
function isCurrentYearRange(layout, { role, date, rangeStart }, issueDate) {
  const isYearEnd = role === 'until' && date === `${issueDate?.date.slice(0, 4)}-12-31`;
  return (
    isYearEnd &&
    rangeStart !== undefined &&
    /ene|^0?1\W0?1\W/.test(getFoldedText(layout, rangeStart))
  );
}

/** "Hasta" ends the validity in a cell, or in a sentence that is about the validity. */
function isEndOfTerm(layout, date, { selfNames }) {
  if (date.role !== 'until') return false;
  const prefix = getFoldedText(layout, getSentenceBefore(layout, date.rangeStart ?? date));
  return (
    date.rangeStart?.label?.rule.role === 'validity' ||
    hasMatch(
      prefix,
      compilePhrases(
        TERM_PATTERN,
        buildPhrase`\b(el|la|este|esta) ${selfNames}(\s[a-z]+){1,3}\shasta`,
      ),
    )
  );
}

/** Finds "vigente durante el ejercicio fiscal 2026". */
function findValidityYears(layout, { labelledDates, issueDate, definition }) {
  return findMatches(layout.folded, YEAR_PATTERN).flatMap((span) => {
    const year = span.groups.year ?? (issueDate && splitCalendarDate(issueDate.date).year);
    if (!year || labelledDates.some((date) => isOverlapping(date, span))) return [];
    const label = findLabel(layout, span, { rules: YEAR_RULES, peers: labelledDates });
    if (!label || isAboutOtherSubject(layout, span, { label, definition })) return [];
    const sentence = getSentenceBefore(layout, span);
    const start = isOverlapping(label, sentence) ? label.end : sentence.start;
    if (!hasMatch(layout.folded.slice(start, span.start), YEAR_PREFIX_PATTERN)) return [];
    return {
      date: `${year}-12-31`,
      span,
      source: quoteSpans(layout, label, span),
      isOwn: isAboutItself(layout, span, { label, definition }),
    };
  });
}
