import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useApi } from '../lib/services.js';
import { isRefusal } from './errors.js';
import { SNAPSHOT_QUERY_KEY } from './queryClient.js';

// Almost any write adds activity and can change the alerts.
export const ACTIVITY_QUERY_KEY = ['activity'];
export const ALERTS_QUERY_KEY = ['alerts'];

const PAGE_SIZE = 30;

/** A query over a `{ items, nextCursor }` endpoint. Its `data` is the items of all loaded pages. */
export function usePagedQuery({ queryKey, path, parameters, ...queryOptions }) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) =>
      api.get(path, { limit: PAGE_SIZE, ...parameters, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...queryOptions,
  });
}

/**
 * A write through `sendRequest(api, variables)`. It settles once the portfolio and
 * `invalidatedKeys` are refetched, so the screen behind a closing form is already current. A
 * refusal refetches too, because it usually means that someone else changed the data.
 */
export function useApiMutation(sendRequest, { invalidatedKeys = [], ...mutationOptions } = {}) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    async onSettled(data, error) {
      if (!error || isRefusal(error))
        await waitWhileOnline(invalidateAfterWrite(queryClient, invalidatedKeys));
    },
    ...mutationOptions,
  });
}

export function invalidateAfterWrite(queryClient, invalidatedKeys = []) {
  const queryKeys = [SNAPSHOT_QUERY_KEY, ACTIVITY_QUERY_KEY, ALERTS_QUERY_KEY, ...invalidatedKeys];
  return Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** A refetch that loses the connection pauses until it returns, and a saved form must still close. */
async function waitWhileOnline(refetches) {
  let unsubscribe;
  const disconnection = new Promise((resolve) => {
    unsubscribe = onlineManager.subscribe((isOnline) => !isOnline && resolve());
  });
  await Promise.race([refetches, disconnection]);
  unsubscribe();
}

function selectItems({ pages }) {
  return pages.flatMap((page) => page.items);
}
