import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Emits the native event of Android's back button. Without a handler, it calls `BackHandler.exitApp`. */
export function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** A `describe` that only the Android preset runs, because iOS has no back button. */
export function describeOnAndroid(title, defineTests) {
  if (Platform.OS === 'android') describe(title, defineTests);
}
