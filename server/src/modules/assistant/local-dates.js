import { getLocalTime } from '@lindero/domain/calendar-dates';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_HOUR_COUNT = 100_000;

// Converting a time zone is slow, and every instant of one hour has the same local date.
const localDatesByHour = new LRUCache({
  max: MAX_CACHED_HOUR_COUNT,
  memoMethod: (hour) => getLocalTime(`${hour}:00Z`).date,
});

/** Returns the calendar date of `instant`, an ISO timestamp in UTC. */
export function getLocalDate(instant) {
  return localDatesByHour.memo(instant.slice(0, 'YYYY-MM-DDTHH'.length));
}
