import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { usePushRegistration } from '../../api/alerts.js';
import { useSession } from '../../lib/services.js';
import { usePushSetting } from './usePushSetting.js';

const PUSH_TOKEN_QUERY_KEY = ['pushToken'];

/** Registers this phone's token while push is enabled, and removes it once the user turns push off. */
export function usePushTokenSync() {
  const { device, queryClient } = useSession();
  const { isEnabled, choice } = usePushSetting();
  const tokenQuery = useQuery({
    queryKey: PUSH_TOKEN_QUERY_KEY,
    queryFn: () => device.notifications.getPushToken(),
    enabled: isEnabled,
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  const enabledToken = isEnabled ? tokenQuery.data : undefined;
  const registrationQuery = usePushRegistration(choice === false ? null : enabledToken);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return device.notifications.subscribeToPushToken((pushToken) =>
      queryClient.setQueryData(PUSH_TOKEN_QUERY_KEY, pushToken),
    );
  }, [device, queryClient, isEnabled]);

  const currentQuery = isEnabled && !tokenQuery.data ? tokenQuery : registrationQuery;
  return { hasFailed: currentQuery.isError, retrySync: currentQuery.refetch };
}
