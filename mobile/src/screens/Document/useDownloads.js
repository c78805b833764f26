import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { usePortfolio } from '../../api/portfolio.js';
import { resolveSelectedDocument } from '../../lib/downloads/downloadRules.js';
import { useSession } from '../../lib/services.js';

export function useDownloadState(selectValue) {
  return useStore(useSession().downloadStore, selectValue);
}

/**
 * Returns `{ status, isInExpediente }`. `status` is `downloaded`, `downloading`, `pending` (selected
 * but waiting for a retry) or `none`, which includes a file that is only cached.
 */
export function useDownloadStatus(document) {
  const portfolio = usePortfolio();
  const selection = useDownloadState((state) => state.selection);
  const isStored = useDownloadState(({ filesById }) => document.id in filesById);
  const isTransferring = useDownloadState(({ percentsById }) => document.id in percentsById);
  const isSelected = useMemo(
    () =>
      selection.documents.some(
        (other) => resolveSelectedDocument(other, portfolio)?.id === document.id,
      ),
    [selection, portfolio, document.id],
  );
  const isInExpediente =
    document.state === 'filed' && selection.propertyIds.includes(document.propertyId);

  if (!isSelected && !isInExpediente) return { status: 'none', isInExpediente };
  if (isStored) return { status: 'downloaded', isInExpediente };
  return { status: isTransferring ? 'downloading' : 'pending', isInExpediente };
}

/** Returns the stored `file` of `document`, if any, and the `query` that downloads it. */
export function useDocumentFile(document, queryOptions) {
  const { downloadStore } = useSession();
  const file = useDownloadState(({ filesById }) => filesById[document.id]);
  const query = useQuery({
    // A file that is freed while its screen is mounted changes the key, and is loaded again.
    queryKey: ['documentFile', document.id, { isStored: file !== undefined }],
    queryFn: () => downloadStore.loadFile(document),
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    gcTime: 0,
    meta: { isPersisted: false },
    ...queryOptions,
  });
  return { file, query };
}
