/**
 * A snapshot is a JSON copy of an organization's metadata. The phone and the server both keep one
 * current by applying the pages of the change feed (`GET /sync`).
 */
import { indexById } from './collections.js';

export const SNAPSHOT_COLLECTIONS = [
  'users',
  'documentTypes',
  'properties',
  'documents',
  'procedures',
];

export const EMPTY_SNAPSHOT = {
  cursor: null,
  organization: null,
  ...mapCollections(() => []),
};

/** Calls `fetchPage(cursor)` until the feed ends, and returns all the changes as one page. */
export async function fetchAllChanges(fetchPage, cursor) {
  let pages = [await fetchPage(cursor)];
  while (pages.at(-1).hasMore) {
    const page = await fetchPage(pages.at(-1).cursor);
    pages = page.isReset ? [page] : [...pages, page];
  }
  // A row that changes during the loop is in two pages, and the later copy replaces the earlier.
  const listLatestRows = (collection) => [
    ...indexById(pages.flatMap((page) => page[collection])).values(),
  ];
  return { ...pages.at(-1), isReset: pages[0].isReset, ...mapCollections(listLatestRows) };
}

/**
 * Returns `snapshot` with the rows of `page` inserted or replaced by id. A page with `isReset`
 * starts from an empty snapshot. Whatever did not change keeps its identity.
 */
export function applyChanges(snapshot, page) {
  if (page.cursor === snapshot.cursor) return snapshot;
  const baseSnapshot = page.isReset ? EMPTY_SNAPSHOT : snapshot;
  return {
    cursor: page.cursor,
    organization: page.organization,
    ...mapCollections((collection) => mergeRows(baseSnapshot[collection], page[collection])),
  };
}

/** Whether only the cursor differs, as it does after a write outside the snapshot (a chat message). */
export function hasSameContent(first, second) {
  const serializeSettings = ({ organization }) =>
    JSON.stringify([organization?.name, organization?.defaultLeadDays]);
  return (
    serializeSettings(first) === serializeSettings(second) &&
    SNAPSHOT_COLLECTIONS.every((collection) => first[collection] === second[collection])
  );
}

/** Also counts the rows of a page. */
export function countSnapshotRows(snapshot) {
  return SNAPSHOT_COLLECTIONS.reduce(
    (rowCount, collection) => rowCount + snapshot[collection].length,
    0,
  );
}

function mapCollections(getRows) {
  return Object.fromEntries(
    SNAPSHOT_COLLECTIONS.map((collection) => [collection, getRows(collection)]),
  );
}

function mergeRows(rows, changedRows) {
  if (changedRows.length === 0) return rows;
  const changedIds = new Set(changedRows.map((row) => row.id));
  return rows.filter((row) => !changedIds.has(row.id)).concat(changedRows);
}
