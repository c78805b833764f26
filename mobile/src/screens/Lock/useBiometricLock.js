import { useQuery } from '@tanstack/react-query';
import { useDevice, usePreference, useSession } from '../../lib/services.js';

/** `isEnabled` is undefined until the user has decided. */
export function useBiometricLock() {
  const { biometrics } = useDevice();
  const { user } = useSession();
  const [isEnabled, saveIsEnabled] = usePreference(`biometricLock:${user.id}`);
  const { data: isAvailable = false } = useQuery({
    queryKey: ['biometricsAvailability'],
    queryFn: () => biometrics.isAvailable(),
    networkMode: 'always',
    meta: { isPersisted: false },
  });

  /** Turning the lock on first proves that the user can pass it. */
  async function setIsEnabled(shouldEnable) {
    await saveIsEnabled(shouldEnable && (await biometrics.authenticate()));
  }

  return { isAvailable, isEnabled, setIsEnabled };
}
