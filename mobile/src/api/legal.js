import { useQuery } from '@tanstack/react-query';
import { useApi } from '../lib/services.js';

export function useStatutes() {
  const api = useApi();
  return useQuery({
    queryKey: ['legal', 'statutes'],
    queryFn: async () => (await api.get('/legal/statutes')).items,
  });
}

export function useLegalSource(sourceId) {
  const api = useApi();
  return useQuery({
    queryKey: ['legal', 'sources', sourceId],
    queryFn: () => api.get(`/legal/sources/${sourceId}`),
  });
}
