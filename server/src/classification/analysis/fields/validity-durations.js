import { countDaysBetween, splitCalendarDate } from '@lindero/domain/calendar-dates';
import { findLabel } from '../layout/labels.js';
import { quoteSpans } from '../layout/quotes.js';
import {
  getSentenceAfter,
  getSentenceTextAfter,
  getSentenceTextBefore,
} from '../layout/sentences.js';
import { addDuration, findDurations } from '../parsers/durations.js';
import { buildPhrase, compilePhrases, findMatches, hasMatch } from '../parsers/phrases.js';
import { overlapsAny, sortSpans } from '../parsers/spans.js';
import { VALIDITY_PHRASE } from './date-rules.js';
import { isAboutItself, isAboutOtherSubject } from './other-subjects.js';

const MAX_BACKDATED_START_DAYS = 366;
const MAX_START_DATE_DISTANCE = 45;
const MAX_DURATION_COUNT = 300;
const LABEL_REACH = 62;

const GRANT_VERB = compilePhrases(
  /otorg([ao]|uese|ad[oa])|conced([eo]|ase|id[oa])|expid[eo]|expedid[oa]|emit[eo]|extiend[eo]/,
  /faculta|asumo|sostiene|contrato es/,
  /autoriza|aprueba|dictamina|celebra|pacta|renueva|refrenda|arrienda/,
);
const DURATION_LABELS = [
  VALIDITY_PHRASE,
  /^\spor( (un|el) (periodo|plazo|termino|lapso) de)?$/,
  buildPhrase`${GRANT_VERB}\b(.{0,70}\b(por|durante)|.{0,200}\bpor$)`,
  /\b(vence|caduca|expira|dura|fenece)(ra)?\b|vencimiento/,
  /(renovarse|revalidarse|actualizarse) (a los|al cabo de|al cumplirse|despues de)|(renovar(a|se)|revalidar(a|se)) cada/,
  /^(temporalidad|tiempo|plazo|periodo|termino)( (concedido|autorizado|otorgado))?$/,
];
const TRAILING_LABEL_PATTERN = /^ (?:naturales )?de (?:vigencia|validez)/;
const OWN_DATE = /(su|est?a) fecha|hoy|(su|la)( fecha de)? (expedicion|emision|otorgamiento|firma)/;
const OWN_DATE_PATTERN = buildPhrase`^.{0,25}(desde|a partir de) ${OWN_DATE}`;
// Unlike "su expedición", these cannot mean the date of a cited paper.
const THIS_PAPER_DATE =
  /esta fecha|la( fecha de)? (expedicion|emision)\W*$|la fecha del? (avaluo|(la )?presente|est[ea])\b/;
const THIS_PAPER_DATE_PATTERN = buildPhrase`^.{0,25}(desde|a partir de) ${THIS_PAPER_DATE}`;
const DEADLINE_WORD = compilePhrases(
  /dentro de|\bprorrog|(renov|revalid)(ar(?!(a|se) (a los|al c|despues|cada))|able)|automatica|anticipacion|gracia|aviso/,
  /devol|reembols|desocup|subsan|menos|no (mayor|menor|exced)/,
  /(?<!(renov|revalid)ar(a|se)\s)\bcada|ultimos|primeros|vida util|estimad|antiguedad|\bedad|conserve/,
);
const DEADLINE_BEFORE_PATTERN = buildPhrase`${DEADLINE_WORD}[^,;]{0,40}$`;
const DEADLINE_SUFFIX = compilePhrases(
  /antes|previos|anteriores|de\s(?!vigencia|validez|duracion|plazo|acuerdo|conformidad|manera|forma|calendario|arrendamiento|(emit|exped)id|(dictamin|otorg|firm)ad)[a-z]{4}/,
  /adicional|mas\b|(?<!,\s)para\s(?!amb|las partes|(el|la) (arrenda|inquil))/,
);
const DEADLINE_AFTER_PATTERN = buildPhrase`^ (naturales |calendario )?${DEADLINE_SUFFIX}`;
const START_WORD =
  /a partir|desde|siguientes? a|posteriores a|despues de|(inici|comi?enz|empi?ez)[a-z]+/;
const START_PATTERN = buildPhrase`^.{0,70}?${START_WORD}|^ (naturales )?de (?=su|la fecha)`;
const ISSUE_EVENT = compilePhrases(
  /exp[ei]d|emision|emitid|firma|otorgamiento|autorizacion|aprobacion|registro|elaboracion/,
  /celebracion|suscripcion|(su|est?a|presente|misma) fecha(?! de)|\bhoy\b|fecha arriba|la fecha\W*$/,
  /resolucion|dictaminacion|concesion|certificacion/,
  /fecha del? (avaluo|dictamen|presente|este|esta|informe|oficio)/,
);
const DUTY_PATTERN = /\bdebe|obliga|\bpara\b|\bsi\b/;
const VALIDITY_INTRODUCTION_PATTERN = compilePhrases(/vigencia (es |sera )?de $/);
const TENTATIVE_PATTERN = /previst|estimad|tentativ|probable/;
// A day with its month and any year, or the end of a month's name with its year.
const DATE_FRAGMENT_PATTERN =
  /\d°? ?de ?[a-z]{4,10} ?de(?:l? ?(?<year>20\d\d))?|(?:ero|zo|il|yo|io|sto|bre) ?del? ?(?:20\d\d|dos ?mil)/g;
