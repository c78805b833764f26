/** Calendar dates are YYYY-MM-DD strings, so `<` and `>` compare them chronologically. */

export const TIME_ZONE = 'America/Mexico_City';

const MS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;

const localTimeFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: TIME_ZONE,
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: false,
});

/** Returns the calendar date, hour (0-23) and minute of `instant` in TIME_ZONE. */
export function getLocalTime(instant) {
  const parts = localTimeFormat.formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  // With `hour12: false`, some engines format midnight as hour 24.
  return { date: buildCalendarDate({ year, month, day }), hour: hour % 24, minute };
}

/** Returns the calendar date of the instant `now` in TIME_ZONE. */
export function getToday(now) {
  return getLocalTime(now).date;
}

/** Joins the parts without validating them. `month` is 1-12. */
export function buildCalendarDate({ year, month, day }) {
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function splitCalendarDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function getDaysInMonth({ year, month }) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isCalendarDate(text) {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = splitCalendarDate(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= getDaysInMonth({ year, month });
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Clamps the day to the length of the resulting month: 31 January + 1 is 28 February. */
export function addMonths(date, monthCount) {
  const start = splitCalendarDate(date);
  const monthIndex = start.year * 12 + start.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  const day = Math.min(start.day, getDaysInMonth({ year, month }));
  return buildCalendarDate({ year, month, day });
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}
