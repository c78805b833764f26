import {
  buildCalendarDate,
  getDaysInMonth,
  splitCalendarDate,
} from '@lindero/domain/calendar-dates';
import { getBlockSpan, getLineAt } from '../layout/build-layout.js';
import {
  compileLabelRules,
  findLabel,
  getFoldedText,
  getSentenceAfter,
  getSentenceBefore,
} from '../layout/labels.js';
import { NUMBER_WORDS_SOURCE, parseNumber } from '../parsers/number-words.js';
import { findNumberedPeriods, findPeriods } from '../parsers/periods.js';
import {
  compilePhrases,
  findMatches,
  hasMatch,
  isOverlapping,
  buildPhrase,
} from '../parsers/phrases.js';
import { getRowStatus, isColumnHeader } from './period-tables.js';

const MAX_CELL_LENGTH = 90;
const ADVICE_REACH = 14;
const MAX_DAY_PREFIX_LENGTH = 16;
const QUARTER_COUNT = 4;
const MAX_MENTION_COUNT = 150;

export const PERIOD_UNIT_PATTERN = compilePhrases(/(bi|tri|cuatri|se)mestres?|\bbims?\b/);

const PERIOD_UNITS = [
  { monthCount: 1, pattern: /\bmes(?:es)?\b|mensual/g },
  { monthCount: 2, pattern: /\bbim|20\d\d-b\d/g },
  { monthCount: 3, pattern: /\btrim/g },
  { monthCount: 6, pattern: /semestr/g },
];
const PERIOD_NOUN =
  /(periodo|bimestre|\bbim|semestre|mes|pago|lectura|consumo|ejercicio|recibo)e?s?/;

const PERIOD_RULES = compileLabelRules([
  {
    role: 'other',
    reach: 45,
    phrases: [
      buildPhrase`${PERIOD_NOUN} (anterior(es)?|vencidos?|restantes?|inicial|por (pagar|vencer|cubrir))`,
      buildPhrase`(ultim|proxim|siguient)[oae] (${PERIOD_NOUN}|vencimiento|factura[a-z]*)( pagado)?`,
      /histori(al|co)( de (consumo|pago)s?)?|pendientes?.{0,30}/,
    ],
  },
  {
    role: 'other',
    reach: 30,
    phrases: [
      /ley de (ingresos|hacienda).{0,90}|codigo (fiscal|financiero).{0,60}|administracion/,
      /limite( de pago)?|antes del?|tarifas? (de|vigentes?)/,
    ],
  },
  {
    role: 'other',
    reach: 0,
    phrases: [/(descuento|bonificacion|estimulo|reduccion|subsidio|pronto pago|campana).{0,45}/],
  },
  {
    role: 'period',
    reach: 30,
    phrases: [
      /periodos?|\bper\b|\bmes(es)?\b|(bi|se|tri)mestres?|\bbim\b|vigencia|ciclo|lecturas/,
      /ampara|abarca|comprende|\bcubre|cubiert[oa]s?|pagad[oa]s? hasta|correspondientes? al?|^hasta$|^al$/,
    ],
  },
  {
    role: 'year',
    reach: 12,
    phrases: [/ejercicio( fiscal)?|\bano( fiscal)?\b|anualidad|anual( anticipado)?/],
  },
  {
    role: 'concept',
    reach: 40,
    isWeak: true,
    phrases: [
      /(?<!(cuenta|clave)\s)predial|impuesto|servicios?|consumo|agua|suministro/,
      /cuota|concepto|descripcion|facturacion/,
    ],
  },
]);
const YEAR_PATTERN = new RegExp(
  String.raw`(?<![\d/$,#-]|\d\.|\bno\.? ?)20\d\d(?![\d/]|[.,]\d|-\w)|(?<=(?:ano|ejercicio|fiscal) (?:de )?)(?=dos mil)${NUMBER_WORDS_SOURCE}`,
  'g',
);
const CURRENT_YEAR_PATTERN = /^ del? (?:presente|este|(?:ano|ejercicio) (?:en curso|actual))/;
const RANGE_CONNECTOR_PATTERN = /^ ?(?:al?|hasta|y|[,-]) ?(?:el )?$/;
const ADVICE_PATTERN =
  /\b(?:si|pague|recuerde|aproveche|puede|podra|debera|obtenga|evite|vence|se ?[a-z]+[aei]ran?(?:en)?|llegara)\b/;
