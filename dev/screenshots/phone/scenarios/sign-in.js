import { SEED_USERS } from '../../../seed/accounts.js';
import { SMALL_VIEWPORT } from '../phone.js';

export const SCENARIOS = [
  {
    name: 'states',
    login: null,
    async run(phone) {
      await phone.waitForText('Inicia sesión');
      await phone.capture('sign-in');
      await phone.press('Entrar');
      await phone.capture('sign-in-invalid');
      await phone.type('Correo', 'nadie@empresa.mx');
      await phone.type('Contraseña', 'una contraseña');
      await phone.press('Entrar');
      await phone.waitForText('Tu empresa debe darte acceso');
      await phone.capture('sign-in-blocked');
      await phone.type('Correo', SEED_USERS.member.email);
      await phone.press('¿Olvidaste tu contraseña?');
      await phone.waitForText('Te enviamos un enlace');
      await phone.capture('sign-in-password-reset');
      await phone.press('Recibir un enlace por correo');
      await phone.type('Código de 8 dígitos', '48201937');
      await phone.capture('sign-in-code');
      await phone.press('Entrar');
      await phone.page.getByRole('alert').waitFor();
      await phone.capture('sign-in-code-invalid');
    },
  },
  {
    name: 'expired',
    async run(phone) {
      await phone.page.route(/\/sync/, (route) => route.fulfill({ status: 401, json: {} }));
      await phone.page.reload();
      await phone.waitForText('Tu sesión terminó');
      await phone.capture('sign-in-expired');
    },
  },
  {
    name: 'small',
    login: null,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.waitForText('Inicia sesión');
      await phone.capture('sign-in-small');
    },
  },
];
