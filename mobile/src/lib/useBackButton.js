import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Calls `onPress` for Android's back button, and overrides the handlers mounted earlier. */
export function useBackButton(onPress) {
  const handlePress = useEffectEvent(onPress);

  // Subscribes once, because the latest subscription runs first and must be the top overlay's.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
