import { randomUUID } from 'node:crypto';
import { createAdmin } from '@lindero/dev/testing/fixtures';
import { describe, expect, test } from 'vitest';
import {
  askQuestion,
  getSource,
  importTexts,
  listStatutes,
  WAREHOUSE_LAW,
} from './legal-fixtures.js';
import { setUpServer } from './set-up-server.js';

const KEYS_QUESTION = '¿Cuándo devuelve las llaves el arrendatario?';
const SHARED_ARTICLE = 'Artículo 10. El arrendatario devolverá las llaves al terminar el contrato.';

function createCivilCode(slug, title, jurisdiction, ownArticle) {
  const content = `${SHARED_ARTICLE}\n${ownArticle}`;
  return { slug, title, jurisdiction, publishedOn: '2025-11-14', content };
}

const server = await setUpServer();
const admin = await createAdmin(server);
await importTexts(server, [
  createCivilCode(
    'jalisco-codigo-civil',
    'Código Civil del Estado de Jalisco',
    'Jalisco',
    'Artículo 11. Los aljibes se lavarán cada año.',
  ),
  createCivilCode(
    'cdmx-codigo-civil',
    'Código Civil para el Distrito Federal',
    'Ciudad de México',
    'ARTICULO 1,448 D.- Las azoteas son de uso común.',
  ),
  createCivilCode(
    'codigo-civil-federal',
    'Código Civil Federal',
    'federal',
    `Artículo 11. ${'Los muros se conservarán limpios.\n'.repeat(60)}Las chimeneas llevarán filtro.`,
  ),
  WAREHOUSE_LAW,
]);

async function getCitedArticles(text, jurisdiction) {
  const { citations } = await askQuestion(admin, text, jurisdiction);
  return citations.map(({ statuteSlug, article }) => `${statuteSlug} ${article}`);
}

describe('an answer', () => {
  test('cites the law, the article and its date', async () => {
    const { citations } = await askQuestion(admin, '¿Cuándo se revisan los montacargas?');

    expect(citations).toEqual([
      {
        sourceId: expect.any(String),
        label: 'Ley de Bodegas, artículo 2',
        excerpt: 'Los montacargas se revisarán cada seis meses.',
        statuteSlug: 'ley-bodegas',
        article: '2',
        title: 'Ley de Bodegas',
        jurisdiction: 'federal',
        publishedOn: '2020-03-01',
        summary: null,
      },
    ]);
  });

  test('is complete in its text', async () => {
    const { text } = await askQuestion(admin, '¿Cuándo se revisan los montacargas?');

    expect(text.split('\n')).toEqual([
      'Esto dice la ley sobre las bodegas:',
      '',
      '[1] Ley de Bodegas, artículo 2 (texto del 1 de marzo de 2020)',
      '«Los montacargas se revisarán cada seis meses.»',
    ]);
  });

  test('quotes the matching passage of a long article', async () => {
    const { citations } = await askQuestion(admin, '¿Las chimeneas llevan filtro?');

    expect(citations[0].excerpt).toMatch(/^.{0,900}Las chimeneas llevarán filtro\.$/s);
  });

  test('finds a statute term from its everyday word', async () => {
    expect(await getCitedArticles('llaves del inquilino', 'federal')).toEqual([
      'codigo-civil-federal 10',
    ]);
  });

  test('tolerates a misspelled word', async () => {
    expect(await getCitedArticles('cuando se revisan los montacragas')).toEqual(['ley-bodegas 2']);
  });

  test('cites once an article that several codes repeat', async () => {
    expect(await getCitedArticles(KEYS_QUESTION)).toEqual(['codigo-civil-federal 10']);
  });

  test('is kept in the history with its citations', async () => {
    const answer = await askQuestion(admin, KEYS_QUESTION);

    const { body } = await admin.get('/chat/legal');

    expect(body.items[0]).toEqual(answer);
  });

  test.each([
    '¿Cómo se prepara el mole poblano?',
    '¿?',
    '¿Qué dice la Ley Federal del Trabajo de los montacargas?',
  ])('to "%s" has no source', async (question) => {
    expect(await askQuestion(admin, question)).toMatchObject({
      text: 'No encontré una fuente para responder',
      citations: [],
    });
  });
});

