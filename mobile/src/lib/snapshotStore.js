import { applyChanges, countSnapshotRows, EMPTY_SNAPSHOT } from '@lindero/domain/snapshot';

const MAX_JOURNAL_ROW_COUNT = 500;

/**
 * Keeps the organization's snapshot in files, because it outgrows Android's AsyncStorage. The base
 * file can hold megabytes, so a synchronization rewrites only a small journal of later changes.
 */
export async function createSnapshotStore({ device, api, sessionDirectory, signal }) {
  const basePath = `${sessionDirectory}/snapshot.json`;
  const journalPath = `${sessionDirectory}/snapshot-journal.json`;
  let state = await readState();
  let previousRun = null;

  async function readState() {
    try {
      const base = JSON.parse(await device.files.readText(basePath));
      const journal = JSON.parse(await device.files.readText(journalPath));
      if (journal.baseCursor === base.cursor)
        return { snapshot: applyChanges(base, journal.changes), journal };
      return null;
    } catch {
      // Without both files intact, the next synchronization loads everything.
      return null;
    }
  }

  async function fetchChanges() {
    let snapshot = state?.snapshot ?? EMPTY_SNAPSHOT;
    let changes = state?.journal.changes ?? null;
    let page;
    do {
      page = await api.get('/sync', { cursor: snapshot.cursor });
      snapshot = applyChanges(snapshot, page);
      const isJournalUsable =
        changes !== null &&
        !page.isReset &&
        countSnapshotRows(changes) + countSnapshotRows(page) <= MAX_JOURNAL_ROW_COUNT;
      changes = isJournalUsable ? applyChanges(changes, page) : null;
    } while (page.hasMore);
    return { snapshot, changes };
  }

  async function runSynchronization() {
    const { snapshot, changes } = await fetchChanges();
    if (signal.aborted) return snapshot;
    const syncedAt = device.now().getTime();
    const journal = changes
      ? { ...state.journal, changes, syncedAt }
      : {
          baseCursor: snapshot.cursor,
          changes: { ...EMPTY_SNAPSHOT, cursor: snapshot.cursor },
          syncedAt,
        };
    if (!changes) await device.files.writeText(basePath, JSON.stringify(snapshot));
    await device.files.writeText(journalPath, JSON.stringify(journal));
    state = { snapshot, journal };
    return snapshot;
  }

  return {
    /** Both return undefined before the first synchronization. */
    getSnapshot: () => state?.snapshot,
    getSyncedAt: () => state?.journal.syncedAt,

    /** Resolves to the current snapshot. Runs are sequential, so the files never go back in time. */
    synchronizeSnapshot() {
      previousRun = Promise.allSettled([previousRun]).then(runSynchronization);
      return previousRun;
    },
  };
}
