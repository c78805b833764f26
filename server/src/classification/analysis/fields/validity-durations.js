import {
  findLabel,
  getFoldedText,
  getSentenceAfter,
  getSentenceBefore,
  quoteSpans,
} from '../layout/labels.js';
import { addDuration, findDurations } from '../parsers/durations.js';
import { compilePhrases, findMatches, hasMatch, isOverlapping } from '../parsers/phrases.js';
import { VALIDITY_PHRASE } from './date-labels.js';
import { isAboutOtherSubject } from './other-subjects.js';

const MAX_START_DATE_DISTANCE = 45;

const DURATION_LABELS = [
  VALIDITY_PHRASE,
  /^\spor( (un|el) (periodo|plazo|termino|lapso) de)?$/,
  /(otorgad[oa]|concedid[oa]|expedid[oa]|otorg([ao]|uese)|conced([eo]|ase)|expid[eo]|emit[eo]|autoriza|aprueba|celebra|pacta|renueva|refrenda|extiend[eo]|arrienda)\b(.{0,70}\b(por|durante)|.{0,200}\bpor$)|\b(vence|caduca|expira|dura|fenece)(ra)?\b|vencimiento/,
  /(renovarse|revalidarse|actualizarse) (a los|al cabo de|al cumplirse|despues de)|^(tiempo|plazo|periodo|termino)( (concedido|autorizado|otorgado))?$/,
];
const TRAILING_LABEL_PATTERN = /^ (?:naturales )?de (?:vigencia|validez)/;
const DEADLINE_BEFORE_PATTERN = compilePhrases(
  /(dentro de|\bprorrog|(renov|revalid)(?!arse (a los|al c|despues))|devol|reembols|desocup|subsan|anticipacion|menos|no (mayor|menor|exced)|gracia|\bcada|ultimos|primeros|aviso|vida util|antiguedad)[^,;]{0,40}$/,
);
const DEADLINE_AFTER_PATTERN = compilePhrases(
  /^ (naturales |calendario )?(antes|previos|anteriores|de (anticipacion|antelacion|renta|gracia|deposito|antiguedad)|adicional|mas\b|(?<!,\s)para\s(?!amb|las partes|(el|la) (arrenda|inquil)))/,
);
const START_PATTERN = compilePhrases(
  /^.{0,70}?(a partir|desde|siguientes? a|posteriores a|despues de|inici[a-z]+|com(ien|en)z[a-z]+|emp(ie|e)z[a-z]+|^ (naturales )?de (?=su|la fecha))/,
);
const ISSUE_REFERENCE_PATTERN = compilePhrases(
  /^.{0,45}(expedi|emision|emitid|firma|otorgamiento|autorizacion|aprobacion|registro|elaboracion|celebracion|suscripcion|(su|esta|presente|misma) fecha(?! de)|\bhoy\b|fecha del? (avaluo|dictamen|presente|este|esta|informe|oficio)|la fecha\W*$)/,
);

/**
 * Returns `{ date, source, span }` for each duration that the document gives as its own validity.
 * When its first day is unknown or it counts business days, it has a `problem` instead of a date.
 */
export function findValidityDurations(layout, { labelledDates, issueDate, definition }) {
  const rules = [
    { pattern: compilePhrases(...DURATION_LABELS, ...definition.durationLabels), reach: 62 },
  ];
  const durations = findDurations(layout.folded).filter(
    (duration) => !labelledDates.some((date) => isOverlapping(date, duration)),
  );
  const peers = [...durations, ...labelledDates].sort(
    (first, second) => first.start - second.start,
  );
  return durations.flatMap((duration) => {
    const label = findLabel(layout, duration, { rules, peers });
    const hasTrailingLabel = TRAILING_LABEL_PATTERN.test(
      getFoldedText(layout, getSentenceAfter(layout, duration)),
    );
    if (!(label || hasTrailingLabel) || isDeadline(layout, duration)) return [];
    if (isAboutOtherSubject(layout, duration, { label, definition })) return [];

    const source = quoteSpans(layout, label, duration);
    if (!duration.isExact)
      return { source, problem: 'La vigencia no da un día exacto. Indica cuándo vence' };
    const startDate = findStartDate(layout, duration, { labelledDates, issueDate });
    if (!startDate) return { source, problem: 'No sabemos desde cuándo corre la vigencia' };
    const problem =
      startDate.isCertain === false ? 'Confirma desde cuándo corre la vigencia' : undefined;
    return { date: addDuration(startDate.date, duration), span: startDate, source, problem };
  });
}

function isDeadline(layout, duration) {
  const before = getFoldedText(layout, getSentenceBefore(layout, duration));
  const sinceValidity = before.slice(
    findMatches(before, compilePhrases(/vigencia (es |sera )?de $/))[0]?.start ?? 0,
  );
  return (
    hasMatch(sinceValidity, DEADLINE_BEFORE_PATTERN) ||
    hasMatch(getFoldedText(layout, getSentenceAfter(layout, duration)), DEADLINE_AFTER_PATTERN)
  );
}

function findStartDate(layout, duration, { labelledDates, issueDate }) {
  const after = getFoldedText(layout, getSentenceAfter(layout, duration));
  const labelledStart = labelledDates.find(({ role }) => role === 'start');
  const [startPhrase] = findMatches(after, START_PATTERN);
  if (!startPhrase) return labelledStart ?? issueDate;

  const offset = duration.end + startPhrase.end;
  const reference = after.slice(startPhrase.end);
  const printedStart = labelledDates.find(
    ({ start }) =>
      start >= offset && start - offset < Math.min(MAX_START_DATE_DISTANCE, reference.length),
  );
  if (printedStart) return printedStart;
  return hasMatch(reference, ISSUE_REFERENCE_PATTERN) ? issueDate : labelledStart;
}
