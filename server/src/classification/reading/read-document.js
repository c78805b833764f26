import { readFile } from 'node:fs/promises';
import { createPreview, createThumbnail } from './bitmaps.js';
import { decodeImage } from './decode-image.js';
import { UnreadableFileError } from './limits.js';
import { readPdf } from './pdf/read-pdf.js';

/**
 * Reads a PDF, JPEG, PNG or HEIC file. Returns `{ outcome, pageCount, pages, isTextComplete,
 * thumbnail, preview }`.
 *
 * A page is `{ number, width, height, source, lines }`, where `source` is 'text' or 'ocr'. A line
 * is one text run, `{ text, x, y, width, height, confidence }`, measured from the top left of the
 * upright page. Lines are in reading order.
 *
 * `ocrBudget`, as `{ maxPageCount, maxDurationMs }`, limits the OCR of a PDF. Pages beyond it are
 * omitted, and `isTextComplete` is then false.
 */
export async function readDocument({ filePath, mimeType, ocrEngine, ocrBudget }) {
  const bytes = await readFile(filePath);
  try {
    const result =
      mimeType === 'application/pdf'
        ? await readPdf(bytes, ocrEngine, ocrBudget)
        : await readImage(bytes, mimeType, ocrEngine);
    return { outcome: 'read', isTextComplete: result.pages.length === result.pageCount, ...result };
  } catch (error) {
    if (!(error instanceof UnreadableFileError)) throw error;
    return {
      outcome: error.outcome,
      pageCount: null,
      pages: [],
      // Reading the file again would find no more text.
      isTextComplete: true,
      thumbnail: null,
      preview: null,
    };
  }
}

async function readImage(bytes, mimeType, ocrEngine) {
  const { bitmap, isDisplayable } = await decodeImage(bytes, mimeType);
  const [{ rotationDegrees, ...page }, preview] = await Promise.all([
    ocrEngine.recognizePage(bitmap),
    isDisplayable ? null : createPreview(bitmap),
  ]);
  return {
    pageCount: 1,
    pages: [{ number: 1, source: 'ocr', ...page }],
    thumbnail: await createThumbnail(bitmap, rotationDegrees),
    preview,
  };
}
