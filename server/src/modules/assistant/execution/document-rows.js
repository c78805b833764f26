import { getSlotExpiry } from '@lindero/domain/report-lists';
import { getLocalDate } from '../local-dates.js';
import { memoizeByObject } from '../memoize.js';
import { FILED_STATUSES } from '../parsing/document-conditions.js';
import { matchesAmount, matchesDate, matchesSelection } from './filters.js';

// A rebuilt portfolio keeps the object of each unchanged property, and so its rows.
const getSlotRows = memoizeByObject((property, portfolio) =>
  property.slots.map((slot) => ({
    kind: 'document',
    propertyId: property.id,
    record: slot,
    amount: slot.document?.extracted.amountMxn ?? null,
    date: getSlotExpiry(portfolio, slot),
  })),
);

/** Returns the rows of the slots of `properties` that `isSelected(row)` accepts. */
export function selectSlotRows(properties, portfolio, isSelected) {
  const rows = [];
  for (const property of properties) {
    for (const row of getSlotRows(property, portfolio)) {
      if (isSelected(row)) rows.push(row);
    }
  }
  return rows;
}

export function selectDocumentRows(conditions, properties, { portfolio }) {
  const rowTests = conditions.map(createRowTest);
  return selectSlotRows(properties, portfolio, (row) => rowTests.some((test) => test(row)));
}

function createRowTest(condition) {
  const { typeIds, uploaderIds, dateField, dateRange, amountRange, hasNoExpiry } = condition;
  const statuses = condition.statuses ?? FILED_STATUSES;
  return (row) =>
    statuses.includes(row.record.status) &&
    matchesSelection(typeIds, [row.record.typeId]) &&
    (uploaderIds.length === 0 || uploaderIds.includes(row.record.document?.uploadedBy)) &&
    (!dateRange || matchesDate(getRowDate(row, dateField), dateRange)) &&
    matchesAmount(row.amount, amountRange) &&
    (!hasNoExpiry || row.date === null);
}

function getRowDate({ date, record: { document } }, dateField) {
  if (dateField === 'expiresOn' || !document) return date;
  return dateField === 'issuedOn' ? document.issuedOn : getLocalDate(document.uploadedAt);
}
