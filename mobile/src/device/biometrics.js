import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { presentSystemView } from './appState.js';

const PROMPT_OPTIONS = {
  promptMessage: 'Desbloquea Lindero',
  cancelLabel: 'Cancelar',
  fallbackLabel: 'Usar código',
};

export const biometrics = {
  isAvailable: () => isEnrolledAsync(),

  /** Resolves to whether the user passed. The system falls back to the phone's passcode. */
  async authenticate() {
    const { success } = await presentSystemView(() => authenticateAsync(PROMPT_OPTIONS));
    return success;
  },

  /** Android takes the app switcher's picture before a view can cover the screen; iOS does not. */
  async setWindowSecure(isSecure) {
    if (Platform.OS !== 'android') return;
    await (isSecure ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
