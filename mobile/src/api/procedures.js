import { useQuery } from '@tanstack/react-query';
import { useApi } from '../lib/services.js';
import { POLL_INTERVAL_MS } from './polling.js';
import { usePortfolio } from './portfolio.js';
import { useApiMutation } from './queries.js';

// Cancelling a procedure withdraws the requests of its expenses.
const MUTATION_OPTIONS = { invalidatedKeys: [['procedures'], ['approvals']] };

/**
 * `detailQuery` loads the timeline, expenses, comments and latest request. `procedure` is the newer
 * of its data and the snapshot's row, so it is available offline, or undefined without either.
 */
export function useProcedure(procedureId) {
  const api = useApi();
  const snapshotRow = usePortfolio().proceduresById.get(procedureId);
  const detailQuery = useQuery({
    queryKey: ['procedures', procedureId],
    queryFn: () => api.get(`/procedures/${procedureId}`),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const detail = detailQuery.data;
  const isDetailCurrent =
    detail && (!snapshotRow || Date.parse(detail.updatedAt) >= Date.parse(snapshotRow.updatedAt));
  return { procedure: isDetailCurrent ? detail : snapshotRow, detailQuery };
}

export function useCreateProcedure() {
  return useApiMutation((api, fields) => api.post('/procedures', fields));
}

export function useEditProcedure(procedureId) {
  return useApiMutation(
    (api, changes) => api.patch(`/procedures/${procedureId}`, changes),
    MUTATION_OPTIONS,
  );
}

export function useTransitionProcedure(procedureId) {
  return useApiMutation(
    (api, transition) => api.post(`/procedures/${procedureId}/transitions`, transition),
    MUTATION_OPTIONS,
  );
}

export function useAddComment(procedureId) {
  return useApiMutation(
    (api, comment) => api.post(`/procedures/${procedureId}/comments`, comment),
    MUTATION_OPTIONS,
  );
}

export function useAddExpense(procedureId) {
  return useApiMutation(
    (api, expense) => api.post(`/procedures/${procedureId}/expenses`, expense),
    MUTATION_OPTIONS,
  );
}

export function useDeleteExpense(procedureId) {
  return useApiMutation(
    (api, expenseId) => api.delete(`/procedures/${procedureId}/expenses/${expenseId}`),
    MUTATION_OPTIONS,
  );
}
