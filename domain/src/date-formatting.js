import { countDaysBetween, getLocalTime, getToday, splitCalendarDate } from './calendar-dates.js';
import { formatCount } from './text.js';

export const MONTH_NAMES = [
  'enero',
  'febrero',
  'marzo',
  'abril',
  'mayo',
  'junio',
  'julio',
  'agosto',
  'septiembre',
  'octubre',
  'noviembre',
  'diciembre',
];

const MS_PER_MINUTE = 60_000;

/** "28 ene" */
export function formatDayAndMonth(date) {
  const { month, day } = splitCalendarDate(date);
  return `${day} ${MONTH_NAMES[month - 1].slice(0, 3)}`;
}

/** "28 ene 2027" */
export function formatDate(date) {
  return `${formatDayAndMonth(date)} ${splitCalendarDate(date).year}`;
}

/** "28 ene" in the year of `today`, "28 ene 2026" in any other. */
export function formatShortDate(date, today) {
  const isCurrentYear = splitCalendarDate(date).year === splitCalendarDate(today).year;
  return isCurrentYear ? formatDayAndMonth(date) : formatDate(date);
}

/** "28 de enero de 2027" */
export function formatLongDate(date) {
  const { year, month, day } = splitCalendarDate(date);
  return `${day} de ${MONTH_NAMES[month - 1]} de ${year}`;
}

/** "hoy", "mañana", "ayer", "en 20 días" or "hace 12 días" */
export function formatRelativeDate(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'hoy';
  if (dayCount === 1) return 'mañana';
  if (dayCount === -1) return 'ayer';
  const distance = formatCount(Math.abs(dayCount), 'día', 'días');
  return dayCount > 0 ? `en ${distance}` : `hace ${distance}`;
}

/** "Vence en 20 días", "Venció ayer" or, when `expiresOn` is null, "No vence". */
export function formatExpiry(expiresOn, today) {
  if (expiresOn === null) return 'No vence';
  return `${expiresOn < today ? 'Venció' : 'Vence'} ${formatRelativeDate(expiresOn, today)}`;
}

/** "8:12" */
export function formatTime(instant) {
  const { hour, minute } = getLocalTime(instant);
  return `${hour}:${String(minute).padStart(2, '0')}`;
}

/** "8 ene 2027, 8:12" */
export function formatDateTime(instant) {
  return `${formatDate(getLocalTime(instant).date)}, ${formatTime(instant)}`;
}

/** "ahora", "hace 5 min", "hace 2 h", "ayer", "hace 3 días" or, after a week, "28 ene". */
export function formatElapsedTime(instant, now) {
  const minuteCount = Math.floor((new Date(now) - new Date(instant)) / MS_PER_MINUTE);
  if (minuteCount < 1) return 'ahora';
  if (minuteCount < 60) return `hace ${minuteCount} min`;
  const { date } = getLocalTime(instant);
  const today = getToday(now);
  if (date === today) return `hace ${Math.floor(minuteCount / 60)} h`;
  return countDaysBetween(date, today) < 7
    ? formatRelativeDate(date, today)
    : formatShortDate(date, today);
}
