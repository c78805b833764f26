import { buildCalendarDate, getDaysInMonth } from '@lindero/domain/calendar-dates';
import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import { findLabel, getFoldedText, getSentenceBefore, quoteSpans } from '../layout/labels.js';
import { findNumberedPeriods, findPeriods } from '../parsers/periods.js';
import { compilePhrases, findMatches, hasMatch, isOverlapping } from '../parsers/phrases.js';

const MAX_CELL_LENGTH = 90;
const UNCLEAR_REASON = 'No queda claro qué periodo se pagó. Indica hasta cuándo cubre';

const createRule = (role, reach, phrase) => ({ role, reach, pattern: compilePhrases(phrase) });

const PERIOD_RULES = [
  createRule(
    'other',
    45,
    /(periodo|bimestre|mes|pago|lectura|consumo|ejercicio)s? (anterior(es)?|pendientes?|vencidos?|por (pagar|vencer))|(ultimo|proximo|siguiente) (pago|periodo|bimestre|vencimiento|recibo)|histori(al|co)( de consumos?)?|pendientes?|ley de (ingresos|hacienda).{0,90}|codigo (fiscal|financiero).{0,60}|administracion|limite( de pago)?|antes del?|(descuento|bonificacion|estimulo|reduccion|subsidio).{0,40}|tarifas? (de|vigentes?)/,
  ),
  createRule(
    'period',
    30,
    /periodos?|\bper\b|ampara|\bcubre|cubiert[oa]s?|pagad[oa]s? hasta|\bmes(es)?\b|bimestres?|\bbim\b|vigencia|ciclo|correspondientes? al?|^hasta$|^al$/,
  ),
  createRule('year', 12, /ejercicio( fiscal)?|\bano( fiscal)?\b|anualidad|anual( anticipado)?/),
  createRule(
    'concept',
    40,
    /predial|impuesto|servicios?|consumo|agua|suministro|cuota|concepto|descripcion|facturacion|pago/,
  ),
];
const YEAR_PATTERN = /(?<![\d/$,.-]|20\d\d ?- ?)20\d\d(?![\d/]|[.,]\d|-\w| - 20)/g;
const ANNUAL_PATTERN = compilePhrases(
  /anual|todo el (ano|ejercicio)|ano completo|(seis|6) bimestres|(doce|12) meses/,
);
const UNIT_PATTERN = compilePhrases(/(bi|tri|cuatri|se)mestres?|\bbims?\b/);
const INDEX_CELL_PATTERN =
  /^(?:del? ?)?(?:0?[1-6][a-z°0]{0,3}\.?(?: ?(?:al?|y|[,-]) ?)?){1,6}(?:(?:\/|-| del? )20\d\d)?$|^(?:primer|segund|tercer|cuart|quint|sext)o?(?: al? [a-z]+)?$/;

/**
 * Returns `{ date, source, span }` for the last day of the period that a receipt pays, with a
 * `problem` when the receipt can be read in more than one way.
 */
export function findPaidPeriod(layout, { labelledDates, definition }) {
  const isOutside = (spans) => (span) => !spans.some((other) => isOverlapping(other, span));
  const namedPeriods = [
    ...findPeriods(maskSpans(layout.folded, labelledDates)),
    ...findCellPeriods(layout),
  ];
  const numberedPeriods = findUnitlessPeriods(layout, definition).filter(
    isOutside([...labelledDates, ...namedPeriods]),
  );
  const periods = addLabels(layout, [...namedPeriods, ...numberedPeriods]).filter(
    (period) => !period.needsLabel || period.role === 'period',
  );
  const years = addLabels(
    layout,
    findMatches(layout.folded, YEAR_PATTERN).filter(
      isOutside([...labelledDates, ...namedPeriods, ...numberedPeriods]),
    ),
  )
    .filter(({ label }) => label)
    .map((span) => ({ ...span, year: Number(span.text), lastMonth: 12 }));

  const datedPeriods = periods
    .map((period) => ({ ...period, year: period.year ?? findYearOf(layout, period, years) }))
    .filter(({ year }) => year);
  const tiers = [
    findDateRanges(layout, labelledDates),
    datedPeriods.filter(({ role }) => role === 'period'),
    datedPeriods.filter(({ role }) => role !== 'period'),
    years,
  ].map((tier) => tier.map((period) => describePeriod(layout, period)).sort(compareLatestFirst));

  const candidates = tiers.flatMap((tier) => tier.slice(0, 1));
  const [best] = candidates;
  if (!best) return {};
  const isClear = tiers.at(-1).includes(best)
    ? isWholeYear(layout, definition)
    : tiers
        .slice(1, -1)
        .flat()
        .every(({ date }) => date.slice(0, 7) <= best.date.slice(0, 7) || tiers[0].includes(best));
  return { ...best, candidates, problem: isClear ? undefined : UNCLEAR_REASON };
}

function maskSpans(text, spans) {
  const characters = text.split('');
  for (const { start, end } of spans) characters.fill('~', start, end);
  return characters.join('');
}

