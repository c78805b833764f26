import { PUSH_CHANNEL_ID } from '@lindero/domain/alerts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { presentSystemView } from './appState.js';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

export const notifications = {
  /** Resolves to `granted`, `requestable` or, once only the system settings can grant it, `denied`. */
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    return convertPermission(
      await presentSystemView(() => Notifications.requestPermissionsAsync()),
    );
  },

  /** Resolves to the APNs or FCM `{ platform, token }`. */
  async getPushToken() {
    // Earlier Android versions grant the permission without `requestPermission`.
    await createChannel();
    return convertPushToken(await Notifications.getDevicePushTokenAsync());
  },

  /** `getPushToken` also triggers `listener`, so calling it from `listener` would loop. */
  subscribeToPushToken(listener) {
    const subscription = Notifications.addPushTokenListener((deviceToken) =>
      listener(convertPushToken(deviceToken)),
    );
    return () => subscription.remove();
  },

  /** Shows each push that arrives in the foreground, and calls `listener`. */
  subscribeToDeliveries(listener) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscription = Notifications.addNotificationReceivedListener(() => listener());
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  /** `listener` receives the data of each tapped push once, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(PUSH_CHANNEL_ID, {
    name: 'Alertas',
    description: 'Vencimientos, trámites y aprobaciones',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports the status `denied` before its first prompt, so `canAskAgain` decides. */
function convertPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function convertPushToken({ type, data }) {
  return { platform: type, token: data };
}
