import { getLineAt } from '../layout/build-layout.js';
import { getFoldedText, quoteSpans } from '../layout/labels.js';
import { compilePhrases, findMatches, hasMatch, isOverlapping } from '../parsers/phrases.js';
import { findPeriodMentions, isInCell, PERIOD_UNIT_PATTERN } from './period-mentions.js';
import { findFieldValue } from './text-fields.js';

const ANNUAL_PATTERN = compilePhrases(
  /(?<!(impuesto|cuota|tasa|importe|monto)\s)anual|todo el (ano|ejercicio)|ano completo/,
  /(seis|6) bimestres|(doce|12) meses/,
);
const PARTIAL_YEAR_PATTERN = compilePhrases(
  PERIOD_UNIT_PATTERN,
  /pago (bimestral|semestral|trimestral|mensual)|parcialidad|pago \d (de|\/) [2-9]|mitad|\b([1-4][st]|[st][1-4])\b/,
);
const RANGE_END_PATTERN = /^\s?(?:al|hasta el) ?(?:\d|bim|trim|sem|mes\b)/;
const PERIOD_CAPTION_PATTERN = compilePhrases(
  /periodos?( (pagados?|cubiertos?|de pago|que (ampara|cubre|se paga)))?/,
);

/**
 * Returns `{ date, source, span, candidates }` for the last day of the period that a receipt pays,
 * with a `problem` when the receipt can be read in more than one way.
 */
export function findPaidPeriod(layout, { labelledDates, issueDate, definition }) {
  const { ranges, periods, years, hasUndatedPeriod } = findPeriodMentions(layout, {
    labelledDates,
    issueDate,
    definition,
  });
  const isLabelled = ({ role }) => role === 'period';
  // An annual tax names single months and ranges of days for its discounts and deadlines.
  const isPlausible = (period) =>
    !definition.isAnnualByDefault || !(period.isSingleMonth || (period.isRange && !period.label));
  const [labelledRange, labelledPeriod, otherPeriod, year] = [
    ranges.filter(isLabelled),
    periods.filter(isLabelled),
    [...ranges, ...periods].filter((period) => !isLabelled(period) && isPlausible(period)),
    years,
  ].map(findLatest);
  const candidates = [labelledRange, labelledPeriod, otherPeriod, year].filter(Boolean);
  const [best] = candidates;
  if (!best) return {};

  const isOutlasted = (rival) =>
    rival !== undefined && rival.date.slice(0, 7) > best.date.slice(0, 7);
  const isClear =
    best === year
      ? !hasUndatedPeriod &&
        !hasMatch(getFoldedText(layout, year.label), PERIOD_UNIT_PATTERN) &&
        !paysOnlyArrears(layout, years) &&
        isWholeYear(layout, definition)
      : !best.isAmbiguous &&
        best.status !== 'unclear' &&
        !startsUnreadRange(layout, best) &&
        (best === labelledRange || !isOutlasted(otherPeriod)) &&
        !years.some(
          (other) => isOutlasted(other) && isPaidYear(layout, other, { best, definition }),
        );
  const [result, ...others] = candidates.map((span) => ({
    date: span.date,
    span,
    source: quoteSpans(layout, span.label, span),
  }));
  return {
    ...result,
    candidates: others,
    problem:
      isClear &&
      !hasUnreadRow(layout, years, periods) &&
      !isMissingCurrentYear(layout, best, { issueDate, definition })
        ? undefined
        : 'No queda claro qué periodo se pagó. Indica hasta cuándo cubre',
  };
}

/** A range that starts and ends in one period outranks its own start. */
function findLatest(periods) {
  return periods.toSorted(
    (first, second) =>
      second.date.localeCompare(first.date) ||
      (isOverlapping(first, second) ? second.end - first.end : 0),
  )[0];
}

/** Whether `year` is itself paid, as opposed to being the year in which the `best` period falls. */
function isPaidYear(layout, year, { best, definition }) {
  const isLaterYear = year.date.slice(0, 4) > best.date.slice(0, 4);
  return (
    hasMatch(getFoldedText(layout, year.label), ANNUAL_PATTERN) ||
    (isLaterYear && Boolean(definition.isAnnualByDefault))
  );
}

/** In a table with a row for each bimester, OCR can lose a one-digit cell or the column's header. */
function hasUnreadRow(layout, years, periods) {
  const hasPeriod = (cell) => cell && periods.some((period) => isOverlapping(period, cell));
  return years.some((year) => {
    const { left, right, above, text } = getLineAt(layout, year.start);
    if (text !== year.text || [left, right, right?.right].some(hasPeriod)) return false;
    return (
      /^[1-6][°o0]?$/.test(right?.text) ||
      (above?.text === text && [above.left, above.right].some(hasPeriod))
    );
  });
}

/** In "del bim. 1/2025 al bim. 6/202S", `period` is only the start of a range whose end OCR damaged. */
function startsUnreadRange({ folded }, period) {
  return RANGE_END_PATTERN.test(folded.slice(period.end));
}

/** A tax receipt lists arrears before the current year, whose row OCR can lose. */
function isMissingCurrentYear({ lines }, period, { issueDate, definition }) {
  const isEarlierYear = period.date.slice(0, 4) < issueDate?.date.slice(0, 4);
  return isEarlierYear && definition.isAnnualByDefault && lines[0].page.source === 'ocr';
}

/** The letterhead names the current fiscal year even when every charge is for an earlier one. */
function paysOnlyArrears(layout, years) {
  const charges = years.filter(({ role }) => role === 'concept');
  return (
    charges.length > 0 &&
    findLatest(charges).date < findLatest(years).date &&
    !/corriente|actual/.test(layout.folded)
  );
}

function isWholeYear(layout, { isAnnualByDefault }) {
  const hasUnreadPeriod = findMatches(layout.folded, PERIOD_CAPTION_PATTERN).some((caption) => {
    const span = findFieldValue(layout, caption);
    const value = span ? getFoldedText(layout, span) : '';
    return (
      !hasMatch(value, ANNUAL_PATTERN) &&
      /[a-z\d]/.test(value.replace(/20\d\d|ejercicio|fiscal|ano/g, ''))
    );
  });
  if (hasUnreadPeriod) return false;
  const isStated = (pattern) =>
    findMatches(layout.folded, pattern).some((span) => isInCell(layout, span));
  return (
    isStated(ANNUAL_PATTERN) || (Boolean(isAnnualByDefault) && !isStated(PARTIAL_YEAR_PATTERN))
  );
}
