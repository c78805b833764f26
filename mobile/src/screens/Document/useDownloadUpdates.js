import { useEffect, useRef } from 'react';
import { usePortfolio, useSnapshotQuery } from '../../api/portfolio.js';
import { useShowToast } from '../../components/ToastProvider.js';
import { useIsOnline } from '../../lib/connectivity.js';
import { useSession } from '../../lib/services.js';

const DISK_FAILURE_TOAST = {
  text: 'No pudimos actualizar tus descargas. Libera espacio en tu teléfono',
  tone: 'danger',
};

/**
 * Downloads new versions, and retries failed downloads, on reconnecting and after each
 * synchronization. A disk failure repeats on every retry, so it is reported once a session.
 */
export function useDownloadUpdates() {
  const { downloadStore } = useSession();
  const portfolio = usePortfolio();
  const isOnline = useIsOnline();
  const { dataUpdatedAt } = useSnapshotQuery();
  const showToast = useShowToast();
  const isFailureReportedRef = useRef(false);

  useEffect(() => {
    downloadStore.synchronizeFiles(portfolio).catch(() => {
      if (!isFailureReportedRef.current) showToast(DISK_FAILURE_TOAST);
      isFailureReportedRef.current = true;
    });
  }, [downloadStore, portfolio, isOnline, dataUpdatedAt, showToast]);
}
