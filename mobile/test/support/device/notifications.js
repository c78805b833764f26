import { randomUUID } from 'node:crypto';
import { createEventSource } from './eventSource.js';

/**
 * A test can set `permission`, `promptResult` (the user's answer to the system prompt) and
 * `launchTap` (the data of the push that launches the app).
 */
export function createNotificationsStandIn() {
  const pushTokens = createEventSource();
  const deliveries = createEventSource();
  const taps = createEventSource();
  const notifications = {
    permission: 'requestable',
    promptResult: 'granted',
    launchTap: null,
    pushToken: { platform: 'ios', token: randomUUID() },
    getPermission: async () => notifications.permission,
    requestPermission: jest.fn(async () => {
      notifications.permission = notifications.promptResult;
      return notifications.permission;
    }),
    getPushToken: jest.fn(async () => notifications.pushToken),
    subscribeToPushToken: pushTokens.subscribe,
    subscribeToDeliveries: deliveries.subscribe,
    subscribeToTaps(listener) {
      if (notifications.launchTap) listener(notifications.launchTap);
      notifications.launchTap = null;
      return taps.subscribe(listener);
    },
    emitPushToken: pushTokens.emit,
    emitDelivery: deliveries.emit,
    emitTap: taps.emit,
  };
  return notifications;
}
