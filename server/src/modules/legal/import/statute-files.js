/** Lists the statutes to import. Each is a catalog entry with `readText()`. */
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { calendarDateSchema } from '@lindero/domain/field-schemas';
import { FEDERAL_JURISDICTION, jurisdictionSchema } from '@lindero/domain/legal';
import { z } from 'zod';
import { ConfigError } from '../../../config.js';
import { readDataFile } from '../data-files.js';
import { PAGE_BREAK } from './page-layout.js';

const DOWNLOAD_TIMEOUT_MS = 120_000;

const catalogSchema = z.array(
  z
    .object({
      slug: z
        .string()
        .regex(/^[a-z0-9-]+$/)
        .optional(),
      file: z.string().min(1).optional(),
      title: z.string().trim().min(1),
      jurisdiction: jurisdictionSchema,
      publishedOn: calendarDateSchema,
      lastAmendedOn: calendarDateSchema.nullish(),
      officialUrl: z.url({ protocol: /^https?$/ }).nullish(),
      expectedArticleCount: z.int().nullish(),
    })
    .refine((entry) => entry.slug ?? entry.file, 'Expected slug or file'),
);

/** Returns the statutes that `directory`/catalog.json lists. */
export async function listDirectoryStatutes(directory) {
  const shippedCatalog = await readDataFile('catalog.json');
  const entries = await readCatalog(path.join(directory, 'catalog.json'));
  return entries.map(({ slug, file = `statutes/${slug}.txt`, ...entry }) => {
    const shippedEntry = shippedCatalog.find(
      ({ title, jurisdiction }) => title === entry.title && jurisdiction === entry.jurisdiction,
    );
    const extractText = /\.pdf$/i.test(file) ? extractPdfText : decodeText;
    return {
      ...entry,
      slug: slug ?? shippedEntry?.slug ?? path.parse(file).name,
      officialUrl: entry.officialUrl ?? shippedEntry?.officialUrl ?? null,
      readText: async () => extractText(await readFile(path.join(directory, file))),
    };
  });
}

/** Returns the federal statutes of `catalog`, whose `officialUrl` is the publisher's PDF. */
export function listDownloadableStatutes(catalog) {
  return catalog
    .filter((entry) => entry.jurisdiction === FEDERAL_JURISDICTION)
    .map((entry) => ({
      ...entry,
      readText: async () => extractPdfText(await downloadFile(entry.officialUrl)),
    }));
}

async function readCatalog(catalogPath) {
  try {
    return catalogSchema.parse(JSON.parse(decodeText(await readFile(catalogPath))));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
    throw new ConfigError(`Cannot read ${catalogPath}: ${reason}`, { cause: error });
  }
}

async function downloadFile(url) {
  try {
    const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
    if (!response.ok) throw new Error(`HTTP status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  } catch (error) {
    throw new Error(`Cannot download ${url}: ${(error.cause ?? error).message}`, { cause: error });
  }
}

function decodeText(bytes) {
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

async function extractPdfText(bytes) {
  const library = await PDFiumLibrary.init();
  try {
    const document = await library.loadDocument(bytes);
    const text = Array.from(document.pages(), (page) => page.getText() + PAGE_BREAK).join('');
    document.destroy();
    if (text.trim() === '') {
      throw new Error('The PDF is a scan with no text layer; run OCR on it or import its text');
    }
    return text;
  } finally {
    library.destroy();
  }
}
