/**
 * The lists behind the figures of the report. A filter is plain JSON, in one of three forms:
 * - `{ statuses, state?, typeId? }`: the required slots with one of those statuses.
 * - `{ withinDays }`: the filed documents that expire from today through that many days later.
 * - `{ month }`: the filed documents that expire in that YYYY-MM and have not expired yet.
 */
import { addDays, splitCalendarDate } from './calendar-dates.js';
import { MONTH_NAMES } from './date-formatting.js';
import { isProcedureOpen } from './procedures.js';
import { SLOT_STATUS_LABELS } from './slots.js';
import { normalizeText } from './text.js';

const STATUSES_BY_URGENCY = ['vencido', 'por_vencer', 'faltante', 'vigente'];
const LAST_DATE = '9999-12-31';

/** Returns the date that the document of `slot` is valid through, or null if it has none. */
export function getSlotExpiry({ documentTypesById }, { document, typeId }) {
  return document !== null && documentTypesById.get(typeId).expires ? document.expiresOn : null;
}

/** Returns the slots that `filter` selects, the most urgent first and then by property name. */
export function listReportSlots(portfolio, filter) {
  const matchesFilter = createSlotPredicate(portfolio, filter);
  const entries = [];
  for (const property of portfolio.properties) {
    const slots = property.slots.filter((slot) => matchesFilter(slot, property));
    if (slots.length === 0) continue;
    // Precomputed keys avoid localeCompare, which is slow on Hermes.
    const propertyKey = normalizeText(property.name);
    for (const slot of slots) {
      const urgency = filter.statuses ? STATUSES_BY_URGENCY.indexOf(slot.status) : 0;
      const expiresOn = getSlotExpiry(portfolio, slot) ?? LAST_DATE;
      entries.push({ slot, sortKey: `${urgency}${expiresOn}${propertyKey}` });
    }
  }
  return entries
    .sort((first, second) => compareKeys(first.sortKey, second.sortKey))
    .map(({ slot }) => slot);
}

/** Returns the procedures behind `openProcedures`, the earliest due date first. */
export function listOpenProcedures(portfolio) {
  return portfolio.procedures
    .filter(isProcedureOpen)
    .sort((first, second) => compareKeys(first.dueOn, second.dueOn));
}

/** Returns the heading of a figure's list: "Documentos vencidos", "Vencen en 30 días", "Jalisco". */
export function formatFilterTitle(portfolio, { statuses, state, typeId, withinDays, month }) {
  if (withinDays) return `Vencen en ${withinDays} días`;
  if (month) {
    const parts = splitCalendarDate(month);
    return `Vencen en ${MONTH_NAMES[parts.month - 1]} de ${parts.year}`;
  }
  if (state) return state;
  if (typeId) return portfolio.documentTypesById.get(typeId).name;
  return `Documentos ${statuses.length === 1 ? SLOT_STATUS_LABELS[statuses[0]].plural : 'obligatorios'}`;
}

function createSlotPredicate(portfolio, { statuses, state, typeId, withinDays, month }) {
  if (statuses) {
    return (slot, property) =>
      slot.kind === 'required' &&
      statuses.includes(slot.status) &&
      (!state || property.state === state) &&
      (!typeId || slot.typeId === typeId);
  }
  const matchesExpiry = createExpiryPredicate({ withinDays, month }, portfolio.today);
  return (slot) => {
    const expiresOn = getSlotExpiry(portfolio, slot);
    return expiresOn !== null && matchesExpiry(expiresOn);
  };
}

/** Returns a function that tests an expiry date against a `withinDays` or `month` filter. */
export function createExpiryPredicate({ withinDays, month }, today) {
  if (month) return (expiresOn) => expiresOn >= today && expiresOn.startsWith(month);
  const lastDate = addDays(today, withinDays);
  return (expiresOn) => expiresOn >= today && expiresOn <= lastDate;
}

function compareKeys(firstKey, secondKey) {
  if (firstKey === secondKey) return 0;
  return firstKey < secondKey ? -1 : 1;
}
