import { getSuccessBody } from '../../../testing/api-client.js';
import { createPropertyLogin, fileLicence } from '../document-accounts.js';
import { createLongTextAccount } from '../long-text-account.js';
import { SMALL_VIEWPORT } from '../phone.js';

export const SCENARIOS = [
  {
    name: 'report',
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.waitForText('Financiamiento');
      await phone.capture('reports');
      await phone.scrollToText('Costo de trámites abiertos');
      await phone.capture('reports-months');
      await phone.scrollToText('En regla por tipo de documento');
      await phone.capture('reports-compliance');
      await phone.press(/trámites abiertos/);
      await phone.capture('reports-procedures');
      await phone.press('Regresar');
      await phone.press(/^Jalisco:/);
      await phone.capture('reports-slots');
    },
  },
  {
    name: 'export',
    async run(phone) {
      await phone.stallRequests(/^\/(reports|reviews)/);
      await phone.press('Reportes', 'tab');
      await phone.capture('reports-loading');
      await phone.press('Exportar');
      await phone.capture('export-menu');
      await phone.press('Reporte en PDF');
      await phone.capture('export-progress');
      await phone.press('Cancelar');
      await phone.setOffline(true);
      await phone.press('Exportar');
      await phone.press('Libro de Excel');
      await phone.capture('export-offline');
    },
  },
  {
    name: 'offline',
    async run(phone) {
      await phone.waitForText('Plaza Los Fresnos');
      await phone.setOffline(true);
      await phone.press('Reportes', 'tab');
      await phone.capture('reports-offline');
      await phone.failRequests(/^\/reviews/);
      await phone.setOffline(false);
      await phone.waitForText('Reintentar');
      await phone.capture('reports-error');
    },
  },
  {
    name: 'empty',
    login: 'emptyAdmin',
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.capture('reports-empty');
    },
  },
  {
    name: 'empty-list',
    login: createPropertyLogin(fileLicence),
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.press('Vencidos: 0');
      await phone.capture('reports-slots-empty');
    },
  },
  {
    name: 'small',
    viewport: SMALL_VIEWPORT,
    async login(server) {
      const admin = await createLongTextAccount(server);
      await getSuccessBody(
        admin.post('/test/large-portfolio', {
          user: admin.user,
          propertyCount: 300,
          documentsPerProperty: 12,
        }),
      );
      return admin;
    },
    async run(phone) {
      await phone.press('Reportes', 'tab');
      await phone.waitForText('Aún no hay revisiones');
      await phone.capture('reports-small');
      await phone.scrollToText('Vencimientos por mes');
      await phone.capture('reports-months-small');
      await phone.press(/^Vencidos:/);
      await phone.capture('reports-slots-small');
    },
  },
];
