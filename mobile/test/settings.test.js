import { createAdmin, TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../src/constants/themes.js';
import { createTestDevice } from './support/device/index.js';
import { pressControl, typeText } from './support/interactions.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let admin;
let device;

beforeEach(async () => {
  admin = await createAdmin(server);
  device = createTestDevice();
  device.biometrics.isAvailable.mockResolvedValue(true);
});

async function openSettings() {
  await renderSignedInApp(admin, { device });
  await pressControl('Ajustes');
}

test('choosing the dark theme applies it without a restart', async () => {
  await openSettings();

  await pressControl('Oscuro', 'tab');

  expect(screen.getByText('Mariana Ríos')).toHaveStyle({ color: THEMES.dark.colors.text });
});

describe('signing out', () => {
  beforeEach(async () => {
    await openSettings();
    await pressControl('Cerrar sesión');
    await screen.findByText('¿Cerrar sesión?');
  });

  async function confirmSignOut() {
    await pressControl('Cerrar sesión');
    await screen.findByText('Inicia sesión');
  }

  test("erases the session's files", async () => {
    await confirmSignOut();

    expect(await device.files.listDirectory('session')).toEqual([]);
  });

  test('offline reaches the server at the next launch', async () => {
    await device.network.setIsConnected(false);
    await confirmSignOut();
    screen.unmount();
    await device.network.setIsConnected(true);

    renderApp({ device });

    await waitFor(async () => expect((await admin.get('/me')).status).toBe(401));
  });
});

test('the biometric lock is offered after the first sign-in', async () => {
  renderApp({ device });

  await typeText('Correo', admin.user.email);
  await typeText('Contraseña', TEST_PASSWORD);
  await pressControl('Entrar');

  expect(await screen.findByText('¿Proteger Lindero con tu rostro o huella?')).toBeOnTheScreen();
});

describe('the biometric lock', () => {
  beforeEach(async () => {
    await openSettings();
    await screen.findByText('Se pide al abrir Lindero');
    fireEvent(screen.getByLabelText('Bloqueo con rostro o huella'), 'valueChange', true);
    await waitFor(() => expect(device.biometrics.setWindowSecure).toHaveBeenCalledWith(true));
    device.biometrics.authenticate.mockResolvedValue(false);
  });

  async function stayInBackground(durationMs) {
    await device.appState.emit('background');
    device.now = () => new Date(Date.now() + durationMs);
    await device.appState.emit('active');
  }

  test('is shown at the next launch', async () => {
    screen.unmount();

    renderApp({ device });

    expect(await screen.findByText('Desbloquear')).toBeOnTheScreen();
  });

  test('hides the content in the app switcher', async () => {
    await device.appState.emit('inactive');

    expect(screen.queryByText('Mariana Ríos')).toBeNull();
  });

  test('is shown after 30 s in the background', async () => {
    await stayInBackground(30_000);

    expect(screen.getByText('Desbloquear')).toBeOnTheScreen();
  });

  test('is not triggered by five minutes in the camera', async () => {
    device.appState.isSystemViewOpen.mockReturnValue(true);

    await stayInBackground(5 * 60_000);

    expect(screen.getByText('Mariana Ríos')).toBeOnTheScreen();
  });

  test('asks before signing out', async () => {
    await stayInBackground(30_000);

    await pressControl('Cerrar sesión');

    expect(await screen.findByText('¿Cerrar sesión?')).toBeOnTheScreen();
  });

  test('returns to the same screen once passed', async () => {
    await stayInBackground(30_000);
    device.biometrics.authenticate.mockResolvedValue(true);

    await pressControl('Desbloquear');

    expect(await screen.findByText('Mariana Ríos')).toBeOnTheScreen();
  });
});
