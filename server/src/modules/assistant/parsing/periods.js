/** Reads time expressions into the periods of `date-ranges.js`. */
import {
  addDays,
  addMonths,
  buildCalendarDate,
  splitCalendarDate,
} from '@lindero/domain/calendar-dates';
import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { splitWordList } from '../lexicon/patterns.js';
import { ABOVE, BELOW } from './comparisons.js';
import {
  createDayPeriod,
  createFixedPeriod,
  createTensePeriod,
  createUnitPeriod,
  DAYS_PER_UNIT,
} from './date-ranges.js';
import { compileRules, findLongestExpression } from './expression-rules.js';

const COUNTS_BY_WORD = { un: 1, una: 1, uno: 1, 'un par de': 2, 'par de': 2, medio: 0.5 };
const OFFSETS_BY_DAY_NAME = { hoy: 0, manana: 1, 'pasado manana': 2, ayer: -1, antier: -2 };
const SPAN_CONNECTORS = ['y', 'o', 'a', 'al', 'hasta'];
const MAX_DAY_COUNT = 36_500;

export const PERIOD_WORDS = [
  ...MONTH_NAMES,
  ...Object.keys(DAYS_PER_UNIT),
  ...splitWordList(`dias semanas quincenas meses anos hoy manana ayer antier pasado pasada entra
    entrante despues resto durante lapso par medio media finales partir`),
];

const UNIT = `(${Object.keys(DAYS_PER_UNIT).join('|')})(?:es|s)?`;
const COUNT = String.raw`(\d+(?:\.\d+)?|un par de|par de|un[oa]?|medio)`;
const DURATION = `(?:unos |unas )?(?:${COUNT} )?${UNIT}( y medi[oa])?(?: naturales)?`;
const COUNTED_DURATION = String.raw`(?=un|\d|par |medio |\w+ y medi)${DURATION}`;
const NEXT = '(?:proxim[oa]s?|siguientes?)';
const COMING = '(?:que (?:entra|vienen?|siguen?)|entrante|proxim[oa]s?|siguientes?)';
const AFTER = `(?:${ABOVE}|despues de|pasando)(?: los)?`;
const BEFORE = `(?:${BELOW}|antes de)(?: los)?`;
const HAS_UNIT = '(?<=(?:dias|semanas|mes).*)';
const FROM_TODAY = '(?:(?:de|desde) (?:aqui|hoy|ahorita|ahora) (?:a|al|en|hasta)|entre hoy y)';
const MONTH = `(${MONTH_NAMES.map((name) => `${name}|${name.slice(0, 3)}`).join('|')}|sept)`;
const YEAR = String.raw`((?:19|20)\d\d)`;
const OF_YEAR = `(?: (?:de |del )?(?:${YEAR}|(este|proximo) ano))?`;

