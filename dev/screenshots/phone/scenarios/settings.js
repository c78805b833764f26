import { SEED_PASSWORD, SEED_USERS } from '../../../seed/accounts.js';
import { createLongTextAccount } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';

export const SCENARIOS = [
  {
    name: 'admin',
    async run(phone) {
      await phone.press('Ajustes');
      await phone.capture('settings');
      await phone.press('Cerrar sesión');
      await phone.capture('settings-sign-out-dialog');
    },
  },
  {
    name: 'small',
    login: createLongTextAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press('Ajustes');
      await phone.capture('settings-small');
    },
  },
  {
    name: 'lock',
    login: null,
    async run(phone) {
      await phone.type('Correo', SEED_USERS.approver.email);
      await phone.type('Contraseña', SEED_PASSWORD);
      await phone.press('Entrar');
      await phone.waitForText('¿Proteger Lindero');
      await phone.capture('lock-offer');
      phone.page.once('dialog', (dialog) => dialog.accept());
      await phone.press('Activar');
      await phone.page.reload();
      await phone.waitForText('Desbloquear');
      await phone.capture('lock');
    },
  },
];
