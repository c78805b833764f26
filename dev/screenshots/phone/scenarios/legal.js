import { askQuestion } from '../chat-steps.js';
import { SMALL_VIEWPORT } from '../phone.js';

const QUESTION = '¿Quién paga las reparaciones de un local rentado?';

// The seed's sources are one-sentence summaries, so this invented article stands in for a long one.
const EXCERPT =
  'El arrendador hará a su costa las reparaciones necesarias para que el inmueble sirva al uso convenido, dentro de los quince días siguientes al aviso del arrendatario.';
const OTHER_PARAGRAPH =
  'Este párrafo de ejemplo ocupa el lugar de una fracción del artículo y no pertenece a ninguna ley.';
const SAMPLE_FIELDS = {
  title: 'Ley de Ejemplo sobre el Arrendamiento de Inmuebles',
  summary: 'Las reparaciones necesarias corren por cuenta del arrendador.',
  excerpt: EXCERPT,
  headings: ['Título Sexto. Del arrendamiento', 'Capítulo II. Del arrendador'],
  text: [...Array(6).fill(OTHER_PARAGRAPH), EXCERPT, ...Array(3).fill(OTHER_PARAGRAPH)].join('\n'),
};

function transformResponses({ page, server }, pathGlob, transformBody) {
  return page.route(`${server.baseUrl}${pathGlob}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
}

async function serveSampleArticle(phone, sourceFields) {
  await transformResponses(phone, '/chat/legal', (answer) => ({
    ...answer,
    citations: [{ ...answer.citations[0], ...SAMPLE_FIELDS }],
    details: { topic: 'el arrendamiento', notice: null },
  }));
  await transformResponses(phone, '/legal/sources/*', (source) => ({
    ...source,
    ...SAMPLE_FIELDS,
    ...sourceFields,
  }));
}

async function openRepository(phone) {
  await phone.press('Preguntar');
  await phone.press('Repositorio legal', 'tab');
}

// The history is per user, so each scenario that asks signs in as a different one.
export const SCENARIOS = [
  {
    name: 'answer',
    async run(phone) {
      await openRepository(phone);
      await phone.waitForText(QUESTION);
      await phone.capture('legal-empty');
      await phone.press(/^Buscar en:/);
      await phone.capture('legal-jurisdictions');
      await phone.press('Federal y Ciudad de México', 'radio');
      await askQuestion(phone, QUESTION);
      await phone.capture('legal');
      await phone.scrollToText('no es asesoría legal');
      await phone.capture('legal-citations');
      await phone.press(/^Fuente 1:/);
      await phone.waitForText('Pasaje citado');
      await phone.capture('legal-source');
      await phone.press('Regresar');
      await phone.press('Leyes incluidas');
      await phone.capture('legal-statutes');
      await phone.setOffline(true);
      await phone.press(/Constitución/);
      await phone.capture('legal-source-offline');
    },
  },
  {
    name: 'small',
    login: 'member',
    viewport: SMALL_VIEWPORT,
    async run(phone) {
      await serveSampleArticle(phone, {
        hasVoidedText: true,
        isReplaced: true,
        replacement: { id: 'replacement', article: '1' },
      });
      await openRepository(phone);
      await phone.press(QUESTION);
      await phone.waitForText('Resumen automático');
      await phone.capture('legal-small');
      await phone.press(/^Fuente 1:/);
      await phone.waitForText('Pasaje citado');
      await phone.capture('legal-source-replaced-small');
    },
  },
  {
    name: 'empty-repository',
    login: 'emptyAdmin',
    async run(phone) {
      await transformResponses(phone, '/legal/statutes', (page) => ({ ...page, items: [] }));
      await openRepository(phone);
      await phone.waitForText('Aún no hay leyes');
      await phone.capture('legal-empty-repository');
      await askQuestion(phone, '¿Cómo se prepara el mole?');
      await phone.capture('legal-no-source');
      await phone.press('Leyes incluidas');
      await phone.capture('legal-statutes-empty');
    },
  },
  {
    name: 'failures',
    async run(phone) {
      await phone.failRequests(/^\/legal/);
      await openRepository(phone);
      await phone.waitForText('Reintentar');
      await phone.capture('legal-error');
      await phone.stallRequests(/^\/legal/);
      await phone.press('Reintentar');
      await phone.capture('legal-loading');
    },
  },
];
