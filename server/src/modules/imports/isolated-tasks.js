/** The tasks of task-pool.js. Each runs in a child process. */
import { readFile } from 'node:fs/promises';
import { openBitmap } from '../../classification/reading/bitmaps.js';
import { withPdf } from '../../classification/reading/pdf/open-pdf.js';
import { renderPage } from '../../classification/reading/pdf/render-page.js';
import { RequestError } from '../../errors.js';
import { parsePropertyFile } from './property-file.js';

const PAGE_EDGE_PIXELS = 1800;

/** A refusal is returned as `errorMessage`, because an error loses its class between processes. */
export async function readPropertyFile(bytes) {
  try {
    return { file: await parsePropertyFile(bytes) };
  } catch (error) {
    if (error instanceof RequestError) return { errorMessage: error.message };
    throw error;
  }
}

export async function renderPdfPage({ filePath, pageNumber }) {
  const bitmap = await withPdf(await readFile(filePath), (pdf) =>
    pdf.withPage(pageNumber, (page) => renderPage(page, PAGE_EDGE_PIXELS)),
  );
  return openBitmap(bitmap).jpeg().toBuffer();
}
