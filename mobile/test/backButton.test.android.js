import { createAdmin, createPdfBytes, createProperty } from '@lindero/dev/testing/fixtures';
import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { pressBackButton } from './support/backButton.js';
import {
  createDeviceWithBiometrics,
  enableBiometricLock,
  stayInBackground,
} from './support/biometricLock.js';
import { pressControl, typeText } from './support/interactions.js';
import { holdRequests } from './support/interceptRequests.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';
import { uploadFiles } from './support/uploads.js';

const DISCARD_QUESTION = '¿Descartar los cambios?';

const exitApp = jest.spyOn(BackHandler, 'exitApp');
let admin;

beforeAll(async () => {
  admin = await createAdmin(server);
  await createProperty(admin);
});

beforeEach(() => exitApp.mockClear());

test('back leaves the app from Portafolio', async () => {
  await renderSignedInApp(admin);

  await pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});

test('back returns from another tab to Portafolio', async () => {
  await renderSignedInApp(admin);
  await pressControl('Trámites', 'tab');

  await pressBackButton();

  expect(screen.getByRole('tab', { name: 'Portafolio' })).toBeSelected();
});

test('back returns from the emailed code to the password form', async () => {
  renderApp();
  await typeText('Correo', admin.user.email);
  await pressControl('Recibir un enlace por correo');
  await screen.findByText('Revisa tu correo');

  await pressBackButton();

  expect(screen.getByText('Inicia sesión')).toBeOnTheScreen();
});

describe('with a property opened from a search', () => {
  const SEARCH_LABEL = 'Buscar inmueble o documento';

  beforeEach(async () => {
    await renderSignedInApp(admin);
    fireEvent(screen.getByLabelText(SEARCH_LABEL), 'focus');
    await typeText(SEARCH_LABEL, 'pl');
    await pressControl(/^Plaza Los Fresnos/);
  });

  test('back returns to the search', async () => {
    await pressBackButton();

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('pl');
  });

  test('a second back closes the search', async () => {
    await pressBackButton();
    await pressBackButton();

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('');
  });
});

describe("with a property's form open", () => {
  beforeEach(async () => {
    await renderSignedInApp(admin);
    await pressControl(/^Plaza Los Fresnos/);
    await pressControl('Opciones del inmueble');
    await pressControl('Editar inmueble');
  });

  test('back closes the sheet and stays on the screen', async () => {
    await pressBackButton();

    expect(screen.getByLabelText('Opciones del inmueble')).toBeOnTheScreen();
  });

  test('a second back pops the screen', async () => {
    await pressBackButton();
    await pressBackButton();

    expect(screen.getByLabelText('Ajustes')).toBeOnTheScreen();
  });

  test('back closes only the top sheet', async () => {
    await pressControl(/^Estado:/);

    await pressBackButton();

    expect(screen.getByLabelText('Nombre')).toBeOnTheScreen();
  });

  test('back asks before discarding changes', async () => {
    await typeText('Nombre', 'Torre Niza');

    await pressBackButton();

    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  test('back cancels that question and keeps the changes', async () => {
    await typeText('Nombre', 'Torre Niza');
    await pressBackButton();

    await pressBackButton();

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Torre Niza');
  });
});

describe('with the lock enabled', () => {
  let device;

  beforeEach(async () => {
    device = await renderSignedInApp(admin, { device: createDeviceWithBiometrics() });
    await pressControl('Ajustes');
    await enableBiometricLock(device);
  });

  test('back leaves the locked app instead of popping its screen', async () => {
    await stayInBackground(device, 30_000);

    await pressBackButton();

    expect(exitApp).toHaveBeenCalled();
    expect(screen.getByText('Desbloquear')).toBeOnTheScreen();
  });

  test('back does not reach a sheet that opens under the lock', async () => {
    const releaseRequests = holdRequests(device, /^POST \/documents/);
    await pressControl('Regresar');
    await uploadFiles(device, { 'predial.pdf': createPdfBytes() });
    await stayInBackground(device, 30_000);
    releaseRequests();
    await screen.findByLabelText('Ver el archivo', { includeHiddenElements: true });

    await pressBackButton();

    expect(exitApp).toHaveBeenCalled();
  });
});
