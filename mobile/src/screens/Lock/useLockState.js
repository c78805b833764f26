import { useEffect, useState } from 'react';
import { useDevice, useSession } from '../../lib/services.js';
import { useBiometricLock } from './useBiometricLock.js';

const BACKGROUND_TIMEOUT_MS = 30_000;
// Android reports the camera and the pickers as background, and a careful scan takes minutes.
const SYSTEM_VIEW_TIMEOUT_MS = 15 * 60_000;

/** `isCovered` hides the content from the app switcher; `isLocked` also asks to unlock. */
export function useLockState() {
  const device = useDevice();
  const { isRestored } = useSession();
  const { isEnabled = false } = useBiometricLock();
  const [isLocked, setIsLocked] = useState(isEnabled && isRestored);
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let lockTimeMs = Infinity;
    const unsubscribe = device.appState.subscribe((state) => {
      const nowMs = device.now().getTime();
      const isSystemViewOpen = device.appState.isSystemViewOpen();
      setIsCovered(state === 'background' || (state === 'inactive' && !isSystemViewOpen));
      if (state === 'background') {
        lockTimeMs = Math.min(
          lockTimeMs,
          nowMs + (isSystemViewOpen ? SYSTEM_VIEW_TIMEOUT_MS : BACKGROUND_TIMEOUT_MS),
        );
      } else if (state === 'active') {
        if (nowMs >= lockTimeMs) setIsLocked(true);
        lockTimeMs = Infinity;
      }
    });
    device.biometrics.setWindowSecure(true);
    return () => {
      unsubscribe();
      device.biometrics.setWindowSecure(false);
    };
  }, [device, isEnabled]);

  async function unlockApp() {
    if (await device.biometrics.authenticate()) setIsLocked(false);
  }

  return { isLocked, isCovered, unlockApp };
}
