import { useQuery } from '@tanstack/react-query';
import { usePreference, useSession } from '../../lib/services.js';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/**
 * Push is enabled when the system's `permission` is granted, unless the user turned it off on this
 * phone. `choice` is that setting: true, false, or undefined until the user makes it.
 */
export function usePushSetting() {
  const { device, user, queryClient } = useSession();
  const [choice, setChoice] = usePreference(`push:${user.id}`);
  // A query refetches on return to the foreground, which detects a change in the system settings.
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => device.notifications.getPermission(),
    networkMode: 'always',
    meta: { isPersisted: false },
  });

  async function setIsEnabled(isEnabled) {
    await setChoice(isEnabled);
    if (isEnabled && permission === 'denied') await device.links.openSettings();
    if (isEnabled && permission === 'requestable')
      queryClient.setQueryData(
        PERMISSION_QUERY_KEY,
        await device.notifications.requestPermission(),
      );
  }

  return {
    permission,
    choice,
    isEnabled: permission === 'granted' && choice !== false,
    setIsEnabled,
  };
}
