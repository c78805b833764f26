export function usePushNotifications() {}
