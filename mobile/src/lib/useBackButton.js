import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** False under the lock screen, where an overlay can open and so subscribe later than the lock. */
export const IsBackButtonEnabledContext = createContext(true);

/** Calls `onPress` for Android's back button, and overrides the handlers mounted earlier. */
export function useBackButton(onPress, { isActive = true } = {}) {
  const isEnabled = useContext(IsBackButtonEnabledContext) && isActive;
  const handlePress = useEffectEvent(() => {
    if (isEnabled) onPress();
    return isEnabled;
  });

  // Subscribes once, because the latest subscription runs first and must be the top overlay's.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, []);
}
