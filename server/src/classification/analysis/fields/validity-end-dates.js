import { splitCalendarDate } from '@lindero/domain/calendar-dates';
import { quoteSpans } from '../layout/quotes.js';
import { getFoldedText, getSentenceTextBefore } from '../layout/sentences.js';
import { findCurrentYearDates } from '../parsers/dates.js';
import { buildPhrase, compilePhrases, hasMatch } from '../parsers/phrases.js';
import { labelDates } from './date-labels.js';
import { VALIDITY_PHRASE } from './date-rules.js';
import { isAboutItself } from './other-subjects.js';

const TERM_PATTERN = compilePhrases(
  VALIDITY_PHRASE,
  /periodo|plazo|termino|cobertura|se (otorga|concede|autoriza|expide|renueva)/,
  /arrendamiento|autorizad[oa]|protegid[oa]|forzos|inici[ao]|\bcorre|util(izarse|izable)?\b|usarse|\bsirve|operar/,
  /\bcubre|cubrimos|protegemos|aseguramos|\b(el|la) presente/,
  // Nothing but the words and hours of a range
  /^( (del?|desde|hasta|al?|el|dia|las|fecha|\d\d(:\d\d)?|h[a-z]{0,4})\b){0,12} $/,
);
const JANUARY_START_PATTERN = /ene|^0?1\W0?1\W/;

/** Returns a claim (see `findPrintedValidity`) for each printed end date, latest first. */
export function findEndDates(layout, { labelledDates, issueDate, definition }) {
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
    JANUARY_START_PATTERN.test(getFoldedText(layout, rangeStart))
  );
}

/** "Hasta" ends the validity in a cell, or in a sentence that is about the validity. */
function isEndOfTerm(layout, date, { selfNames }) {
  if (date.role !== 'until') return false;
  const prefix = getSentenceTextBefore(layout, date.rangeStart ?? date);
  const ownVerbPattern = buildPhrase`\b(el|la|este|esta) ${selfNames}(\s[a-z]+){1,3}\shasta`;
  return (
    date.rangeStart?.label?.rule.role === 'validity' ||
    hasMatch(prefix, TERM_PATTERN) ||
    hasMatch(prefix, ownVerbPattern)
  );
}
