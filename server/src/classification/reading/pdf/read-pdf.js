import { createThumbnail, THUMBNAIL_EDGE_PIXELS } from '../bitmaps.js';
import { assertPageCount } from '../limits.js';
import { withPdf } from './open-pdf.js';
import { renderPage } from './render-page.js';
import { inspectPage, mergeTextLayer } from './text-layer.js';

const OCR_EDGE_PIXELS = 2400;
const UNLIMITED_BUDGET = { maxPageCount: Infinity, maxDurationMs: Infinity };

/** Returns `{ pageCount, pages, thumbnail, preview }`. See `readDocument` for `ocrBudget`. */
export function readPdf(bytes, ocrEngine, ocrBudget = UNLIMITED_BUDGET) {
  const deadlineMs = performance.now() + ocrBudget.maxDurationMs;
  return withPdf(bytes, async (pdf) => {
    assertPageCount(pdf.pageCount);
    const { page: firstPage, thumbnail } = await readFirstPage(pdf, ocrEngine);
    const pages = [firstPage];
    for (const pageNumber of listLaterPageNumbers(pdf.pageCount)) {
      const inspection = pdf.withPage(pageNumber, inspectPage);
      const ocrPageCount = pages.filter((page) => page.source === 'ocr').length;
      const hasBudget = ocrPageCount < ocrBudget.maxPageCount && performance.now() < deadlineMs;
      if (inspection.isOcrRequired && !hasBudget) continue;
      const { page } = await readPage(pdf, pageNumber, inspection, ocrEngine);
      pages.push(page);
    }
    pages.sort((first, second) => first.number - second.number);
    return { pageCount: pdf.pageCount, pages, thumbnail, preview: null };
  });
}

/** Orders the pages after the first from both ends inward: the last, 2, 3, the last but one, 4... */
function listLaterPageNumbers(pageCount) {
  // A document says more about itself at its start, so that end advances twice as fast.
  const getRank = (pageNumber) => Math.min(pageNumber - 1, 2 * (pageCount - pageNumber));
  return Array.from({ length: pageCount - 1 }, (_, index) => index + 2).sort(
    (first, second) => getRank(first) - getRank(second),
  );
}

async function readFirstPage(pdf, ocrEngine) {
  const inspection = pdf.withPage(1, inspectPage);
  const { page, bitmap, rotationDegrees } = await readPage(pdf, 1, inspection, ocrEngine);
  const thumbnailBitmap = bitmap ?? renderPageNumber(pdf, 1, THUMBNAIL_EDGE_PIXELS);
  return { page, thumbnail: await createThumbnail(thumbnailBitmap, rotationDegrees) };
}

/** Returns `{ page, rotationDegrees }`, and the page's `bitmap` if it was rendered for OCR. */
async function readPage(pdf, number, { textLayer, isOcrRequired }, ocrEngine) {
  if (!isOcrRequired) {
    const { rotationDegrees, ...content } = textLayer;
    return { page: { number, source: 'text', ...content }, rotationDegrees };
  }
  const bitmap = renderPageNumber(pdf, number, OCR_EDGE_PIXELS);
  const ocrPage = await ocrEngine.recognizePage(bitmap);
  const { rotationDegrees, ...content } = mergeTextLayer(ocrPage, textLayer);
  return { page: { number, source: 'ocr', ...content }, rotationDegrees, bitmap };
}

function renderPageNumber(pdf, pageNumber, edgePixels) {
  return pdf.withPage(pageNumber, (page) => renderPage(page, edgePixels));
}
