import { populateOrganization } from '@lindero/dev/benchmarks/large-organization';
import { buildClassifierResult } from '@lindero/dev/stand-ins/fixed-classifier';
import { listAllPages } from '@lindero/dev/testing/api-client';
import { createAdmin } from '@lindero/dev/testing/fixtures';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { saveDocumentText } from '../src/modules/documents/text-repository.js';
import { uploadWithResult } from './scripted-classifier.js';
import { setUpServer } from './set-up-server.js';

const LICENCE_TEXT =
  'Licencia de construcción\nFolio LF-2026-04417\nTitular: Peña y Asociados, por arrendamiento';

const server = await setUpServer();
let admin;

beforeEach(async () => {
  admin = await createAdmin(server);
});

async function searchDocuments(query, client = admin) {
  return (await client.get(`/documents?q=${encodeURIComponent(query)}`)).body.items;
}

test.each([
  ['a word without its accent', 'CONSTRUCCION'],
  ['a plural', 'licencias'],
  ['the start of the last word', 'peña asoc'],
  ['a start that is longer than the stem', 'arrendami'],
  ['words that end with a stop word', 'licencia de'],
  ['a whole folio', 'LF-2026-04417'],
  ['a part of a folio', '04417'],
  ['words among query operators', "folio & !(titular | ':*"],
])('finds a document by %s', async (description, query) => {
  const { id } = await uploadWithResult(server, admin, { text: LICENCE_TEXT });

  expect(await searchDocuments(query)).toMatchObject([{ id }]);
});

test.each(['de', '¿?'])('finds nothing for "%s", which has no searchable word', async (query) => {
  await uploadWithResult(server, admin, { text: LICENCE_TEXT });

  expect(await searchDocuments(query)).toEqual([]);
});

test('requires every word', async () => {
  await uploadWithResult(server, admin, { text: LICENCE_TEXT });

  expect(await searchDocuments('licencia hipoteca')).toEqual([]);
});

test("does not search another organization's documents", async () => {
  await uploadWithResult(server, admin, { text: LICENCE_TEXT });

  expect(await searchDocuments('licencia', await createAdmin(server))).toEqual([]);
});

test('quotes the passage around the match', async () => {
  await uploadWithResult(server, admin, { text: `${'antes '.repeat(40)}servidumbre de paso` });

  const [{ snippet }] = await searchDocuments('servidumbres');

  expect(snippet).toBe('…antes antes antes antes antes servidumbre de paso');
});

test.each([
  ['ends a passage', 499],
  ['starts a passage', 500],
])(
  'quotes both sides of an accented match that %s of a long text',
  async (description, wordCount) => {
    const filler = 'texto '.repeat(wordCount);
    await uploadWithResult(server, admin, { text: `${filler}CLÁUSULA penal ${filler}` });

    const [{ snippet }] = await searchDocuments('clausula');

    expect(snippet).toMatch(/^…(texto ){5}CLÁUSULA penal( texto)+…$/);
  },
);

test('quotes one of two words that are far apart in a long text', async () => {
  const filler = 'texto '.repeat(400);
  await uploadWithResult(server, admin, { text: `${filler}usufructo ${filler}vitalicio` });

  const [{ snippet }] = await searchDocuments('usufructo vitalicio');

  expect(snippet).toContain('usufructo');
});

test('finds text on the pages that classification skipped', async () => {
  vi.spyOn(server.context.classifier, 'readAllPages').mockResolvedValue(
    buildClassifierResult({ text: 'portada usufructo' }),
  );
  const { id } = await uploadWithResult(server, admin, { text: 'portada', isTextComplete: false });

  expect(await searchDocuments('usufructo')).toMatchObject([{ id }]);
});

describe('the pages of a search', () => {
  test.each([
    ['many documents', 4],
    ['a few documents', 20],
  ])('list in order a word that is in %s', async (description, matchInterval) => {
    const { config, database } = server.context;
    const { orgId } = admin.user;
    await populateOrganization({
      databaseUrl: config.DATABASE_URL,
      user: admin.user,
      propertyCount: 20,
    });
    const documents = await listAllPages(admin, '/documents');
    const expected = documents.filter((document, index) => index % matchInterval === 0);
    await database.withOrgTransaction(orgId, async (transaction) => {
      for (const { id } of expected) await saveDocumentText(transaction, orgId, id, 'usufructo');
    });

    expect(await listAllPages(admin, '/documents', { q: 'usufructo', limit: 5 })).toMatchObject(
      expected,
    );
  });
});
