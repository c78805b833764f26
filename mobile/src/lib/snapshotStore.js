import {
  applyChanges,
  countSnapshotRows,
  EMPTY_SNAPSHOT,
  fetchAllChanges,
} from '@lindero/domain/snapshot';
import { packDocuments, unpackDocuments } from './documentPacking.js';

export const MAX_JOURNAL_ROW_COUNT = 500;

/**
 * Keeps the organization's snapshot in files, because it outgrows Android's AsyncStorage. The base
 * file can hold megabytes, so a synchronization rewrites only a small journal of later changes.
 */
export async function createSnapshotStore({ device, api, sessionDirectory, signal }) {
  const basePath = `${sessionDirectory}/snapshot.json`;
  const journalPath = `${sessionDirectory}/snapshot-journal.json`;
  const readJson = async (path) => JSON.parse(await device.files.readText(path));
  const writeJson = (path, value) => device.files.writeText(path, JSON.stringify(value));

  // Without a readable base file, the next synchronization loads everything.
  let { snapshot, syncedAt, journal } = await readFiles().catch(() => ({}));
  let previousRun = null;

  async function readFiles() {
    const { packedDocuments, syncedAt: baseSyncedAt, ...rows } = await readJson(basePath);
    const base = { ...rows, documents: unpackDocuments(packedDocuments) };
    // The base is written first, so it is valid alone when its journal is missing or older.
    const storedJournal = await readJson(journalPath).catch(() => null);
    if (storedJournal?.baseCursor !== base.cursor)
      return { snapshot: base, syncedAt: baseSyncedAt, journal: createJournal(base) };
    return {
      snapshot: applyChanges(base, storedJournal.changes),
      syncedAt: storedJournal.syncedAt,
      journal: storedJournal,
    };
  }

  async function writeFiles(changes) {
    if (canAppendChanges(journal, changes)) {
      journal = { ...journal, changes: applyChanges(journal.changes, changes) };
    } else {
      // If this write fails, the next synchronization finds no journal and repeats it.
      journal = undefined;
      const { documents, ...rows } = snapshot;
      await writeJson(basePath, { ...rows, packedDocuments: packDocuments(documents), syncedAt });
      journal = createJournal(snapshot);
    }
    await writeJson(journalPath, { ...journal, syncedAt });
  }

  async function runSynchronization() {
    const previousSnapshot = snapshot ?? EMPTY_SNAPSHOT;
    const fetchPage = (cursor) => api.get('/sync', { cursor });
    const changes = await fetchAllChanges(fetchPage, previousSnapshot.cursor);
    snapshot = applyChanges(previousSnapshot, changes);
    syncedAt = device.now().getTime();
    // On a full disk the app stays current from memory, and the files keep their data and its age.
    if (!signal.aborted) await Promise.allSettled([writeFiles(changes)]);
    return snapshot;
  }

  return {
    /** Both return undefined before the first synchronization. */
    getSnapshot: () => snapshot,
    getSyncedAt: () => syncedAt,

    /** Resolves to the current snapshot. Runs are sequential, so the files never go back in time. */
    synchronizeSnapshot() {
      previousRun = Promise.allSettled([previousRun]).then(runSynchronization);
      return previousRun;
    },
  };
}

function createJournal({ cursor }) {
  return { baseCursor: cursor, changes: { ...EMPTY_SNAPSHOT, cursor } };
}

function canAppendChanges(journal, changes) {
  return (
    journal !== undefined &&
    !changes.isReset &&
    countSnapshotRows(journal.changes) + countSnapshotRows(changes) <= MAX_JOURNAL_ROW_COUNT
  );
}
