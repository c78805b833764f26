import { AppState } from 'react-native';

let openSystemViewCount = 0;

export const appState = {
  /** `listener` receives `active`, `inactive` or `background`. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },

  /** Whether the app itself opened the camera, a picker or the share sheet that now covers it. */
  isSystemViewOpen: () => openSystemViewCount > 0,
};

/** Wraps a call that shows a system view, during which Android reports `background`. */
export async function presentSystemView(present) {
  openSystemViewCount += 1;
  try {
    return await present();
  } finally {
    openSystemViewCount -= 1;
  }
}
