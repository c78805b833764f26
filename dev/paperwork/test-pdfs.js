/** Small PDFs for the tests of file reading. */
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const TEST_PAGE_SIZE = { width: 320, height: 160 };

/** `drawPages` has one function per page, which takes the pdfkit document. */
export function createPdf(drawPages, options = {}) {
  const pdf = new PDFDocument({
    size: [TEST_PAGE_SIZE.width, TEST_PAGE_SIZE.height],
    margin: 16,
    autoFirstPage: false,
    ...options,
  });
  for (const drawPage of drawPages) drawPage(pdf.addPage());
  pdf.end();
  return buffer(pdf);
}

/** Returns a page for `createPdf` that has `text` in its text layer. */
export function createTextPage(text) {
  return (pdf) => pdf.text(text, { lineGap: 8 });
}

/** Returns a page for `createPdf` that consists of a JPEG or PNG, as a scan does. */
export function createImagePage(imageBytes) {
  return (pdf) => pdf.image(imageBytes, 0, 0, { fit: [pdf.page.width, pdf.page.height] });
}
