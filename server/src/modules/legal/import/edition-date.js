import { buildCalendarDate, isCalendarDate } from '@lindero/domain/calendar-dates';
import { MONTH_NAMES } from '@lindero/domain/date-formatting';
import { normalizeText } from '@lindero/domain/text';

const HEADER_LENGTH = 3000;
const AMENDMENT_PATTERN = new RegExp(
  String.raw`ultimas? reformas?\D{0,100}(\d{1,2})[o°º]?(?:[-/]| de )(\d{2}|${MONTH_NAMES.join('|')})(?:[-/]| del? )(\d{4})`,
);

/** Returns the date of the "Última reforma" in the header of a statute's `text`, or null. */
export function findLastAmendmentDate(text) {
  const match = AMENDMENT_PATTERN.exec(normalizeText(text.slice(0, HEADER_LENGTH)));
  if (!match) return null;
  const [, day, month, year] = match;
  const date = buildCalendarDate({
    year: Number(year),
    month: Number(month) || MONTH_NAMES.indexOf(month) + 1,
    day: Number(day),
  });
  return isCalendarDate(date) ? date : null;
}
