import { preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { appState } from './appState.js';
import { biometrics } from './biometrics.js';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: false, error: 'user_cancel' })),
}));
jest.mock('expo-screen-capture', () => ({ preventScreenCaptureAsync: jest.fn() }));

test('a cancelled prompt does not authenticate', async () => {
  expect(await biometrics.authenticate()).toBe(false);
});

test('the prompt counts as a system view only while it is open', async () => {
  const authentication = biometrics.authenticate();
  const wasOpen = appState.isSystemViewOpen();

  await authentication;

  expect([wasOpen, appState.isSystemViewOpen()]).toEqual([true, false]);
});

test('only Android blocks screen capture', async () => {
  await biometrics.setWindowSecure(true);

  expect(preventScreenCaptureAsync).toHaveBeenCalledTimes(Platform.select({ android: 1, ios: 0 }));
});
