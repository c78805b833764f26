/** Small invented statutes. Their wording is not that of any real law. */
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { getSuccessBody } from '@lindero/dev/testing/api-client';
import PDFDocument from 'pdfkit';
import { onTestFinished } from 'vitest';
import { importStatutes } from '../src/modules/legal/import/service.js';

export const WAREHOUSE_LAW = {
  slug: 'ley-bodegas',
  title: 'Ley de Bodegas',
  jurisdiction: 'federal',
  publishedOn: '2020-03-01',
  officialUrl: 'https://example.com/ley-bodegas.pdf',
  content: `CAPITULO I
    De las bodegas
    Artículo 1. Las bodegas tendrán un extintor por cada andén de carga.
    Artículo 2. Los montacargas se revisarán cada seis meses.
    Artículo 3. (Se deroga).
    Artículo 4. Las tarimas se apilarán hasta tres metros de altura.`,
};

export function importTexts({ context }, statutes) {
  const entries = statutes.map(({ content, ...entry }) => ({ ...entry, readText: () => content }));
  return importStatutes(context, entries);
}

export async function deleteStatutes({ context }) {
  await context.database.directory.deleteFrom('legalSources').execute();
  await context.database.directory.deleteFrom('legalStatutes').execute();
}

/** Writes a catalog and each statute's `content` to a directory that lasts for the current test. */
export async function createStatuteDirectory(statutes) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lindero-statutes-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'statutes'));
  const catalog = [];
  for (const { content, ...entry } of statutes) {
    catalog.push(entry);
    await writeFile(path.join(directory, entry.file ?? `statutes/${entry.slug}.txt`), content);
  }
  await writeFile(path.join(directory, 'catalog.json'), JSON.stringify(catalog));
  return directory;
}

export function createTextPdf(text) {
  const document = new PDFDocument();
  document.text(text).end();
  return buffer(document);
}

export function askQuestion(client, text, jurisdiction) {
  return getSuccessBody(client.post('/chat/legal', { text, jurisdiction }));
}

export function getSource(client, sourceId) {
  return getSuccessBody(client.get(`/legal/sources/${sourceId}`));
}

export async function listStatutes(client) {
  return (await getSuccessBody(client.get('/legal/statutes'))).items;
}
