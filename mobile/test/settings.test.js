import { createAdmin, TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { THEMES } from '../src/constants/themes.js';
import {
  createDeviceWithBiometrics,
  enableBiometricLock,
  stayInBackground,
} from './support/biometricLock.js';
import { fillDisk, FULL_DISK_MESSAGE } from './support/fullDisk.js';
import { pressControl, typeText } from './support/interactions.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

let admin;
let device;

beforeEach(async () => {
  admin = await createAdmin(server);
  device = createDeviceWithBiometrics();
});

async function openSettings() {
  await renderSignedInApp(admin, { device });
  await pressControl('Ajustes');
}

test('choosing the dark theme applies it without a restart', async () => {
  await openSettings();

  await pressControl('Oscuro', 'tab');

  await screen.findByRole('tab', { name: 'Oscuro', selected: true });
  expect(screen.getByText('Mariana Ríos')).toHaveStyle({ color: THEMES.dark.colors.text });
});

test('a theme that cannot be stored is reported and not applied', async () => {
  await openSettings();
  fillDisk(device);

  await pressControl('Oscuro', 'tab');

  await screen.findByText(FULL_DISK_MESSAGE);
  expect(screen.getByRole('tab', { name: 'Automático' })).toBeSelected();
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

    await waitFor(async () => expect(await device.files.listDirectory('session')).toEqual([]));
  });

  test('reaches the server when the keychain cannot be written', async () => {
    jest.spyOn(device.secureStore, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await confirmSignOut();

    await waitFor(async () => expect((await admin.get('/me')).status).toBe(401));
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
    await enableBiometricLock(device);
  });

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
    await stayInBackground(device, 30_000);

    expect(screen.getByText('Desbloquear')).toBeOnTheScreen();
  });

  test('is not triggered by five minutes in the camera', async () => {
    device.appState.isSystemViewOpen.mockReturnValue(true);

    await stayInBackground(device, 5 * 60_000);

    expect(screen.getByText('Mariana Ríos')).toBeOnTheScreen();
  });

  test('asks before signing out', async () => {
    await stayInBackground(device, 30_000);

    await pressControl('Cerrar sesión');

    expect(await screen.findByText('¿Cerrar sesión?')).toBeOnTheScreen();
  });

  test('returns to the same screen once passed', async () => {
    await stayInBackground(device, 30_000);
    device.biometrics.authenticate.mockResolvedValue(true);

    await pressControl('Desbloquear');

    expect(await screen.findByText('Mariana Ríos')).toBeOnTheScreen();
  });
});
