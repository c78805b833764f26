import { PUSH_CHANNEL_ID } from '@lindero/domain/alerts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { notifications } from './notifications.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

  expect(await notifications.getPermission()).toBe(expected);
});

test('on Android, the channel exists before the permission prompt', async () => {
  const calls = [];
  jest.replaceProperty(Platform, 'OS', 'android');
  Notifications.setNotificationChannelAsync.mockImplementation(async (channelId) =>
    calls.push(channelId),
  );
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { status: 'granted' };
  });

  await notifications.requestPermission();

  expect(calls).toEqual([PUSH_CHANNEL_ID, 'prompt']);
});

test('the push token has the fields of PUT /me/push-token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await notifications.getPushToken()).toEqual({ platform: 'ios', token: 'a1b2' });
});

test('a push in the foreground shows a banner', async () => {
  notifications.subscribeToDeliveries(jest.fn());

  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('the tap that launched the app is delivered and cleared', () => {
  const data = { targetType: 'inbox' };
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
