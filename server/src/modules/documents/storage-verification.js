import { createHash } from 'node:crypto';
import { fetchOrganizationIds } from '../organizations/repository.js';
import { fetchStoredFileRecords } from './repository.js';
import { listStorageKeys } from './storage-keys.js';

// An upload in progress has a file and no row yet.
const MIN_ORPHAN_AGE_MS = 3_600_000;

/** Yields `{ problem, storageKey }` for each `missing`, `corrupt` or `orphaned` file. Changes nothing. */
export async function* findStorageProblems({ database, storage, clock }) {
  const startedAt = clock.now();
  const referencedKeys = new Set();
  for (const orgId of await fetchOrganizationIds(database.directory)) {
    const records = await database.withOrgReadTransaction(orgId, (transaction) =>
      fetchStoredFileRecords(transaction, orgId),
    );
    for (const { storageKey, sha256 } of records) {
      for (const key of listStorageKeys(storageKey)) referencedKeys.add(key);
      const actualSha256 = await computeChecksum(storage, storageKey);
      if (actualSha256 !== sha256)
        yield { problem: actualSha256 ? 'corrupt' : 'missing', storageKey };
    }
  }

  for await (const { key, modifiedAt } of storage.listFiles()) {
    if (!referencedKeys.has(key) && startedAt - modifiedAt > MIN_ORPHAN_AGE_MS)
      yield { problem: 'orphaned', storageKey: key };
  }
}

/** Returns null when the file does not exist. */
async function computeChecksum(storage, key) {
  const hash = createHash('sha256');
  try {
    for await (const chunk of await storage.openReadStream(key)) hash.update(chunk);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
  return hash.digest('hex');
}