const RELATIVE_RULES = [
  [`${NEXT} ${COUNTED_DURATION}`, readUpcoming],
  [
    `(?:en|durante|dentro de|dentro del)(?: el| la)? (?:proxim[oa]|siguiente) ${DURATION}`,
    readUpcoming,
  ],
  [`${COUNT} ${NEXT} ${UNIT}`, readUpcoming],
  [`${COUNTED_DURATION} ${COMING}`, readUpcoming],
  [
    `(?:${FROM_TODAY}|dentro de|antes de|antes de los|a mas tardar en|(?:un )?(?:plazo|lapso) de) ${COUNTED_DURATION}`,
    readUpcoming,
  ],
  [
    `(?:ultim[oa]s?|pasad[oa]s|hace ${BELOW}|hace) ${COUNTED_DURATION}(?: para aca| a la fecha)?`,
    readRecent,
  ],
  [`ultim[oa] ${DURATION}`, readRecent],
  [
    'recientemente|recien|hace poco|ultimamente|ultimos dias',
    (groups, today) => readRecent([1, 'mes'], today),
  ],
  [
    `(?:${BELOW} |maximo |no ${ABOVE} )?${COUNTED_DURATION}(?: o menos)?`,
    (groups, today) => createTensePeriod(0, countDays(groups), today),
  ],
  [
    `${AFTER}(?: ${NEXT})? ${COUNTED_DURATION}`,
    (groups, today) => createTensePeriod(countDays(groups) + 1, undefined, today),
  ],
  [
    `${COUNTED_DURATION} o mas`,
    (groups, today) => createTensePeriod(countDays(groups), undefined, today),
  ],
  [
    `(?:al menos|por lo menos|minimo) ${COUNTED_DURATION}`,
    (groups, today) => createTensePeriod(countDays(groups), undefined, today),
  ],
  // "Entre 30 y 90 días"
  [
    `(?:entre |de )?(?:los )?(?:${NEXT} )?${COUNT}(?: ${UNIT})? (?:y|a) (?:los )?${COUNTED_DURATION}`,
    ([count, unit, ...upperBound], today) =>
      createTensePeriod(countDays([count, unit ?? upperBound[1]]), countDays(upperBound), today),
  ],
  // "Más de 30 días pero menos de 90"
  [
    `${AFTER} ${COUNT}(?: ${UNIT})? (?:y|pero) (?:en )?${BEFORE} ${COUNT}(?: ${UNIT})?${HAS_UNIT}`,
    ([nearCount, nearUnit, farCount, farUnit], today) =>
      createTensePeriod(
        countDays([nearCount, nearUnit ?? farUnit]) + 1,
        countDays([farCount, farUnit ?? nearUnit]),
        today,
      ),
  ],
  // "De hoy en ocho" counts today, so it is one week.
  [
    'de hoy en (8|15)(?: dias)?',
    ([count], today) => readUpcoming([count === '8' ? 7 : count, 'dia'], today),
  ],
  [
    '(?:esta|en la|de la) (semana|quincena)(?! (?:que (?:entra|viene)|pasada|proxima))',
    ([unit], today) => createTensePeriod(0, DAYS_PER_UNIT[unit], today),
  ],
];

const CALENDAR_RULES = compileRules([
  [
    `(?:dia de )?(${Object.keys(OFFSETS_BY_DAY_NAME).join('|')})`,
    ([name], today) => createDayPeriod(addDays(today, OFFSETS_BY_DAY_NAME[name])),
  ],
  [
    `(?:est[ea]|(?:lo que (?:va|queda|resta|falta)|resto|fin|finales|cierre) del?(?: este)?|que (?:se )?(?:acabe|termine) el) ${UNIT}`,
    ([unit], today) => createUnitPeriod(unit, 0, today),
  ],
  [`${UNIT} (?:actual|en curso)`, ([unit], today) => createUnitPeriod(unit, 0, today)],
  [
    `(?:del|en el) (mes|ano)(?! (?:${COMING}|pasado|anterior|de |[0-9]))`,
    ([unit], today) => createUnitPeriod(unit, 0, today),
  ],
  [`(?:proxim[oa]|siguiente|otr[oa]) ${UNIT}`, ([unit], today) => createUnitPeriod(unit, 1, today)],
  [`${UNIT} ${COMING}`, ([unit], today) => createUnitPeriod(unit, 1, today)],
  [`${UNIT} (?:pasad[oa]|anterior)`, ([unit], today) => createUnitPeriod(unit, -1, today)],
  [`(?:ano )?${YEAR}`, ([year]) => createUnitPeriod('ano', 0, `${year}-01-01`)],
  [String.raw`(?:(\d\d?) (?:de )?|mes de )?${MONTH}${OF_YEAR}`, readMonthOrDay],
  [
    String.raw`(\d\d?)/(\d\d?)/(\d{4}|\d\d)`,
    ([day, month, year]) =>
      createDayPeriod(buildCalendarDate({ year: year.padStart(4, '20'), month, day })),
  ],
]);

const PERIOD_RULES = [...compileRules(RELATIVE_RULES), ...CALENDAR_RULES];

