import { useQuery } from '@tanstack/react-query';
import { useApi } from '../lib/services.js';

export const MIN_DOCUMENT_SEARCH_LENGTH = 3;

const RESULT_LIMIT = 20;

export function useDocumentSearch(searchText) {
  const api = useApi();
  return useQuery({
    queryKey: ['documentSearch', searchText],
    queryFn: () => api.get('/documents', { q: searchText, limit: RESULT_LIMIT }),
    enabled: searchText.length >= MIN_DOCUMENT_SEARCH_LENGTH,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
