import { render, screen } from '@testing-library/react-native';
import { App } from '../../src/App.js';
import { CREDENTIALS_KEY, INSTALL_MARKER_KEY } from '../../src/lib/sessionStore.js';
import { createTestDevice } from './device/index.js';
import { server } from './servers.js';

/** Launches the whole app on `device`, and returns the device. */
export function renderApp({ device = createTestDevice(), apiUrl = server.baseUrl } = {}) {
  render(<App device={device} apiUrl={apiUrl} />);
  return device;
}

/** Launches the app with the session of the API client `account`, and waits for Portafolio. */
export async function renderSignedInApp(account, { device = createTestDevice() } = {}) {
  await device.storage.setItem(INSTALL_MARKER_KEY, 'true');
  await device.secureStore.setItem(
    CREDENTIALS_KEY,
    JSON.stringify({ token: account.token, user: account.user }),
  );
  renderApp({ device, apiUrl: account.baseUrl });
  await screen.findByLabelText('Ajustes', { includeHiddenElements: true });
  return device;
}