/** Keeps the spans that are in a cell or have a label, and not those of another payment. */
function addLabels(layout, spans) {
  const peers = spans.toSorted((first, second) => first.start - second.start);
  let previous;
  return peers
    .map((span) => {
      const isRangeEnd =
        previous &&
        /^ ?(?:al?|hasta|y|[,-]) ?(?:el )?$/.test(layout.folded.slice(previous.end, span.start));
      const label = isRangeEnd
        ? previous.label
        : findLabel(layout, span, { rules: PERIOD_RULES, peers });
      previous = { ...span, label, role: label?.rule.role };
      return previous;
    })
    .filter((span) => span.role !== 'other' && !isInUnpaidRow(layout, span))
    .filter(
      (span) =>
        isInCell(layout, span) ||
        (span.label && (span.year || span.text) && !isAdvice(layout, span)),
    );
}

function isInCell(layout, span) {
  const block = getBlockSpan(getLineAt(layout, span.start));
  return block.end - block.start <= MAX_CELL_LENGTH && !isAdvice(layout, span);
}

function isAdvice(layout, span) {
  return /\b(si|pague|recuerde|aproveche|puede|podra|debera|obtenga|evite|vence)\b/.test(
    getFoldedText(layout, getSentenceBefore(layout, span)),
  );
}

function isInUnpaidRow(layout, span) {
  let rowText = '';
  for (let cell = getLineAt(layout, span.start); cell; cell = cell.right)
    rowText += ` ${cell.folded.slice(Math.max(0, cell.end > span.end && cell.start <= span.start ? span.end - cell.start : 0))}`;
  return /^[^.;]{0,12}(?:[\d$,. ]*)(?:pendiente|por pagar|no pagado|por vencer|vence)/.test(
    rowText.replace(layout.folded.slice(span.start, span.end), ''),
  );
}

/** Finds a cell such as "1 a 6" whose unit is in its label. */
function findCellPeriods(layout) {
  const cells = layout.lines.filter(
    (line) => line.text.length < 24 && INDEX_CELL_PATTERN.test(line.folded),
  );
  return cells.flatMap((cell) => {
    const label = findLabel(layout, cell, {
      rules: [{ pattern: UNIT_PATTERN, reach: 14 }],
      peers: cells,
    });
    const [period] = label ? findPeriods(`${getFoldedText(layout, label)} ${cell.folded}`) : [];
    return period ? { ...period, start: cell.start, end: cell.end } : [];
  });
}

/** "6/2026" is a bimester on a receipt that speaks of bimesters, and otherwise a month. */
function findUnitlessPeriods(layout, { isAnnualByDefault }) {
  const periods = findNumberedPeriods(layout.folded);
  const namesMonths = /\bmes(es)?\b|mensual/.test(layout.folded);
  const namesBimesters = /\bbim/.test(layout.folded);
  return periods.flatMap((period) => {
    const isMonth = period.index > 6 || (namesMonths && !namesBimesters);
    const isBimester = namesBimesters ? !namesMonths || isAnnualByDefault : isAnnualByDefault;
    if (!isMonth && !isBimester) return [];
    return { ...period, lastMonth: period.index * (isMonth ? 1 : 2), needsLabel: true };
  });
}

function findDateRanges(layout, labelledDates) {
  return labelledDates.flatMap((date) => {
    if (date.role === 'other') return [];
    const span = { start: (date.rangeStart ?? date).start, end: date.end };
    const label = findLabel(layout, span, { rules: PERIOD_RULES, peers: labelledDates });
    const isPeriod = date.rangeStart
      ? label?.rule.role !== 'other' && (label || isInCell(layout, span)) && !isAdvice(layout, span)
      : date.role === 'until' &&
        label?.rule.role === 'period' &&
        !/vigencia/.test(getFoldedText(layout, label));
    return isPeriod ? { ...span, label, date: date.date } : [];
  });
}

/** A period without a year takes the one in its row, or the only one that the receipt names. */
function findYearOf(layout, period, years) {
  if (!period.label && !hasMatch(getFoldedText(layout, period), UNIT_PATTERN)) return undefined;
  const line = getLineAt(layout, period.start);
  const rowYear = [line, line.left, line.right, line.left?.left]
    .map((cell) => cell && years.find((year) => isOverlapping(year, cell)))
    .find(Boolean);
  if (rowYear) return rowYear.year;
  return new Set(years.map(({ year }) => year)).size === 1 ? years[0].year : undefined;
}

function isWholeYear(layout, { isAnnualByDefault }) {
  const isStated = (pattern) =>
    findMatches(layout.folded, pattern).some((span) => isInCell(layout, span));
  return isStated(ANNUAL_PATTERN) || (Boolean(isAnnualByDefault) && !isStated(UNIT_PATTERN));
}

function describePeriod(layout, period) {
  const { year, lastMonth: month } = period;
  const date =
    period.date ?? buildCalendarDate({ year, month, day: getDaysInMonth({ year, month }) });
  return { date, span: period, source: quoteSpans(layout, period.label, period) };
}

function compareLatestFirst(first, second) {
  return second.date.localeCompare(first.date);
}
