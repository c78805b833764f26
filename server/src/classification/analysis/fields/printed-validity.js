import { addMonths, countDaysBetween } from '@lindero/domain/calendar-dates';
import { quoteSpans } from '../layout/quotes.js';
import { findIndefiniteValidity } from './indefinite-validity.js';
import { findValidityDurations } from './validity-durations.js';
import { findEndDates } from './validity-end-dates.js';
import { findValidityYears } from './validity-years.js';

// An office counts "one year" to the anniversary, the day before or the day after.
const MAX_ROUNDING_DAYS = 2;
const MAX_START_DELAY_DAYS = 120;
// A shorter unlabelled duration is usually the time allowed for some step.
const MIN_TERM_MONTHS = 6;
const DAYS_PER_YEAR = 365;
const UNCONFIRMED_REASON = 'Confirma la fecha de vencimiento';
const CONFLICT_REASON = 'Tiene más de una fecha de vencimiento. Elige la correcta';

/**
 * Returns the validity that the document prints for itself: `{ date, source, span }`,
 * `{ hasNoExpiry, source }`, `{ problem }` with a reason for review, or an empty object.
 *
 * It is chosen among claims. A claim is `{ date, source, span }` or `{ problem }`, with `isOwn` when
 * its sentence is about the document. A printed date has `isEndDate`, `hasStart` when the first day
 * is printed too, and `isWholeTerm` when it ends a range that is labelled as the validity.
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
