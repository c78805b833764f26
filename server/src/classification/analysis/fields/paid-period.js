import { quoteSpans } from '../layout/quotes.js';
import { getFoldedText, getSentenceTextBefore } from '../layout/sentences.js';
import { compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { isOverlapping } from '../parsers/spans.js';
import { isInCell, PERIOD_UNIT_PATTERN } from './period-labels.js';
import { findPeriodMentions } from './period-mentions.js';
import { hasUnreadCell } from './period-tables.js';
import { findFieldValue } from './text-fields.js';

const ANNUAL_PATTERN = compilePhrases(
  /(?<!(impuesto|cuota|tasa|importe|monto)\s)anual|todo el (ano|ejercicio)|ano completo/,
  /(seis|6) bimestres|(doce|12) meses/,
);
const PARTIAL_YEAR_PATTERN = compilePhrases(
  PERIOD_UNIT_PATTERN,
  /pago (bimestral|semestral|trimestral|mensual)|parcialidad|pago \d (de|\/) [2-9]|mitad|\b([1-4][st]|[st][1-4])\b/,
);
// An ordinal and the name of a period that OCR damaged: "segundo trlmcstre de "
const DAMAGED_PERIOD_PATTERN =
  /\b(?:primer|segund|tercer|cuart|quint|sext|[1-6](?:°|er|[drt]?o))o?\.? ?[a-z\d]{3,12}\.? ?(?:del? ?)?$/;
const CURRENT_CHARGE_PATTERN = /corriente|actual/;
const YEAR_WORD_PATTERN = /20\d\d|ejercicio|fiscal|ano/g;
const UNCLEAR_PERIOD_REASON = 'No queda claro qué periodo se pagó. Indica hasta cuándo cubre';
const PERIOD_CAPTION_PATTERN = compilePhrases(
  /periodos?( (pagados?|cubiertos?|de pago|que (ampara|cubre|se paga)))?/,
);

/**
 * Returns `{ date, source, span, candidates }` for the last day of the period that a receipt pays,
 * with a `problem` when the receipt can be read in more than one way.
 */
export function findPaidPeriod(layout, context) {
  const { definition } = context;
  const mentions = findPeriodMentions(layout, context);
  const { ranges, periods, years } = mentions;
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

  const rival = best === labelledRange ? undefined : otherPeriod;
  const isClear =
    (best === year
      ? isClearYear(layout, year, { mentions, definition })
      : isClearPeriod(layout, best, { rival, years, definition })) &&
    !hasUnreadCell(layout, best, mentions) &&
    !isMissingCurrentYear(layout, best, context);
  const [result, ...others] = candidates.map((span) => ({
    date: span.date,
    span,
    source: quoteSpans(layout, span.label, span),
  }));
  return { ...result, candidates: others, problem: isClear ? undefined : UNCLEAR_PERIOD_REASON };
}

function isClearYear(layout, year, { mentions, definition }) {
  return (
    !mentions.hasUndatedPeriod &&
    !hasUnitLabel(layout, year) &&
    !DAMAGED_PERIOD_PATTERN.test(getSentenceTextBefore(layout, year)) &&
    !paysOnlyArrears(layout, mentions.years) &&
    isWholeYear(layout, definition)
  );
}

/** `rival` is the latest period without a label, if it can contradict `period`. */
function isClearPeriod(layout, period, { rival, years, definition }) {
  const endsInLaterMonth = ({ date }) => date.slice(0, 7) > period.date.slice(0, 7);
  const paidYears = years.filter((year) => isPaidYear(layout, year, { period, definition }));
  return (
    !period.isAmbiguous &&
    period.status !== 'unclear' &&
    !isMonthOfEvent(layout, period) &&
    !(period.isSingleMonth && definition.isAnnualByDefault && hasUnitLabel(layout, period)) &&
    !(rival && endsInLaterMonth(rival)) &&
    !paidYears.some(endsInLaterMonth)
  );
}

/** A year or a single month whose label is "semestre" is what remains of a damaged period. */
function hasUnitLabel(layout, { label }) {
  return label !== undefined && hasMatch(getFoldedText(layout, label), PERIOD_UNIT_PATTERN);
}

/** "Se cubre en enero y julio" says when something happens, not what was paid. */
function isMonthOfEvent(layout, period) {
  return /\ben $/.test(getSentenceTextBefore(layout, period));
}

/** A range that starts and ends in one period outranks its own start. */
function findLatest(periods) {
  return periods.toSorted(
    (first, second) =>
      second.date.localeCompare(first.date) ||
      (isOverlapping(first, second) ? second.end - first.end : 0),
  )[0];
}

/** Whether `year` is itself paid, as opposed to being the year in which `period` falls. */
function isPaidYear(layout, year, { period, definition }) {
  const isLaterYear = year.date.slice(0, 4) > period.date.slice(0, 4);
  return (
    hasMatch(getFoldedText(layout, year.label), ANNUAL_PATTERN) ||
    (isLaterYear && Boolean(definition.isAnnualByDefault))
  );
}

/** A tax receipt lists arrears before the current year, whose row OCR can lose. */
function isMissingCurrentYear({ isScanned }, period, { issueDate, definition }) {
  const isEarlierYear = period.date.slice(0, 4) < issueDate?.date.slice(0, 4);
  return isEarlierYear && definition.isAnnualByDefault && isScanned;
}

/** The letterhead names the current fiscal year even when every charge is for an earlier one. */
function paysOnlyArrears(layout, years) {
  const charges = years.filter(({ role }) => role === 'concept');
  return (
    charges.length > 0 &&
    findLatest(charges).date < findLatest(years).date &&
    !CURRENT_CHARGE_PATTERN.test(layout.folded)
  );
}

function isWholeYear(layout, { isAnnualByDefault }) {
  const hasUnreadPeriod = findMatches(layout.folded, PERIOD_CAPTION_PATTERN).some((caption) => {
    const span = findFieldValue(layout, caption);
    const value = span ? getFoldedText(layout, span) : '';
    return !hasMatch(value, ANNUAL_PATTERN) && /[a-z\d]/.test(value.replace(YEAR_WORD_PATTERN, ''));
  });
  if (hasUnreadPeriod) return false;
  const isStated = (pattern) =>
    findMatches(layout.folded, pattern).some((span) => isInCell(layout, span));
  return (
    isStated(ANNUAL_PATTERN) || (Boolean(isAnnualByDefault) && !isStated(PARTIAL_YEAR_PATTERN))
  );
}
