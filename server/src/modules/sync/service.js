import { EMPTY_SNAPSHOT, SNAPSHOT_COLLECTIONS } from '@lindero/domain/snapshot';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../../pagination.js';
import { fetchOrganization } from '../organizations/repository.js';
import { fetchChangedRows } from './repository.js';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/**
 * `version` is the organization's change_version when the snapshot was last complete, or when its
 * first page was read. `positions` holds the last row sent of each collection while pages remain,
 * and is null once the snapshot is complete.
 */
const cursorSchema = z.object({
  orgId: z.guid(),
  version: z.int(),
  positions: z
    .record(z.enum(SNAPSHOT_COLLECTIONS), z.object({ changeVersion: z.int(), id: z.guid() }))
    .nullable(),
});

/**
 * Returns the next page of the change feed: at most `limit` rows that changed after
 * `encodedCursor`. A snapshot is consistent only after a page whose `hasMore` is false.
 */
export function listChanges({ database }, orgId, { cursor: encodedCursor, limit }) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const organization = await fetchOrganization(transaction, orgId);
    const clientCursor = encodedCursor ? decodeCursor(encodedCursor, cursorSchema) : null;
    const isReset = !canResumeFeed(clientCursor, organization);
    const completeCursor = { orgId, version: organization.changeVersion, positions: null };
    const cursor = isReset
      ? { ...completeCursor, positions: createPositionsAfter(-1) }
      : clientCursor;

    const page = {
      ...EMPTY_SNAPSHOT,
      organization,
      isReset,
      hasMore: false,
      cursor: encodeCursor(completeCursor),
    };
    if (page.cursor === encodedCursor) return page;

    const positions = cursor.positions ?? createPositionsAfter(cursor.version);
    let remainingRowCount = limit;
    for (const collection of SNAPSHOT_COLLECTIONS) {
      const rows = await fetchChangedRows(transaction, orgId, {
        collection,
        position: positions[collection],
        limit: remainingRowCount,
      });
      const { changeVersion, id } = rows.at(-1) ?? positions[collection];
      page[collection] = rows;
      positions[collection] = { changeVersion, id };
      remainingRowCount -= rows.length;
      if (remainingRowCount === 0)
        return { ...page, hasMore: true, cursor: encodeCursor({ ...cursor, positions }) };
    }
    return page;
  });
}

/** False when the client missed a deletion that is now purged, or is ahead of a restored backup. */
function canResumeFeed(cursor, organization) {
  return (
    cursor?.orgId === organization.id &&
    cursor.version >= organization.purgedChangeVersion &&
    cursor.version <= organization.changeVersion
  );
}

function createPositionsAfter(changeVersion) {
  return Object.fromEntries(
    SNAPSHOT_COLLECTIONS.map((collection) => [collection, { changeVersion, id: MAX_UUID }]),
  );
}
