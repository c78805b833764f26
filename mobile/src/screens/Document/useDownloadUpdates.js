import { useEffect } from 'react';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { useSession } from '../../lib/services.js';

/** Downloads new versions, and retries failed downloads, on reconnecting and after each synchronization. */
export function useDownloadUpdates() {
  const { downloadStore } = useSession();
  const portfolio = usePortfolio();
  const isOnline = useIsOnline();
  const { dataUpdatedAt } = useSnapshotQuery();
  useEffect(() => {
    downloadStore.synchronizeFiles(portfolio);
  }, [downloadStore, portfolio, isOnline, dataUpdatedAt]);
}
