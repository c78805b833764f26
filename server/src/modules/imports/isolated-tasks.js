/** The tasks of task-pool.js. Each runs in a child process. */
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { openBitmap } from '../../classification/reading/bitmaps.js';
import { UnreadableFileError } from '../../classification/reading/limits.js';
import { withPdf } from '../../classification/reading/pdf/open-pdf.js';
import { renderPage } from '../../classification/reading/pdf/render-page.js';
import { RequestError } from '../../errors.js';
import { parsePropertyFile } from './property-file.js';
import { planPropertyImport } from './property-plan.js';

const PAGE_EDGE_PIXELS = 1800;

/**
 * Plans the import of the file `bytes` over the stored `properties`. It returns its errors, so that
 * a rejection always means that the process ran out of memory or time.
 */
export async function planPropertyFile({ bytes, properties }) {
  try {
    const file = await parsePropertyFile(bytes);
    const rows = planPropertyImport(file.rows, properties);
    const checksum = createHash('sha256').update(JSON.stringify(rows)).digest('hex');
    return { plan: { ...file, rows, checksum } };
  } catch (error) {
    // An error loses its class between processes.
    if (error instanceof RequestError) return { refusalMessage: error.message };
    return { unexpectedError: error };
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