const ISSUE_REFERENCE_PATTERN = buildPhrase`^.{0,45}${ISSUE_EVENT}`;

/**
 * Returns `{ date, source, span, isLabelled }` for each duration that could be the document's own
 * validity. When its first day or its length is unknown, it has a `problem` instead of a date.
 */
export function findValidityDurations(layout, { labelledDates, issueDate, definition }) {
  const rules = [
    {
      pattern: compilePhrases(...DURATION_LABELS, ...definition.durationLabels),
      reach: LABEL_REACH,
    },
  ];
  const durations = findDurations(layout.folded)
    .slice(0, MAX_DURATION_COUNT)
    .filter((duration) => !overlapsAny(duration, labelledDates));
  const peers = sortSpans([...durations, ...labelledDates]);
  const candidates = durations
    .map((duration) => ({ ...duration, label: findLabel(layout, duration, { rules, peers }) }))
    .filter((duration) => !isDeadline(layout, duration))
    .filter(
      (duration) => !isAboutOtherSubject(layout, duration, { label: duration.label, definition }),
    );
  const dateFragments = findMatches(layout.folded, DATE_FRAGMENT_PATTERN).filter(
    (fragment) => !overlapsAny(fragment, labelledDates),
  );
  return candidates.map((duration) => ({
    isLabelled: Boolean(duration.label) || hasTrailingLabel(layout, duration),
    isOwn: isAboutItself(layout, duration, { label: duration.label, definition }),
    startsAtIssue: isStatedFrom(layout, duration, THIS_PAPER_DATE_PATTERN),
    source: quoteSpans(layout, duration.label, duration),
    ...computeEndDate(layout, duration, { labelledDates, dateFragments, issueDate }),
  }));
}

/** "Doce meses de vigencia", or "un año desde su fecha" in a sentence that imposes no duty. */
function hasTrailingLabel(layout, duration) {
  const after = getSentenceTextAfter(layout, duration);
  return TRAILING_LABEL_PATTERN.test(after) || isStatedFrom(layout, duration, OWN_DATE_PATTERN);
}

/** Whether `startPattern` follows `duration` in a sentence that imposes no duty. */
function isStatedFrom(layout, duration, startPattern) {
  const after = getSentenceTextAfter(layout, duration);
  const isDuty = DUTY_PATTERN.test(getSentenceTextBefore(layout, duration) + after);
  return !isDuty && hasMatch(after, startPattern);
}

function computeEndDate(layout, duration, dates) {
  if (!duration.isExact) return { problem: 'La vigencia no da un día exacto. Indica cuándo vence' };
  const startDate = findStartDate(layout, duration, dates);
  if (!startDate) return { problem: 'No sabemos desde cuándo corre la vigencia' };
  const isCertain =
    startDate.isCertain !== false && !hasUnreadDate(layout, duration, { ...dates, startDate });
  const problem = isCertain ? undefined : 'Confirma desde cuándo corre la vigencia';
  return { date: addDuration(startDate.date, duration), span: startDate, problem };
}

/** An unreadable date can be the end of `duration`, in its sentence, or a later date of issue. */
function hasUnreadDate(layout, duration, { dateFragments, startDate }) {
  const startYear = splitCalendarDate(startDate.date).year;
  return (
    overlapsAny(getSentenceAfter(layout, duration), dateFragments) ||
    dateFragments.some(({ groups }) => layout.isScanned && Number(groups.year) > startYear)
  );
}

function isDeadline(layout, duration) {
  const before = getSentenceTextBefore(layout, duration);
  return (
    (hasMatch(before, DEADLINE_BEFORE_PATTERN) &&
      !hasMatch(before, VALIDITY_INTRODUCTION_PATTERN)) ||
    hasMatch(getSentenceTextAfter(layout, duration), DEADLINE_AFTER_PATTERN)
  );
}

/** With no `issueDate` to compare, a "desde" in a sentence can be any date in the property's past. */
function isStartOfTerm(layout, { role, date, label }, issueDate) {
  if (role !== 'start') return false;
  if (issueDate) return countDaysBetween(date, issueDate.date) <= MAX_BACKDATED_START_DAYS;
  return !label || layout.text.slice(label.start, label.end) !== 'desde';
}

function findStartDate(layout, duration, { labelledDates, issueDate }) {
  const after = getSentenceTextAfter(layout, duration);
  const labelledStart = labelledDates.find((date) => isStartOfTerm(layout, date, issueDate));
  const [startPhrase] = findMatches(after, START_PATTERN);
  if (!startPhrase) return labelledStart ?? issueDate;

  const offset = duration.end + startPhrase.end;
  const reference = after.slice(startPhrase.end);
  const printedStart = labelledDates.find(
    ({ start }) =>
      start >= offset && start - offset < Math.min(MAX_START_DATE_DISTANCE, reference.length),
  );
  if (printedStart) return { ...printedStart, isCertain: !TENTATIVE_PATTERN.test(reference) };
  return hasMatch(reference, ISSUE_REFERENCE_PATTERN) ? issueDate : labelledStart;
}
