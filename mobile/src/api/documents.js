import { useQuery } from '@tanstack/react-query';
import { useApi, useSession } from '../lib/services.js';
import { useApiMutation } from './queries.js';

// Procedures, approvals and due diligence reviews all link to documents.
const DEPENDENT_QUERY_KEYS = [['documents'], ['procedures'], ['approvals'], ['reviews']];

/** The document with what the snapshot lacks: the sources of its values and the other candidates. */
export function useDocument(documentId, queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: ['documents', documentId],
    queryFn: () => api.get(`/documents/${documentId}`),
    gcTime: 0,
    meta: { isPersisted: false },
    ...queryOptions,
  });
}

export function useThumbnailUri({ id, hasThumbnail }) {
  const { api, device, sessionDirectory, signal } = useSession();
  return useQuery({
    queryKey: ['documentThumbnail', id],
    async queryFn() {
      // One thumbnail is on screen at a time, so each replaces the previous one.
      const thumbnailDirectory = `${sessionDirectory}/thumbnail`;
      await device.files.deleteDirectory(thumbnailDirectory);
      const filePath = `${thumbnailDirectory}/${id}.jpg`;
      await api.downloadFile(`/documents/${id}/thumbnail`, { filePath, signal });
      return device.files.getUri(filePath);
    },
    enabled: hasThumbnail,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useConfirmDocument(documentId) {
  return useApiMutation((api, fields) => api.post(`/documents/${documentId}/confirm`, fields), {
    invalidatedKeys: DEPENDENT_QUERY_KEYS,
  });
}

export function useDeleteDocument() {
  return useApiMutation((api, documentId) => api.delete(`/documents/${documentId}`), {
    invalidatedKeys: DEPENDENT_QUERY_KEYS,
  });
}

export function useRestoreDocument() {
  return useApiMutation((api, documentId) => api.post(`/documents/${documentId}/restore`), {
    invalidatedKeys: DEPENDENT_QUERY_KEYS,
  });
}

/** Gives a property the cadastral key that was read from one of its documents. */
export function useSaveCadastralKey() {
  return useApiMutation((api, { propertyId, cadastralKey }) =>
    api.patch(`/properties/${propertyId}`, { cadastralKey }),
  );
}
