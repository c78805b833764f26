import { hasSameContent } from '@lindero/domain/snapshot';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useSession } from '../lib/services.js';
import { SNAPSHOT_QUERY_KEY } from './queryClient.js';

export const PortfolioContext = createContext(null);

/** The query that keeps the offline snapshot current. Screens read it through `usePortfolio`. */
export function useSnapshotQuery(queryOptions) {
  const { snapshotStore } = useSession();
  return useQuery({
    queryKey: SNAPSHOT_QUERY_KEY,
    queryFn: snapshotStore.synchronizeSnapshot,
    initialData: snapshotStore.getSnapshot,
    initialDataUpdatedAt: snapshotStore.getSyncedAt,
    // The default would compare every row in depth.
    structuralSharing: (previous, next) =>
      previous && hasSameContent(previous, next) ? previous : next,
    refetchOnMount: false,
    meta: { isPersisted: false },
    ...queryOptions,
  });
}

/** Returns today's result of the domain's `buildPortfolio`. It is always available, offline too. */
export function usePortfolio() {
  return useContext(PortfolioContext);
}

/** Returns the signed-in user, with any change of role that an admin has made since. */
export function useCurrentUser() {
  const { user } = useSession();
  return usePortfolio().usersById.get(user.id);
}
