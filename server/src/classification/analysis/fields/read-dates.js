import { addDays, addMonths } from '@lindero/domain/calendar-dates';
import { getLineAt, isSentenceFragment } from '../layout/build-layout.js';
import { quoteSpans } from '../layout/quotes.js';
import { getFollowingText } from '../layout/sentences.js';
import { findDates } from '../parsers/dates.js';
import { NUMBER_WORDS } from '../parsers/number-words.js';
import { buildPhrase, compilePhrases, hasMatch } from '../parsers/phrases.js';
import { labelDates } from './date-labels.js';
import { findIssueDate } from './issue-date.js';
import { findPaidPeriod } from './paid-period.js';
import { findPrintedValidity } from './printed-validity.js';

const MAX_CANDIDATE_COUNT = 5;
const MIN_DATE_LINE_CONFIDENCE = 0.7;
const MAX_PREPAID_MONTHS = 15;
const MAX_ARREARS_DAYS = 730;
const MAX_EXPIRED_MONTHS = 180;
const MIN_VALIDITY_DAYS = 15;
// A term can start some time after the date of issue.
const MAX_START_DELAY_MONTHS = 3;
const RANGE_END_REACH = 30;
// In "del bim. 1/2025 al bim. 6/202S", the last readable value is only the start of the range.
const RANGE_END_PATTERN = compilePhrases(
  buildPhrase`^\s?(al|hasta el)\s?(bim|trim|sem|(mes|dia|primero|ultimo|${NUMBER_WORDS})\b)`,
  /^\s?(al|hasta el)(?![a-z]{4}|[-/])\s?.{0,15}\d/,
  /^\s(a|ol?)\s\d/,
);

const VALIDITY_READERS = {
  none: () => ({}),
  paidPeriod: findPaidPeriod,
  printed: findPrintedValidity,
};

/**
 * Returns the document's `issue`, `start` and `validity` (each with a `date` and a `source` when
 * found), other `candidates`, and a `problem` when the dates need a person's review.
 */
export function readDates(layout, definition, today) {
  const labelledDates = labelDates(layout, findDates(layout.folded), definition);
  const issue = findIssueDate(layout, labelledDates, definition);
  const validity = VALIDITY_READERS[definition.validity](layout, {
    labelledDates,
    issueDate: issue,
    definition,
  });
  const printedDates = labelledDates.map((date) => ({
    ...date,
    source: quoteSpans(layout, date.label, date),
  }));
  return {
    issue,
    validity,
    start: printedDates.find(({ role }) => role === 'start'),
    candidates: listCandidates([validity, ...(validity.candidates ?? []), issue, ...printedDates]),
    problem:
      validity.problem ?? findImplausibleDates(layout, { issue, validity, definition, today }),
  };
}

function listCandidates(dates) {
  const sourcesByDate = new Map();
  for (const candidate of dates) {
    if (candidate?.date && !sourcesByDate.has(candidate.date))
      sourcesByDate.set(candidate.date, candidate.source);
  }
  return [...sourcesByDate]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(([date, source]) => ({ date, source }));
}

/** A misread digit or label usually yields dates that no office would print together. */
function findImplausibleDates(layout, { issue, validity, definition, today }) {
  if (issue?.date > addDays(today, 1)) return 'La fecha de expedición es futura. Revísala';
  if (!validity.date) return undefined;
  if (isDamaged(layout, validity.span)) return 'La fecha no se lee con claridad. Revísala';

  // One misread letter shortens "dos mil veintiséis" to the year 2000.
  if (validity.date < addMonths(today, -MAX_EXPIRED_MONTHS))
    return 'La fecha de vencimiento es muy antigua. Revísala';

  const isReceipt = definition.validity === 'paidPeriod';
  const maxMonthCount = isReceipt
    ? MAX_PREPAID_MONTHS
    : 12 * definition.maxValidityYears + MAX_START_DELAY_MONTHS;
  const isTooLate = validity.date > addMonths(issue?.date ?? today, maxMonthCount);
  const isTooEarly =
    issue && validity.date < addDays(issue.date, isReceipt ? -MAX_ARREARS_DAYS : MIN_VALIDITY_DAYS);
  return isTooLate || isTooEarly
    ? 'El vencimiento no concuerda con la expedición. Revisa las fechas'
    : undefined;
}

function isDamaged(layout, span) {
  const { confidence, text } = getLineAt(layout, span.end - 1);
  // The ordinal sign of "6°" alone lowers the confidence of its cell.
  const isIllegible = confidence < MIN_DATE_LINE_CONFIDENCE && text.length > 2;
  return (
    isIllegible ||
    hasMatch(getFollowingText(layout, span, RANGE_END_REACH), RANGE_END_PATTERN) ||
    isSentenceFragment(layout, span)
  );
}
