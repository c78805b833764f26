import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './errors.js';

export const SNAPSHOT_QUERY_KEY = ['snapshot'];
export const QUERY_CACHE_STORAGE_KEY = 'query-cache';

// Android cannot read an AsyncStorage row above 2 MB, and a character takes up to 3 bytes.
const MAX_PERSISTED_CHARACTERS = 600_000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && !isRefusal(error) && error.code !== 'timeout',
      },
      // Offline, a write fails at once with "Requiere conexión" instead of waiting.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A query with `meta: { isPersisted: false }` stays out of `storage`. */
export function createPersistOptions({ storage, userId }) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_STORAGE_KEY,
      serialize: serializeNewestQueries,
    }),
    buster: userId,
    maxAge: Infinity,
    dehydrateOptions: {
      // The default would drop a query that has data but whose last refetch failed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.isPersisted !== false,
    },
  };
}

function serializeNewestQueries({ clientState, ...persistedClient }) {
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries = [];
  let characterCount = 0;
  for (const query of newestFirst) {
    const { length } = JSON.stringify(query);
    if (characterCount + length > MAX_PERSISTED_CHARACTERS) continue;
    characterCount += length;
    queries.push(query);
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}
