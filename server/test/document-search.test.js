import { createAdmin } from '@lindero/dev/testing/fixtures';
import { beforeEach, expect, test, vi } from 'vitest';
import { uploadWithResult } from './scripted-classifier.js';
import { setUpServer } from './set-up-server.js';

const LICENCE_TEXT = 'Licencia de construcción\nFolio LF-2026-04417\nTitular: Peña y Asociados';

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
  ['a whole folio', 'LF-2026-04417'],
  ['a part of a folio', '04417'],
  ['words among query operators', "folio & !(titular | ':*"],
])('finds a document by %s', async (description, query) => {
  const { id } = await uploadWithResult(server, admin, { text: LICENCE_TEXT });

  expect(await searchDocuments(query)).toMatchObject([{ id }]);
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

test('quotes an accented match from the middle of a long text', async () => {
  const filler = 'texto '.repeat(5000);
  await uploadWithResult(server, admin, { text: `${filler}CLÁUSULA penal ${filler}` });

  const [{ snippet }] = await searchDocuments('clausula');

  expect(snippet).toMatch(/^…(texto ){5}CLÁUSULA penal( texto)+…$/);
});

test('finds text on the pages that classification skipped', async () => {
  vi.spyOn(server.context.classifier, 'readFullText').mockResolvedValue('portada usufructo');
  const { id } = await uploadWithResult(server, admin, { text: 'portada', isTextComplete: false });

  expect(await searchDocuments('usufructo')).toMatchObject([{ id }]);
});
