import { randomUUID } from 'node:crypto';
import { createFileStandIns } from '@lindero/dev/stand-ins/memory-files';
import { createMemoryStorage } from '@lindero/dev/stand-ins/memory-storage';
import { createBiometricsStandIn } from './biometrics.js';
import { createCaptureStandIn } from './capture.js';
import { createEventSource } from './eventSource.js';
import { createNotificationsStandIn } from './notifications.js';
import { PdfView } from './PdfView.js';

/** A phone in memory. Pass the same one to a second `renderApp` to simulate a restart. */
export function createTestDevice() {
  const device = {
    fetch: globalThis.nodeFetch,
    now: () => new Date(),
    generateId: randomUUID,
    storage: createMemoryStorage(),
    secureStore: createMemoryStorage(),
    playSuccessHaptic: jest.fn(),
    shareFile: jest.fn(),
    appearance: { hideSplashScreen: jest.fn(), applyTheme: jest.fn() },
    appState: { ...createEventSource(), isSystemViewOpen: jest.fn(() => false) },
    datePicker: { openDialog: jest.fn() },
    links: {
      ...createEventSource(),
      takeInitialUrl: jest.fn(async () => null),
      openUrl: jest.fn(),
      openSettings: jest.fn(),
    },
    network: createNetworkStandIn(),
    biometrics: createBiometricsStandIn(),
    notifications: createNotificationsStandIn(),
    PdfView,
    ...createFileStandIns({
      fetch: (...args) => device.fetch(...args),
      createUri: () => `file:///${randomUUID()}`,
    }),
  };
  return Object.assign(device, { capture: createCaptureStandIn(device) });
}

function createNetworkStandIn() {
  const { subscribe, emit } = createEventSource();
  let isConnected = true;
  return {
    subscribe,
    getIsConnected: async () => isConnected,
    setIsConnected(value) {
      isConnected = value;
      return emit(value);
    },
  };
}
