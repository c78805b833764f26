import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { SMALL_VIEWPORT } from '../phone.js';
import { createLongWorkflowAccount } from '../workflow-accounts.js';

const TAB_NAME = /^Aprobaciones/;

export const SCENARIOS = [
  {
    name: 'list',
    async run(phone) {
      await phone.press(TAB_NAME, 'tab');
      await phone.waitForText('Es tu solicitud');
      await phone.capture('approvals');
      await phone.press('Aprobar Refrendo de licencia');
      await phone.capture('approval-confirmation');
      await phone.press('Cancelar');
      await phone.press('Rechazar Refrendo de licencia');
      await phone.press('Rechazar solicitud');
      await phone.capture('approval-rejection');
      await phone.press('Cerrar');
      await phone.press('Resueltas', 'tab');
      await phone.waitForText('Rechazada');
      await phone.capture('approvals-resolved');
      await phone.setOffline(true);
      await phone.press('Pendientes', 'tab');
      await phone.capture('approvals-offline');
    },
  },
  {
    name: 'member',
    login: 'otherMember',
    async run(phone) {
      await phone.press(TAB_NAME, 'tab');
      await phone.waitForText('Retirar solicitud');
      await phone.capture('approvals-member');
    },
  },
  {
    name: 'empty',
    login: 'emptyAdmin',
    async run(phone) {
      await phone.press(TAB_NAME, 'tab');
      await phone.waitForText('Nada por aprobar');
      await phone.capture('approvals-empty');
      await phone.stallRequests(/approvals/);
      await phone.press('Mis solicitudes', 'tab');
      await phone.capture('approvals-loading');
      await phone.failRequests(/approvals/);
      await phone.press('Resueltas', 'tab');
      await phone.waitForText('Reintentar');
      await phone.capture('approvals-error');
    },
  },
  {
    name: 'document',
    login: createPropertyLogin(fileLicence),
    async run(phone) {
      await phone.press(/^Plaza Los Fresnos/);
      await phone.press(/^Licencia de funcionamiento/);
      await phone.press('Solicitar aprobación');
      await phone.press('Enviar solicitud');
      await phone.scrollToText('Retirar solicitud');
      await phone.capture('document-approval');
    },
  },
  {
    name: 'small',
    login: createLongWorkflowAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.press(TAB_NAME, 'tab');
      await phone.waitForText('Incluye derechos');
      await phone.capture('approvals-small');
    },
  },
];
