import { getToday } from '@lindero/domain/calendar-dates';
import { buildPortfolio } from '@lindero/domain/portfolio';
import {
  applyChanges,
  countSnapshotRows,
  EMPTY_SNAPSHOT,
  fetchAllChanges,
  hasSameContent,
} from '@lindero/domain/snapshot';
import { LRUCache } from 'lru-cache';
import { listChanges } from './service.js';

const MAX_CACHED_ROW_COUNT = 300_000;
const PAGE_ROW_COUNT = 2000;
const EMPTY_ENTRY = { snapshot: EMPTY_SNAPSHOT, portfolio: null };

/**
 * Whole-portfolio views for reports and the assistant. Every load first applies the change feed,
 * so the result is current whichever process made the last write.
 */
export function createPortfolioCache({ database, clock }) {
  const entries = new LRUCache({
    maxSize: MAX_CACHED_ROW_COUNT,
    sizeCalculation: ({ snapshot }) => countSnapshotRows(snapshot),
    // Simultaneous first loads of one organization share this call.
    fetchMethod: (orgId) => refreshEntry(orgId, EMPTY_ENTRY),
    ignoreFetchAbort: true,
  });

  async function fetchPage(orgId, cursor) {
    const page = await listChanges({ database }, orgId, { cursor, limit: PAGE_ROW_COUNT });
    // V8 stores a wide query row as a hash table. A parsed copy is smaller and faster to scan.
    return JSON.parse(JSON.stringify(page));
  }

  async function refreshEntry(orgId, entry) {
    const changes = await fetchAllChanges(
      (cursor) => fetchPage(orgId, cursor),
      entry.snapshot.cursor,
    );
    const snapshot = applyChanges(entry.snapshot, changes);
    const today = getToday(clock.now());
    const isUnchanged =
      entry.portfolio?.today === today && hasSameContent(snapshot, entry.snapshot);
    return {
      snapshot,
      portfolio: isUnchanged ? entry.portfolio : buildPortfolio(snapshot, today, entry.portfolio),
    };
  }

  return {
    /** Returns the result of `buildPortfolio`. Requests share it, so callers must not mutate it. */
    async loadPortfolio(orgId) {
      const entry = await refreshEntry(orgId, await entries.fetch(orgId));
      entries.set(orgId, entry);
      return entry.portfolio;
    },
  };
}