describe('routing', () => {
  test('the selected state comes before federal law', async () => {
    expect(await getCitedArticles(KEYS_QUESTION, 'Jalisco')).toEqual(['jalisco-codigo-civil 10']);
  });

  test('a city in the question overrides the selected state', async () => {
    const articles = await getCitedArticles(`En Zapopan, ${KEYS_QUESTION}`, 'Ciudad de México');

    expect(articles).toEqual(['jalisco-codigo-civil 10']);
  });

  test.each(['Ciudad de México', 'federal'])(
    "%s never gets another state's law",
    async (jurisdiction) => {
      expect(await getCitedArticles('¿Cuándo se lavan los aljibes?', jurisdiction)).toEqual([]);
    },
  );

  test('a search of federal law alone that finds nothing asks for the state', async () => {
    const { details } = await askQuestion(admin, '¿Cuándo se lavan los aljibes?', 'federal');

    expect(details.notice).toContain('indica el estado');
  });

  test('a civil matter in a state that is not imported has no source', async () => {
    expect(await askQuestion(admin, `En Mérida, ${KEYS_QUESTION}`)).toMatchObject({
      citations: [],
      details: { notice: 'El repositorio no incluye las leyes de Yucatán.' },
    });
  });

  test('a federal matter is answered in a state that is not imported', async () => {
    const articles = await getCitedArticles('¿Cuándo se revisan los montacargas en Mérida?');

    expect(articles).toEqual(['ley-bodegas 2']);
  });

  test('an unknown jurisdiction is refused', async () => {
    const response = await admin.post('/chat/legal', {
      text: KEYS_QUESTION,
      jurisdiction: 'Texas',
    });

    expect(response.status).toBe(400);
  });
});

describe('direct lookup', () => {
  test.each([
    ['art 1448-D código civil cdmx', 'cdmx-codigo-civil 1448 D'],
    ['¿Qué dice el artículo 1,448 d del Código Civil del D.F.?', 'cdmx-codigo-civil 1448 D'],
    ['artículo 1448-D', 'cdmx-codigo-civil 1448 D'],
    ['artículo 11 del código civil', 'codigo-civil-federal 11'],
    ['qué dice el 11 del código civil de Jalisco', 'jalisco-codigo-civil 11'],
    ['CCF art. 10', 'codigo-civil-federal 10'],
    ['Artículo 4o. de la Ley de Bodegas', 'ley-bodegas 4'],
  ])('"%s" cites %s', async (question, expectedArticle) => {
    expect(await getCitedArticles(question)).toEqual([expectedArticle]);
  });

  test.each([
    ['a repealed article', 'artículo 3 de la Ley de Bodegas'],
    ['a statute that is not imported', 'artículo 2 de la Ley de Puertos'],
    ['the regulation of an imported law', 'artículo 2 del Reglamento de la Ley de Bodegas'],
    ['a state that is not imported', 'artículo 10 del código civil de Sonora'],
  ])('of %s has no source', async (description, question) => {
    expect(await getCitedArticles(question)).toEqual([]);
  });
});

describe('sources', () => {
  test('a source has its headings, official link and adjacent articles in force', async () => {
    const { citations } = await askQuestion(admin, 'artículo 2 de la Ley de Bodegas');

    expect(await getSource(admin, citations[0].sourceId)).toMatchObject({
      text: citations[0].excerpt,
      headings: ['CAPITULO I. De las bodegas'],
      officialUrl: WAREHOUSE_LAW.officialUrl,
      previous: { article: '1' },
      next: { article: '4' },
    });
  });

  test('an unknown source gives 404', async () => {
    expect((await admin.get(`/legal/sources/${randomUUID()}`)).status).toBe(404);
  });

  test('federal statutes are listed before those of each state', async () => {
    const statutes = await listStatutes(admin);

    expect(statutes.map((statute) => statute.jurisdiction)).toEqual([
      'federal',
      'federal',
      'Ciudad de México',
      'Jalisco',
    ]);
  });
});
