import { createAdmin, createColleague } from '../../../testing/fixtures.js';
import { createLongTextAccount } from '../long-text-account.js';
import { LARGE_VIEWPORT, SMALL_VIEWPORT } from '../phone.js';

const SEARCH_LABEL = 'Buscar inmueble o documento';

export const SCENARIOS = [
  {
    name: 'list',
    async run(phone) {
      await phone.waitForText('Plaza Los Fresnos');
      await phone.capture('portfolio');
      await phone.press(/^Vencidos \d/);
      await phone.capture('portfolio-filtered');
      await phone.press('Todos');
      await phone.type(SEARCH_LABEL, 'fresnos');
      await phone.waitForText('Clave catastral');
      await phone.capture('portfolio-search');
      await phone.type(SEARCH_LABEL, 'helipuerto');
      await phone.waitForText('Ningún documento');
      await phone.capture('portfolio-no-results');
      await phone.press('Cerrar búsqueda');
      await phone.setOffline(true);
      await phone.capture('portfolio-offline');
      await phone.type(SEARCH_LABEL, 'chapalta');
      await phone.waitForText('Inmuebles parecidos');
      await phone.capture('portfolio-search-offline');
    },
  },
  {
    name: 'empty',
    login: 'emptyAdmin',
    async run(phone) {
      await phone.waitForText('Aún no hay inmuebles');
      await phone.capture('portfolio-empty');
      await phone.press('Nuevo inmueble');
      await phone.capture('property-form');
      await phone.type('Nombre', 'Torre Niza');
      await phone.press('Guardar inmueble');
      await phone.capture('property-form-invalid');
      await phone.press(/^Estado:/);
      await phone.capture('property-form-states');
      await phone.press('Ciudad de México', 'radio');
      await phone.press('Cerrar');
      await phone.capture('discard-dialog');
    },
  },
  {
    name: 'empty-member',
    login: async (server) => createColleague(await createAdmin(server), 'member'),
    async run(phone) {
      await phone.waitForText('Aún no hay inmuebles');
      await phone.capture('portfolio-empty-member');
    },
  },
  {
    name: 'first-sync',
    async run(phone) {
      await phone.stallRequests(/sync/);
      await phone.page.reload();
      await phone.waitForText('Portafolio');
      await phone.capture('portfolio-loading');
      await phone.failRequests(/sync/);
      await phone.page.reload();
      await phone.waitForText('Reintentar');
      await phone.capture('portfolio-error');
    },
  },
  {
    name: 'small',
    login: createLongTextAccount,
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await phone.waitForText('1 vencido');
      await phone.capture('portfolio-small');
      await phone.press(/^Centro Comercial/);
      await phone.capture('property-small');
    },
  },
  {
    name: 'large',
    login: 'member',
    viewport: LARGE_VIEWPORT,
    async run(phone) {
      await phone.waitForText('Plaza Los Fresnos');
      await phone.capture('portfolio-member-large');
      await phone.press(/^Plaza Los Fresnos/);
      await phone.capture('property-member-large');
    },
  },
];
