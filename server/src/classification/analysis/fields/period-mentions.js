import {
  buildCalendarDate,
  getDaysInMonth,
  splitCalendarDate,
} from '@lindero/domain/calendar-dates';
import { getLineAt } from '../layout/build-layout.js';
import { findLabel } from '../layout/labels.js';
import { getFoldedText, getSentenceTextAfter } from '../layout/sentences.js';
import { MAX_YEAR } from '../parsers/dates.js';
import { NUMBER_WORDS_SOURCE, parseNumber } from '../parsers/number-words.js';
import { findPeriods } from '../parsers/periods.js';
import { findMatches, hasMatch } from '../parsers/phrases.js';
import { isOverlapping, overlapsAny, sortSpans } from '../parsers/spans.js';
import { isAdvice, isInCell, PERIOD_RULES, PERIOD_UNIT_PATTERN } from './period-labels.js';
import { getRowStatus, isColumnHeader } from './period-tables.js';
import { findUnitlessPeriods } from './unitless-periods.js';

const MAX_DAY_PREFIX_LENGTH = 16;
const MAX_MENTION_COUNT = 150;

const YEAR_PATTERN = new RegExp(
  String.raw`(?<![\d/$,#-]|\d\.|\bno\.? ?)20\d\d(?![\d/]|[.,]\d|-\w)|(?<=(?:ano|ejercicio|fiscal) (?:de )?)(?=dos mil)${NUMBER_WORDS_SOURCE}`,
  'g',
);
const CURRENT_YEAR_PATTERN = /^ del? (?:presente|este|(?:ano|ejercicio) (?:en curso|actual))/;
const RANGE_CONNECTOR_PATTERN = /^ ?(?:al?|hasta|y|[,-]) ?(?:el )?$/;
// The day of a date without a year: "15 de ", "quince días del mes de "
const DAY_PREFIX_PATTERN =
  /(?:^|[\s:])\d\d?(?: ?(?:d[a-z]|[a-z]e) ?|[ /-])$|d[a-z]{2}s ?[a-z]{2,3} ?mes ?(?:de ?)?$/;
// "1 a 6", "1, 2 y 3 de 2026"
const DIGIT_INDEX_CELL_PATTERN =
  /^(?:del? ?)?(?:0?[1-6][a-z°0]{0,2}\.?(?: ?(?:al?|y|[,-]) ?|$|(?=\/| ?de))){1,6}(?:(?:\/| ?del? ?)?20\d\d)?$/;
// "primero al sexto de 2026"
const WORD_INDEX_CELL_PATTERN =
  /^(?:primer|segund|tercer|cuart|quint|sext)o?(?: al? [a-z]+)?(?: del? 20\d\d)?$/;

/**
 * Returns the periods that a receipt names, by form: `ranges` of dates, `periods` of months and
 * `years`. Each has the `date` of its last day and the `role` of its label: `period`, `year`,
 * `concept` or undefined. Those of other payments, of laws and of advice are left out.
 */
export function findPeriodMentions(layout, { labelledDates, issueDate, definition }) {
  const isOutside = (spans) => (span) => !overlapsAny(span, spans);
  const undatedText = maskSpans(layout.folded, labelledDates);
  const followsDay = ({ start, isSingleMonth }) =>
    isSingleMonth &&
    DAY_PREFIX_PATTERN.test(undatedText.slice(Math.max(0, start - MAX_DAY_PREFIX_LENGTH), start));
  const named = [
    ...findPeriods(undatedText).filter((period) => !followsDay(period)),
    ...findIndexCells(layout),
  ].slice(0, MAX_MENTION_COUNT);
  const numbered = findUnitlessPeriods(layout, undatedText, { issueDate, definition })
    .slice(0, MAX_MENTION_COUNT)
    .filter(isOutside(named));
  const yearSpans = findMatches(undatedText, YEAR_PATTERN).slice(0, MAX_MENTION_COUNT);

  const years = addLabels(layout, yearSpans.filter(isOutside([...named, ...numbered])))
    .filter(({ label }) => label)
    .map((span) => ({ ...span, year: parseNumber(span.text), lastMonth: 12 }))
    .filter(({ year }) => year <= MAX_YEAR);
  const periods = addLabels(layout, [...named, ...numbered])
    .filter(
      (period) =>
        period.role === 'period' ||
        hasMatch(getLineAt(layout, period.start).folded, PERIOD_UNIT_PATTERN) ||
        (!period.isUnitless && (period.year || !period.isSingleMonth)),
    )
    .map((period) => ({
      ...period,
      year: period.year ?? findYearOf(layout, period, { years, issueDate }),
    }));
  return {
    ranges: findDateRanges(layout, labelledDates),
    periods: periods.filter(({ year }) => year).map(addLastDay),
    years: years.map(addLastDay),
    hasUndatedPeriod: periods.some(({ year }) => !year),
  };
}

