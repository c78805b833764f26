import { SMALL_VIEWPORT } from '../phone.js';
import { createLongWorkflowAccount, createRenewalAccount } from '../workflow-accounts.js';

export const SCENARIOS = [
  {
    name: 'inbox',
    async run(phone) {
      await phone.press(/^Alertas/);
      await phone.waitForText('Solicitud por aprobar');
      await phone.capture('alerts-push-offer');
      await phone.press('Ahora no');
      await phone.capture('alerts');
      await phone.stallRequests(/alerts/);
      await phone.press('Vencimientos');
      await phone.capture('alerts-loading');
      await phone.failRequests(/alerts/);
      await phone.press('Trámites');
      await phone.waitForText('Reintentar');
      await phone.capture('alerts-error');
      await phone.setOffline(true);
      await phone.press('Todas');
      await phone.capture('alerts-offline');
    },
  },
  {
    name: 'group',
    login: createRenewalAccount,
    async run(phone) {
      await phone.press(/^Alertas/);
      await phone.press('Ahora no');
      await phone.press(/^2 licencias/);
      await phone.waitForText('Ver trámite');
      await phone.capture('alert-group');
      await phone.press('Regresar');
      await phone.press('Trámites');
      await phone.waitForText('Sin alertas');
      await phone.capture('alerts-empty');
    },
  },
  {
    name: 'settings',
    async run(phone) {
      await phone.press('Ajustes');
      // Playwright dismisses the simulated prompt, which denies the permission.
      await phone.press('Notificaciones', 'switch');
      await phone.waitForText('Abrir ajustes del teléfono');
      await phone.capture('settings-notifications-denied');
      await phone.press(/^Avisos de vencimiento/);
      await phone.capture('settings-lead-days');
    },
  },
  {
    name: 'small',
    login: createLongWorkflowAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press(/^Alertas/);
      await phone.waitForText('Solicitud por aprobar');
      await phone.capture('alerts-small');
      await phone.press(/^Solicitud por aprobar/);
      await phone.waitForText('Incluye derechos');
      await phone.capture('approval-small');
      await phone.press(/^Aprobar/);
      await phone.press('Sí, aprobar');
      await phone.waitForText('Solicitud aprobada');
      await phone.capture('approval-approved-small');
    },
  },
];
