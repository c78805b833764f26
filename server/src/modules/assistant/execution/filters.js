/** Tests of one value against one filter of a condition. An undefined range accepts any value. */
import { addDays } from '@lindero/domain/calendar-dates';
import { isInDateRange } from '../parsing/date-ranges.js';

export function matchesSelection({ included, excluded }, values) {
  return (
    (included.length === 0 || values.some((value) => included.includes(value))) &&
    !values.some((value) => excluded.includes(value))
  );
}

export function matchesDate(date, range) {
  if (!range) return true;
  return date !== null && isInDateRange(date, range);
}

/** A due date is "por vencer" within the organization's longest lead time, as an expiry date is. */
export function getDueSoonRange({ today, organization }) {
  return { from: today, to: addDays(today, Math.max(...organization.defaultLeadDays)) };
}

export function matchesAmount(amount, range) {
  if (!range) return true;
  return amount !== null && matchesNumber(Number(amount), range);
}

export function matchesNumber(value, range = {}) {
  const { minimum = -Infinity, maximum = Infinity, excludesMinimum, excludesMaximum } = range;
  return (
    (excludesMinimum ? value > minimum : value >= minimum) &&
    (excludesMaximum ? value < maximum : value <= maximum)
  );
}

export function selectByProperty(records, properties) {
  const propertyIds = new Set(properties.map((property) => property.id));
  return records.filter((record) => propertyIds.has(record.propertyId));
}
