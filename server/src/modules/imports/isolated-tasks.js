/** The tasks of task-pool.js. Each runs in a child process. */
import { readFile } from 'node:fs/promises';
import { openBitmap } from '../../classification/reading/bitmaps.js';
import { UnreadableFileError } from '../../classification/reading/limits.js';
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

/** Resolves to a JPEG, or to null for a damaged or password-protected PDF. */
export async function renderPdfPage({ filePath, pageNumber }) {
  try {
    const bitmap = await withPdf(await readFile(filePath), (pdf) =>
      pdf.withPage(pageNumber, (page) => renderPage(page, PAGE_EDGE_PIXELS)),
    );
    return await openBitmap(bitmap).jpeg().toBuffer();
  } catch (error) {
    if (error instanceof UnreadableFileError) return null;
    throw error;
  }
}