function maskSpans(text, spans) {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill('~', start, end);
  return characters.join('');
}

function addLastDay(period) {
  const { year, lastMonth: month } = period;
  return {
    ...period,
    date: buildCalendarDate({ year, month, day: getDaysInMonth({ year, month }) }),
  };
}

function addLabels(layout, spans) {
  const peers = sortSpans(spans);
  const labelledSpans = [];
  for (const span of peers) {
    const previous = labelledSpans.at(-1);
    const isRangeEnd = previous && isRange(layout, previous, span);
    const label = isRangeEnd
      ? previous.label
      : findLabel(layout, span, { rules: PERIOD_RULES, peers });
    const range = isRangeEnd && { start: previous.start, isSingleMonth: false };
    labelledSpans.push({ ...span, ...range, label, role: label?.rule.role });
  }
  return labelledSpans
    .map((span) => ({ ...span, status: getRowStatus(layout, span, peers) }))
    .filter(
      (span) =>
        span.role !== 'other' &&
        span.status !== 'unpaid' &&
        !isColumnHeader(layout, span, peers) &&
        (span.label ? !isAdvice(layout, span) : isInCell(layout, span)),
    );
}

function isRange(layout, first, second) {
  const connector = layout.folded.slice(first.end, second.start);
  const isNextCell =
    connector === '\n' && getLineAt(layout, second.start).left === getLineAt(layout, first.end - 1);
  return (
    RANGE_CONNECTOR_PATTERN.test(connector) ||
    (isNextCell &&
      first.isSingleMonth &&
      second.isSingleMonth &&
      second.year !== null &&
      first.role !== 'other')
  );
}

/** Finds a cell such as "1 a 6" whose unit is in its label. */
function findIndexCells(layout) {
  const cells = layout.lines
    .filter(
      (line) =>
        DIGIT_INDEX_CELL_PATTERN.test(line.folded) || WORD_INDEX_CELL_PATTERN.test(line.folded),
    )
    .slice(0, MAX_MENTION_COUNT);
  return cells.flatMap((cell) => {
    const label = findLabel(layout, cell, {
      rules: [{ pattern: PERIOD_UNIT_PATTERN, reach: 14 }],
      peers: cells,
    });
    const [period] = label ? findPeriods(`${getFoldedText(layout, label)} ${cell.folded}`) : [];
    return period ? { ...period, start: cell.start, end: cell.end } : [];
  });
}

function findDateRanges(layout, labelledDates) {
  return labelledDates
    .filter(({ role }) => role === 'until')
    .map((date) => {
      const span = { start: (date.rangeStart ?? date).start, end: date.end };
      const label = findLabel(layout, span, { rules: PERIOD_RULES, peers: labelledDates });
      return {
        ...span,
        date: date.date,
        label,
        role: label?.rule.role,
        isRange: Boolean(date.rangeStart),
      };
    })
    .filter((range) => range.role !== 'other' && !isAdvice(layout, range))
    .filter((range) =>
      range.isRange
        ? range.label || isInCell(layout, range)
        : range.role === 'period' && getFoldedText(layout, range.label) !== 'vigencia',
    );
}

/** A period without a year takes the one in its row, or the only one that the receipt names. */
function findYearOf(layout, period, { years, issueDate }) {
  if (issueDate && CURRENT_YEAR_PATTERN.test(getSentenceTextAfter(layout, period)))
    return splitCalendarDate(issueDate.date).year;
  const line = getLineAt(layout, period.start);
  const rowYear = [line, line.left, line.right, line.left?.left]
    .map((cell) => cell && years.find((year) => isOverlapping(year, cell)))
    .find(Boolean);
  if (rowYear) return rowYear.year;
  return new Set(years.map(({ year }) => year)).size === 1 ? years[0].year : undefined;
}
