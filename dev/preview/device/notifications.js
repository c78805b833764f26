const PERMISSION_KEY = 'notification-permission';

const subscribeToNothing = () => () => {};

/** Simulates the permission prompt. No push reaches the preview. */
export const notifications = {
  getPermission: async () => localStorage.getItem(PERMISSION_KEY) ?? 'requestable',
  async requestPermission() {
    const permission = window.confirm('Simular el permiso de notificaciones')
      ? 'granted'
      : 'denied';
    localStorage.setItem(PERMISSION_KEY, permission);
    return permission;
  },
  getPushToken: async () => ({ platform: 'android', token: 'preview' }),
  subscribeToPushToken: subscribeToNothing,
  subscribeToDeliveries: subscribeToNothing,
  subscribeToTaps: subscribeToNothing,
};
