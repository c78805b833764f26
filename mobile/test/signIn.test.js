import { createAdmin, TEST_PASSWORD } from '@lindero/dev/testing/fixtures';
import { screen } from '@testing-library/react-native';
import { createTestDevice } from './support/device/index.js';
import { pressControl, typeText } from './support/interactions.js';
import { renderApp, renderSignedInApp } from './support/renderApp.js';
import { server } from './support/servers.js';

async function submitPassword(email, password) {
  await typeText('Correo', email);
  await typeText('Contraseña', password);
  await pressControl('Entrar');
}

/** Returns the `lindero://` URL that the link in the user's last email redirects to. */
async function followEmailedLink(account) {
  const { body: messages } = await account.get(`/test/mail?to=${account.user.email}`);
  const [path] = /\/auth\/magic-link\/open\S+/.exec(messages.at(-1).text);
  return (await account.get(path)).headers.get('location');
}

describe('acceptance check 1: blocked sign-in', () => {
  test('an email with no account is told that the company must give access', async () => {
    renderApp();

    await submitPassword('nadie@example.com', 'cualquiera');

    expect(await screen.findByText('Tu empresa debe darte acceso')).toBeOnTheScreen();
  });

  test('the screen offers no sign-up', async () => {
    renderApp();

    const buttons = await screen.findAllByRole('button');

    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual([
      'Mostrar contraseña',
      'Entrar',
      'Recibir un enlace por correo',
      '¿Olvidaste tu contraseña?',
    ]);
  });
});

describe('password sign-in', () => {
  test('leads to Portafolio', async () => {
    const admin = await createAdmin(server);
    renderApp();

    await submitPassword(admin.user.email, TEST_PASSWORD);

    expect(await screen.findByText('Aún no hay inmuebles')).toBeOnTheScreen();
  });

  test('names a wrong password', async () => {
    const admin = await createAdmin(server);
    renderApp();

    await submitPassword(admin.user.email, 'otra contraseña');

    expect(await screen.findByText('Correo o contraseña incorrectos')).toBeOnTheScreen();
  });

  test('offers a reset link by email', async () => {
    const admin = await createAdmin(server);
    renderApp();

    await typeText('Correo', admin.user.email);
    await pressControl('¿Olvidaste tu contraseña?');

    expect(await screen.findByText(/Te enviamos un enlace/)).toBeOnTheScreen();
  });
});

describe('magic link', () => {
  test('signs in with the typed code', async () => {
    const admin = await createAdmin(server);
    renderApp();
    await typeText('Correo', admin.user.email);
    await pressControl('Recibir un enlace por correo');
    await screen.findByText('Revisa tu correo');

    await typeText('Código de 8 dígitos', (await followEmailedLink(admin)).slice(-8));
    await pressControl('Entrar');

    expect(await screen.findByText('Aún no hay inmuebles')).toBeOnTheScreen();
  });

  test('signs in when the link launches the app', async () => {
    const admin = await createAdmin(server);
    await admin.post('/auth/magic-link', { email: admin.user.email });
    const device = createTestDevice();
    device.links.takeInitialUrl.mockResolvedValueOnce(await followEmailedLink(admin));

    renderApp({ device });

    expect(await screen.findByText('Aún no hay inmuebles')).toBeOnTheScreen();
  });
});

describe('a stored session', () => {
  test('ends on a 401', async () => {
    const admin = await createAdmin(server);
    const device = await renderSignedInApp(admin);
    await device.appState.emit('background');
    await admin.post('/auth/logout');

    await device.appState.emit('active');

    expect(await screen.findByText('Tu sesión terminó. Inicia sesión de nuevo')).toBeOnTheScreen();
  });

  test('is discarded after a reinstall that kept the keychain', async () => {
    const { secureStore } = await renderSignedInApp(await createAdmin(server));
    screen.unmount();

    renderApp({ device: { ...createTestDevice(), secureStore } });

    expect(await screen.findByText('Inicia sesión')).toBeOnTheScreen();
  });
});
