import { biometrics } from './biometrics.js';
import { Calendar } from './Calendar.js';
import { capture } from './capture.js';
import { downloadFile, files, uploadFile } from './files.js';
import { notifications } from './notifications.js';
import { loadPdfLibrary, PdfView } from './PdfView.js';

const storage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserDevice = {
  fetch: (url, options) => fetch(url, options),
  now: () => new Date(),
  generateId: () => crypto.randomUUID(),
  storage,
  secureStore: storage,
  playSuccessHaptic: () => {},
  appearance: { hideSplashScreen: () => {}, applyTheme: () => {} },
  appState: {
    subscribe: (listener) =>
      subscribeToWindow(['visibilitychange'], () =>
        listener(document.hidden ? 'background' : 'active'),
      ),
    isSystemViewOpen: () => false,
  },
  network: {
    getIsConnected: async () => navigator.onLine,
    subscribe: (listener) =>
      subscribeToWindow(['online', 'offline'], () => listener(navigator.onLine)),
  },
  links: {
    takeInitialUrl: async () => null,
    subscribe: () => () => {},
    openUrl: async (url) => window.open(url),
    openSettings: async () => {},
  },
  datePicker: { Calendar },
  async shareFile({ filePath }) {
    Object.assign(document.createElement('a'), {
      href: files.getUri(filePath),
      download: filePath.split('/').at(-1),
    }).click();
  },
  async downloadFile(options) {
    // A downloaded PDF must open offline, when PDFium could no longer be fetched.
    await loadPdfLibrary();
    return downloadFile(options);
  },
  biometrics,
  capture,
  files,
  notifications,
  PdfView,
  uploadFile,
};

function subscribeToWindow(eventNames, listener) {
  const controller = new AbortController();
  for (const eventName of eventNames)
    window.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}
