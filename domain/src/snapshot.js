/**
 * A snapshot is a JSON copy of an organization's metadata. The phone and the server both keep one
 * current by applying the pages of the change feed (`GET /sync`).
 */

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
  ...Object.fromEntries(SNAPSHOT_COLLECTIONS.map((collection) => [collection, []])),
};

/**
 * Returns `snapshot` with the rows of `page` inserted or replaced by id. A page with `isReset`
 * starts from an empty snapshot. Whatever did not change keeps its identity.
 */
export function applyChanges(snapshot, page) {
  if (page.cursor === snapshot.cursor) return snapshot;
  const baseSnapshot = page.isReset ? EMPTY_SNAPSHOT : snapshot;
  const collections = SNAPSHOT_COLLECTIONS.map((collection) => [
    collection,
    mergeRows(baseSnapshot[collection], page[collection]),
  ]);
  return {
    cursor: page.cursor,
    organization: page.organization,
    ...Object.fromEntries(collections),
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

function mergeRows(rows, changedRows) {
  if (changedRows.length === 0) return rows;
  const changedIds = new Set(changedRows.map((row) => row.id));
  return rows.filter((row) => !changedIds.has(row.id)).concat(changedRows);
}