/** Each makes an open range from that of the calendar period after its preposition. */
const OPEN_RANGE_BUILDERS = {
  before: ({ from }) => ({ to: addDays(from, -1) }),
  until: ({ to }) => ({ to }),
  after: ({ to }) => ({ from: addDays(to, 1) }),
  since: ({ from }) => ({ from }),
};

const BOUND_RULES = compileRules([
  ['antes (?:del|de la|de)', () => 'before'],
  [`(?:hasta|a mas tardar(?: en)?|${FROM_TODAY})(?: el| la)?`, () => 'until'],
  ['despues (?:del|de la|de)', () => 'after'],
  ['(?:desde|a partir del?)(?: el| la)?', () => 'since'],
]);

/** Matches a time expression. One with an impossible date ("31 de febrero") is `outOfScope`. */
export function findPeriod(words, startIndex, today) {
  const match =
    findCalendarSpan(words, startIndex, today) ??
    findBoundedPeriod(words, startIndex, today) ??
    findLongestExpression(PERIOD_RULES, words, startIndex, today);
  if (!match) return undefined;
  const term = match.value ? { tag: 'period', value: match.value } : { tag: 'outOfScope' };
  return { value: [term], endIndex: match.endIndex };
}

function findBoundedPeriod(words, startIndex, today) {
  const bound = findLongestExpression(BOUND_RULES, words, startIndex);
  const period = bound && findLongestExpression(CALENDAR_RULES, words, bound.endIndex, today);
  if (!period?.value) return period;
  const { future, past } = period.value;
  const buildRange = OPEN_RANGE_BUILDERS[bound.value];
  return { ...period, value: { future: buildRange(future), past: buildRange(past) } };
}

/** "marzo y abril", "hoy o mañana", "1 de marzo al 15 de abril" */
function findCalendarSpan(words, startIndex, today) {
  const first = findLongestExpression(CALENDAR_RULES, words, startIndex, today);
  if (!first?.value || !SPAN_CONNECTORS.includes(words[first.endIndex])) return undefined;
  const lastIndex = first.endIndex + (words[first.endIndex + 1] === 'el' ? 2 : 1);
  const last = findLongestExpression(CALENDAR_RULES, words, lastIndex, today);
  if (!last?.value) return last;
  const [future, past] = ['future', 'past'].map((tense) => {
    const { from } = first.value[tense];
    const { to } = last.value[tense];
    return { from, to: to < from ? addMonths(to, 12) : to };
  });
  // "Marzo y junio" leaves out the months between them.
  const isEnumeration =
    ['y', 'o'].includes(words[first.endIndex]) && !words.slice(0, startIndex).includes('entre');
  const hasGap = addDays(first.value.future.to, 1) < last.value.future.from;
  return isEnumeration && hasGap ? undefined : { ...last, value: { future, past } };
}

function countDays([count = 1, unit, half]) {
  const unitCount = (COUNTS_BY_WORD[count] ?? Number(count)) + (half ? 0.5 : 0);
  return Math.min(Math.round(unitCount * DAYS_PER_UNIT[unit]), MAX_DAY_COUNT);
}

function readUpcoming(groups, today) {
  return createFixedPeriod({ from: today, to: addDays(today, countDays(groups)) });
}

function readRecent(groups, today) {
  return createFixedPeriod({ from: addDays(today, -countDays(groups)), to: today });
}

function readMonthOrDay([day, monthName, year, relativeYear], today) {
  const month = MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
  const createPeriod = (periodYear) => {
    const date = buildCalendarDate({ year: periodYear, month, day: day ?? 1 });
    return day ? createDayPeriod(date) : createUnitPeriod('mes', 0, date);
  };
  const currentYear = splitCalendarDate(today).year;
  const period = createPeriod(year ?? currentYear + (relativeYear === 'proximo' ? 1 : 0));
  if (!period || year || relativeYear) return period;
  const future = period.future.to < today ? createPeriod(currentYear + 1)?.future : period.future;
  const past = period.past.from > today ? createPeriod(currentYear - 1)?.past : period.past;
  return { future: future ?? past, past: past ?? future };
}
