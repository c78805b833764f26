import { getLocalTime } from '@lindero/domain/calendar-dates';
import { formatLongDate } from '@lindero/domain/date-formatting';

/**
 * Returns the heading above the first exchange of a date, or null. An answer such as "vence en 3
 * días" is true only on its date. A conversation that started `today` needs no heading.
 */
export function getDateHeading(exchange, previousExchange, today) {
  const getDate = (answer) => (answer ? getLocalTime(answer.createdAt).date : today);
  const date = getDate(exchange.answer);
  if (date === getDate(previousExchange?.answer)) return null;
  return date === today ? 'Hoy' : formatLongDate(date);
}
