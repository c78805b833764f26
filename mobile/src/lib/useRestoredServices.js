import { useEffect, useState } from 'react';
import { createApiClient } from '../api/client.js';
import { refreshConnectivity } from './connectivity.js';
import { createPreferenceStore } from './preferenceStore.js';
import { createSessionStore } from './sessionStore.js';

/** Returns the long-lived objects of the app, or null until their stored state is restored. */
export function useRestoredServices(device, apiUrl) {
  const [services, setServices] = useState(null);
  const [startupError, setStartupError] = useState(null);

  useEffect(() => {
    createServices({ device, apiUrl }).then(setServices, (error) => {
      device.appearance.hideSplashScreen();
      setStartupError(error);
    });
  }, [device, apiUrl]);

  useEffect(() => () => services?.sessionStore.getState().session?.close(), [services]);

  if (startupError) throw startupError;
  return services;
}

async function createServices({ device, apiUrl }) {
  await refreshConnectivity(device.network);
  const preferenceStore = await createPreferenceStore(device.storage);
  const sessionStore = createSessionStore({ device, apiUrl });
  await sessionStore.restoreSession();
  return {
    device,
    preferenceStore,
    sessionStore,
    anonymousApi: createApiClient({ device, apiUrl }),
  };
}
