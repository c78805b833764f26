import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { groupRows } from '@lindero/domain/collections';
import { LRUCache } from 'lru-cache';
import { fetchDocumentTypes } from '../document-types/repository.js';
import { createDocument } from '../documents/upload-service.js';
import { fetchPropertyAddresses } from '../properties/repository.js';
import {
  countEntryOutcomes,
  deleteEntriesWithoutUpload,
  fetchBatch,
  fetchEntry,
  fetchEntryPage,
  fetchLatestBatches,
  fetchMatchingBatches,
  fetchPendingEntries,
  fetchStoredCopies,
  insertBatch,
  insertEntries,
  updateEntry,
} from './batch-repository.js';
import { decideEntryState } from './entry-rules.js';
import { createPathHintFinder, indexPropertyPhrases } from './path-hints.js';
import { fetchPropertiesVersion } from './property-repository.js';

const LISTED_BATCH_COUNT = 10;
// Sending the same bytes again cannot change these refusals.
const PERMANENT_ERROR_CODES = [
  'file_too_large',
  'empty_file',
  'unsupported_file',
  'property_archived',
];

// A batch arrives in many requests, and indexing every property is most of the work of each.
const propertyIndexesByOrgId = new LRUCache({ max: 10 });

/** Continues the actor's interrupted batch of that name and size, so that both share a report. */
export function openBatch({ database, clock }, actor, { name, fileCount }) {
  const { orgId } = actor;
  const values = { name, fileCount, createdBy: actor.id };
  return database.withOrgTransaction(orgId, async (transaction) => {
    const batch = await findInterruptedBatch(transaction, orgId, values);
    if (!batch) return insertBatch(transaction, { ...values, orgId, createdAt: clock.now() });
    await deleteEntriesWithoutUpload(transaction, orgId, batch.id);
    return batch;
  });
}

/**
 * Adds `files`, each `{ path, sizeBytes, sha256 }`, to a batch. Returns their entries in the same
 * order; only those in the state `pending` need their bytes.
 */
export function addEntries({ database }, { orgId }, batchId, files) {
  return database.withOrgTransaction(orgId, async (transaction) => {
    await fetchBatch(transaction, orgId, batchId);
    const findPathHints = createPathHintFinder({
      propertyIndex: await loadPropertyIndex(transaction, orgId),
      documentTypes: await fetchDocumentTypes(transaction, orgId),
    });
    const storedCopies = await fetchStoredCopies(
      transaction,
      orgId,
      files.map(({ sha256 }) => sha256),
    );
    const pendingEntries = await fetchPendingEntries(transaction, orgId, batchId);
    const copiesByChecksum = groupRows(
      [...storedCopies, ...pendingEntries],
      ({ sha256 }) => sha256,
    );

    const entries = files.map(({ path, sizeBytes, sha256 }) => {
      const entry = { id: randomUUID(), orgId, batchId, path, sha256, ...findPathHints(path) };
      const copies = copiesByChecksum.get(sha256) ?? [];
      const decision = decideEntryState({ ...entry, sizeBytes }, copies);
      if (decision.state === 'pending') copiesByChecksum.set(sha256, [...copies, entry]);
      return { ...entry, ...decision };
    });
    const resumedPaths = new Set(
      storedCopies.filter((copy) => copy.batchId === batchId).map(({ path }) => path),
    );
    await insertEntries(
      transaction,
      entries.filter(({ state, path }) => state !== 'skipped' || !resumedPaths.has(path)),
    );
    return entries;
  });
}

/**
 * Creates the document of an entry from the stored file that `receiveFile()` resolves to, and
 * returns the entry's new state. Safe to repeat.
 */
export async function uploadEntryFile(context, actor, entryId, receiveFile) {
  const { database } = context;
  const entry = await database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchEntry(transaction, actor.orgId, entryId),
  );
  if (entry.state !== 'pending') return entry.state;
  const values = await createEntryDocument(context, actor, entry, receiveFile);
  await database.withOrgTransaction(actor.orgId, (transaction) =>
    updateEntry(transaction, actor.orgId, entryId, values),
  );
  return values.state;
}

export function listLatestBatches({ database }, { orgId }) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    const batches = [];
    for (const batch of await fetchLatestBatches(transaction, orgId, LISTED_BATCH_COUNT)) {
      batches.push(await loadOutcomeCounts(transaction, batch));
    }
    return batches;
  });
}

/** Returns `{ batch, page }`. `filters` are `{ outcome?, cursor?, limit }`. */
export function getBatchReport({ database }, { orgId }, batchId, filters) {
  return database.withOrgReadTransaction(orgId, async (transaction) => ({
    batch: await loadOutcomeCounts(transaction, await fetchBatch(transaction, orgId, batchId)),
    page: await fetchEntryPage(transaction, orgId, batchId, filters),
  }));
}

async function loadPropertyIndex(transaction, orgId) {
  const version = await fetchPropertiesVersion(transaction, orgId);
  const cachedEntry = propertyIndexesByOrgId.get(orgId);
  if (cachedEntry?.version === version) return cachedEntry.index;
  const index = indexPropertyPhrases(await fetchPropertyAddresses(transaction, orgId));
  propertyIndexesByOrgId.set(orgId, { version, index });
  return index;
}

async function findInterruptedBatch(transaction, orgId, criteria) {
  for (const batch of await fetchMatchingBatches(transaction, orgId, criteria)) {
    const { outcomeCounts } = await loadOutcomeCounts(transaction, batch);
    if (outcomeCounts.pending > 0) return batch;
  }
  return undefined;
}

async function createEntryDocument(context, actor, entry, receiveFile) {
  try {
    const document = await createDocument(context, actor, await receiveFile(), {
      origin: 'bulk',
      propertyId: entry.propertyId,
      typeId: entry.typeId,
      fileName: posix.basename(entry.path),
      idempotencyKey: entry.id,
    });
    return { state: 'uploaded', documentId: document.id };
  } catch (error) {
    if (!PERMANENT_ERROR_CODES.includes(error.code)) throw error;
    return { state: 'rejected', reason: error.message };
  }
}

/** The files that an interrupted browser never offered have no entry, and count as `pending`. */
async function loadOutcomeCounts(transaction, batch) {
  const { pending = 0, ...settledCounts } = await countEntryOutcomes(
    transaction,
    batch.orgId,
    batch.id,
  );
  const settledCount = Object.values(settledCounts).reduce((total, count) => total + count, 0);
  return {
    ...batch,
    outcomeCounts: { ...settledCounts, pending: Math.max(pending, batch.fileCount - settledCount) },
  };
}
