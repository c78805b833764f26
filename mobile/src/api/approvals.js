import { useQuery } from '@tanstack/react-query';
import { useApi, useDevice } from '../lib/services.js';
import { POLL_INTERVAL_MS } from './polling.js';
import { WORKFLOW_QUERY_KEYS } from './procedures.js';
import { useApiMutation, usePagedQuery } from './queries.js';

const MUTATION_OPTIONS = { invalidatedKeys: WORKFLOW_QUERY_KEYS };

const LIST_PARAMETERS = {
  pending: { state: 'pending' },
  mine: { mine: true },
  resolved: { state: 'resolved' },
};

/** `listName` is `pending`, `mine` or `resolved`. */
export function useApprovals(listName, queryOptions) {
  return usePagedQuery({
    queryKey: ['approvals', 'list', listName],
    path: '/approvals',
    parameters: LIST_PARAMETERS[listName],
    refetchInterval: POLL_INTERVAL_MS,
    ...queryOptions,
  });
}

export function useApproval(approvalId) {
  const api = useApi();
  return useQuery({
    queryKey: ['approvals', 'detail', approvalId],
    queryFn: () => api.get(`/approvals/${approvalId}`),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Its `data` is the document's requests, latest first. */
export function useDocumentApprovals(documentId) {
  const api = useApi();
  return useQuery({
    queryKey: ['approvals', 'document', documentId],
    queryFn: async () => (await api.get(`/documents/${documentId}/approvals`)).items,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useApprovalSummary(queryOptions) {
  const api = useApi();
  return useQuery({
    queryKey: ['approvals', 'summary'],
    queryFn: () => api.get('/approvals/summary'),
    ...queryOptions,
  });
}

/** Returns the number of pending requests that the user can decide. */
export function usePendingApprovalCount() {
  return useApprovalSummary({ refetchInterval: POLL_INTERVAL_MS }).data?.decidableCount ?? 0;
}

export function useRequestApproval() {
  return useApiMutation((api, fields) => api.post('/approvals', fields), MUTATION_OPTIONS);
}

export function useDecideApproval(approvalId) {
  const device = useDevice();
  return useApiMutation(
    (api, decision) => api.post(`/approvals/${approvalId}/decision`, decision),
    {
      ...MUTATION_OPTIONS,
      onSuccess() {
        device.playSuccessHaptic();
      },
    },
  );
}

export function useWithdrawApproval(approvalId) {
  return useApiMutation((api) => api.post(`/approvals/${approvalId}/withdrawal`), MUTATION_OPTIONS);
}
