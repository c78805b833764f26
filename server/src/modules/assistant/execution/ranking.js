import { groupRows } from '@lindero/domain/collections';
import { sumAmounts } from '@lindero/domain/money';
import { isProcedureOpen } from '@lindero/domain/procedures';

// Sorts after every calendar date.
const NO_DATE = '9999';
const TYPE_FIELDS = { property: 'type', document: 'typeId', procedure: 'kind' };

const SORT_VALUES = {
  amount(rowOrGroup) {
    const amount = rowOrGroup.rows ? sumRowAmounts(rowOrGroup.rows) : rowOrGroup.amount;
    return amount === null ? null : Number(amount);
  },
  count: (group) => group.rows.length,
  date: (row) => row.date,
  upcomingDate: (row, { today }) => (row.date !== null && row.date >= today ? row.date : null),
  issueDate: (row) => row.record.document?.issuedOn ?? null,
  uploadDate: (row) => row.record.document?.uploadedAt ?? null,
  progress: (row) => row.record.progress,
  pendingCount: (row) => row.record.totalCount - row.record.doneCount,
};

const GROUP_KEYS = {
  property: (row) => row.propertyId,
  state: (row, property) => property.state,
  municipality: (row, property) => property.municipality,
  type: ({ kind, record }) => record[TYPE_FIELDS[kind]],
  status: ({ record }) => record.status ?? record.stage,
  stage: ({ record }) => record.stage,
  owner: ({ record }) => record.ownerId ?? record.requestedBy ?? record.document?.uploadedBy,
};

/** Returns the first `order.limit` of the rows or groups `items`, and any that tie with the last. */
export function selectTopItems(items, { key, direction, limit }, portfolio) {
  const itemsByValue = groupRows(items, (item) => SORT_VALUES[key](item, portfolio));
  itemsByValue.delete(null);
  const sign = direction === 'descending' ? -1 : 1;
  const values = [...itemsByValue.keys()].sort((first, second) => (first < second ? -sign : sign));
  let topItems = [];
  for (const value of values) {
    if (topItems.length >= limit) break;
    topItems = topItems.concat(itemsByValue.get(value));
  }
  return topItems;
}

/** Returns `{ key, rows }` for each group, largest first, or null if the rows lack the key. */
export function buildGroups(rows, groupBy, { propertiesById }) {
  const rowsByKey = groupRows(rows, (row) =>
    GROUP_KEYS[groupBy](row, propertiesById.get(row.propertyId)),
  );
  if (rowsByKey.has(undefined)) return null;
  return Array.from(rowsByKey, ([key, members]) => ({ key, rows: members })).sort(
    (first, second) => second.rows.length - first.rows.length,
  );
}

/** Returns null if no row has an amount. */
export function sumRowAmounts(rows) {
  const amounts = rows.map((row) => row.amount).filter((amount) => amount !== null);
  return amounts.length > 0 ? sumAmounts(amounts) : null;
}

/** Earliest first, then closed procedures and rows without a date. Many rows share few dates. */
export function sortRowsByDate(rows) {
  const rowsByDate = groupRows(rows, getSortDate);
  const sortedDates = [...rowsByDate.keys()].sort();
  // Several times faster than flatMap at tens of thousands of rows.
  return [].concat(...sortedDates.map((date) => rowsByDate.get(date)));
}

function getSortDate({ kind, record, date }) {
  const isClosed = kind === 'procedure' && !isProcedureOpen(record);
  return date === null || isClosed ? NO_DATE : date;
}
