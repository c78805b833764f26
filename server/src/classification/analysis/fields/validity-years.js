import { splitCalendarDate } from '@lindero/domain/calendar-dates';
import { findLabel } from '../layout/labels.js';
import { quoteSpans } from '../layout/quotes.js';
import { getSentenceBefore } from '../layout/sentences.js';
import {
  buildPhrase,
  compilePhrases,
  findMatches,
  hasMatch,
  listWords,
} from '../parsers/phrases.js';
import { isOverlapping, overlapsAny } from '../parsers/spans.js';
import { VALIDITY_PHRASE } from './date-rules.js';
import { isAboutItself, isAboutOtherSubject } from './other-subjects.js';

const YEAR_PATTERN = compilePhrases(
  /(?<![\d/-]|\d\s?al?\s?)(?<year>20\d\d)(?![\d/]|\s?(-|al?)\s?\d)/,
  /(presente|actual) (ejercicio|ano)/,
  /(ejercicio|ano)( fiscal| calendario)? (en curso|actual|en que se (expid|emit)|de su (expedicion|emision))/,
);
const YEAR_RULES = [{ pattern: compilePhrases(VALIDITY_PHRASE, /vencimiento|vence/), reach: 60 }];
const YEAR_FILLER =
  listWords(`unicamente, solo, exclusivamente, durante, para, por, todo, hasta, al,
  el, la, esta, presente, licencia, operacion, funcionamiento, giro, de, del, en, sera, es,
  corresponde, cierre, termino, fin, ejercicio, fiscal, ano, anual, calendario`);
const YEAR_PREFIX_PATTERN = buildPhrase`^( ${YEAR_FILLER}){0,12} $`;

/** Returns a claim (see `findPrintedValidity`) for each "vigente durante el ejercicio 2026". */
export function findValidityYears(layout, { labelledDates, issueDate, definition }) {
  return findMatches(layout.folded, YEAR_PATTERN).flatMap((span) => {
    const year = span.groups.year ?? (issueDate && splitCalendarDate(issueDate.date).year);
    if (!year || overlapsAny(span, labelledDates)) return [];
    const label = findLabel(layout, span, { rules: YEAR_RULES, peers: labelledDates });
    if (!label || isAboutOtherSubject(layout, span, { label, definition })) return [];
    const sentence = getSentenceBefore(layout, span);
    const start = isOverlapping(label, sentence) ? label.end : sentence.start;
    if (!hasMatch(layout.folded.slice(start, span.start), YEAR_PREFIX_PATTERN)) return [];
    return {
      date: `${year}-12-31`,
      span,
      source: quoteSpans(layout, label, span),
      isOwn: isAboutItself(layout, span, { label, definition }),
    };
  });
}
