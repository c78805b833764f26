import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApi } from '../lib/services.js';
import { useIdempotentPost } from './idempotentPost.js';
import { POLL_INTERVAL_MS } from './polling.js';
import { usePortfolio } from './portfolio.js';
import { useApiMutation } from './queries.js';

// A request changes the stage of its procedure, and cancelling a procedure withdraws its requests.
export const WORKFLOW_QUERY_KEYS = [['procedures'], ['approvals']];

const MUTATION_OPTIONS = { invalidatedKeys: WORKFLOW_QUERY_KEYS };

/**
 * `detailQuery` loads the timeline, expenses, comments and latest request. `procedure` is its data,
 * or the snapshot's row when that data is missing or is outdated and cannot be refetched. Without
 * either, it is undefined.
 */
export function useProcedure(procedureId) {
  const api = useApi();
  const snapshotRow = usePortfolio().proceduresById.get(procedureId);
  const detailQuery = useQuery({
    queryKey: ['procedures', procedureId],
    queryFn: () => api.get(`/procedures/${procedureId}`),
    refetchInterval: POLL_INTERVAL_MS,
  });
  const { data: detail, isPaused, isError, refetch } = detailQuery;
  const isOutdated =
    Boolean(detail && snapshotRow) &&
    Date.parse(detail.updatedAt) < Date.parse(snapshotRow.updatedAt);

  useEffect(() => {
    if (isOutdated) refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  const usesSnapshot = !detail || (isOutdated && (isPaused || isError));
  return { procedure: usesSnapshot ? snapshotRow : detail, detailQuery };
}

export function useCreateProcedure() {
  return useApiMutation(useIdempotentPost('/procedures'));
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
  return useApiMutation(useIdempotentPost(`/procedures/${procedureId}/comments`), MUTATION_OPTIONS);
}

export function useAddExpense(procedureId) {
  return useApiMutation(useIdempotentPost(`/procedures/${procedureId}/expenses`), MUTATION_OPTIONS);
}

export function useDeleteExpense(procedureId) {
  return useApiMutation(
    (api, expenseId) => api.delete(`/procedures/${procedureId}/expenses/${expenseId}`),
    MUTATION_OPTIONS,
  );
}
