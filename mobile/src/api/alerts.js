import { useQuery } from '@tanstack/react-query';
import { useApi } from '../lib/services.js';
import { POLL_INTERVAL_MS } from './polling.js';
import { ALERTS_QUERY_KEY, useApiMutation, usePagedQuery } from './queries.js';

/** The rows of the inbox. A null `kind` selects every kind. */
export function useAlertGroups(kind) {
  return usePagedQuery({
    queryKey: [...ALERTS_QUERY_KEY, 'groups', kind],
    path: '/alerts/groups',
    parameters: { kind },
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useGroupAlerts(groupKey) {
  return usePagedQuery({
    queryKey: [...ALERTS_QUERY_KEY, 'group', groupKey],
    path: '/alerts',
    parameters: { groupKey },
  });
}

export function useUnreadAlertCount() {
  const api = useApi();
  const { data: summary } = useQuery({
    queryKey: [...ALERTS_QUERY_KEY, 'summary'],
    queryFn: () => api.get('/alerts/summary'),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return summary?.unreadCount ?? 0;
}

export function useMarkAllAlertsRead() {
  return useApiMutation((api) => api.post('/alerts/read'));
}

export function useMarkGroupRead() {
  return useApiMutation(markGroupRead);
}

/** Takes the `targetId` of a push, which does not name its row of the inbox. */
export function useMarkTargetRead() {
  return useApiMutation(async (api, targetId) => {
    const { items } = await api.get('/alerts/groups');
    const group = items.find(({ isRead, target }) => !isRead && target.id === targetId);
    if (group) await markGroupRead(api, group.groupKey);
  });
}

/**
 * Keeps this session's token on the server equal to `pushToken`: null removes it, and undefined
 * sends nothing. Both writes are idempotent, so they run as a query, which repeats a failed one on
 * reconnection and on return to the foreground.
 */
export function usePushRegistration(pushToken) {
  const api = useApi();
  return useQuery({
    queryKey: ['pushRegistration', pushToken === null ? 'removed' : pushToken],
    queryFn: () =>
      pushToken ? api.put('/me/push-token', pushToken) : api.delete('/me/push-token'),
    enabled: pushToken !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

function markGroupRead(api, groupKey) {
  return api.post(`/alerts/groups/${groupKey}/read`);
}
