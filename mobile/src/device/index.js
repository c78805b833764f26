import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { appearance } from './appearance.js';
import { appState } from './appState.js';
import { biometrics } from './biometrics.js';
import { capture } from './capture.js';
import { datePicker } from './datePicker.js';
import { files } from './files.js';
import { links } from './links.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { PdfView } from './PdfView.js';
import { shareFile } from './sharing.js';
import { downloadFile, uploadFile } from './transfers.js';

// Readable when iOS resumes an upload on a locked phone, and never restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeDevice = {
  fetch: (url, options) => fetch(url, options),
  now: () => new Date(),
  generateId: randomUUID,
  storage: AsyncStorage,
  secureStore: {
    getItem: (key) => SecureStore.getItemAsync(key),
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(key),
  },
  playSuccessHaptic: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  appearance,
  appState,
  biometrics,
  capture,
  datePicker,
  downloadFile,
  files,
  links,
  network,
  notifications,
  PdfView,
  shareFile,
  uploadFile,
};
