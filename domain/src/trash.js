import { countDaysBetween, getLocalTime } from './calendar-dates.js';
import { TRASH_RETENTION_DAYS } from './documents.js';

/** Returns 0 on the last day that a deleted `document` can be restored, and less afterwards. */
export function countDaysUntilPurge(document, today) {
  return TRASH_RETENTION_DAYS - countDaysBetween(getLocalTime(document.deletedAt).date, today);
}

export function isPurged(document, today) {
  return Boolean(document.deletedAt) && countDaysUntilPurge(document, today) < 0;
}
