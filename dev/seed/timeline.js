import { addDays, getToday } from '@lindero/domain/calendar-dates';

/** Dates and contexts at day offsets from now, so that the seed has a history and never ages. */
export function createTimeline(context) {
  const now = context.clock.now();
  return {
    getDate: (dayOffset) => addDays(getToday(now), dayOffset),
    getContext: (dayOffset) => ({
      ...context,
      clock: { ...context.clock, now: () => new Date(now.getTime() + dayOffset * 86_400_000) },
    }),
  };
}
