import * as Linking from 'expo-linking';

let isInitialUrlTaken = false;

export const links = {
  /** Resolves to the URL that launched the app, and to null on later calls. */
  async takeInitialUrl() {
    if (isInitialUrlTaken) return null;
    isInitialUrlTaken = true;
    return Linking.getInitialURL();
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