const DAY_PREFIX_PATTERN = /(?:^|[\s:])\d\d?(?: de |[ /-])$|dias ?[a-z]{2,3} ?mes ?(?:de ?)?$/;
const INDEX_CELL_PATTERN =
  /^(?:del? ?)?(?:0?[1-6][a-z°0]{0,2}\.?(?: ?(?:al?|y|[,-]) ?|$|(?=\/| ?de))){1,6}(?:(?:\/| ?del? ?)?20\d\d)?$|^(?:primer|segund|tercer|cuart|quint|sext)o?(?: al? [a-z]+)?(?: del? 20\d\d)?$/;

/**
 * Returns the periods that a receipt names, by form: `ranges` of dates, `periods` of months and
 * `years`. Each has the `date` of its last day and the `role` of its label: `period`, `year`,
 * `concept` or undefined. Those of other payments, of laws and of advice are left out.
 */
export function findPeriodMentions(layout, { labelledDates, issueDate, definition }) {
  const isOutside = (spans) => (span) => !spans.some((other) => isOverlapping(other, span));
  const undatedText = maskSpans(layout.folded, labelledDates);
  const followsDay = ({ start, isSingleMonth }) =>
    isSingleMonth &&
    DAY_PREFIX_PATTERN.test(undatedText.slice(Math.max(0, start - MAX_DAY_PREFIX_LENGTH), start));
  const named = [
    ...findPeriods(undatedText).filter((period) => !followsDay(period)),
    ...findIndexCells(layout),
  ].slice(0, MAX_MENTION_COUNT);
  const numbered = findUnitlessPeriods(layout, undatedText, { issueDate, definition }).filter(
    isOutside(named),
  );
  const yearSpans = findMatches(undatedText, YEAR_PATTERN).slice(0, MAX_MENTION_COUNT);

  const years = addLabels(layout, yearSpans.filter(isOutside([...named, ...numbered])))
    .filter(({ label }) => label)
    .map((span) => ({ ...span, year: parseNumber(span.text), lastMonth: 12 }));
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

export function isInCell(layout, span) {
  const block = getBlockSpan(getLineAt(layout, span.start));
  return block.end - block.start <= MAX_CELL_LENGTH && !isAdvice(layout, span);
}

function isAdvice(layout, span) {
  const { start } = getSentenceBefore(layout, span);
  const end = Math.min(getSentenceAfter(layout, span).end, span.end + ADVICE_REACH);
  return ADVICE_PATTERN.test(layout.folded.slice(start, end).replace(/vence:.*/, ''));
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
  const peers = spans.toSorted((first, second) => first.start - second.start);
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
    .filter((line) => INDEX_CELL_PATTERN.test(line.folded))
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

/**
 * "06/2026" is a bimester, a month or a quarter, by the unit that the receipt names. Without one,
 * only a tax's fifth or sixth period is surely a bimester, and water counts months if a bimester
 * would lie in the future.
 */
function findUnitlessPeriods(layout, foldedText, { issueDate, definition }) {
  const namedUnits = PERIOD_UNITS.filter(({ pattern }) =>
    findMatches(foldedText, pattern).some((span) => isInCell(layout, span)),
  );
  const getMonthCount = ({ year, index }) => {
    if (index > 6) return 1;
    if (namedUnits.length > 1) return undefined;
    const monthCount = namedUnits[0]?.monthCount;
    // A tax receipt also counts its surcharges in months.
    if (definition.isAnnualByDefault && monthCount)
      return monthCount > 1 && monthCount * index <= 12 ? monthCount : undefined;
    if (definition.isAnnualByDefault) return index > QUARTER_COUNT ? 2 : undefined;
    const isFutureBimester =
      buildCalendarDate({ year, month: 2 * index - 1, day: 1 }) > issueDate?.date;
    if (monthCount <= 2) return monthCount;
    return isFutureBimester && !/anual/.test(foldedText) ? 1 : undefined;
  };
  return findNumberedPeriods(foldedText)
    .slice(0, MAX_MENTION_COUNT)
    .map((period) => {
      const monthCount = getMonthCount(period);
      const lastMonth = period.index * (monthCount ?? (definition.isAnnualByDefault ? 2 : 1));
      return { ...period, lastMonth, isUnitless: true, isAmbiguous: monthCount === undefined };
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
  if (
    issueDate &&
    CURRENT_YEAR_PATTERN.test(getFoldedText(layout, getSentenceAfter(layout, period)))
  )
    return splitCalendarDate(issueDate.date).year;
  const line = getLineAt(layout, period.start);
  const rowYear = [line, line.left, line.right, line.left?.left]
    .map((cell) => cell && years.find((year) => isOverlapping(year, cell)))
    .find(Boolean);
  if (rowYear) return rowYear.year;
  return new Set(years.map(({ year }) => year)).size === 1 ? years[0].year : undefined;
}
