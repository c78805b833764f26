import { UnreadableFileError } from '../limits.js';
import { pdfium, startPdfium } from './pdfium.js';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FLAT_NORMALDISPLAY = 0;
const FLATTEN_SUCCESS = 1;
// At least sizeof(FPDF_FORMFILLINFO), whose first member is the interface version.
const FORM_INFO_BYTES = 256;
const FORM_INFO_VERSION = 1;

/**
 * Calls `callback({ pageCount, withPage })` with the PDF in `bytes`, and then frees it.
 * `withPage(pageNumber, readPage)` calls the synchronous `readPage` with a PDFium page handle.
 */
export async function withPdf(bytes, callback) {
  assertNotTruncated(bytes);
  try {
    return await withLoadedPdf(bytes, callback);
  } catch (error) {
    if (!(error instanceof WebAssembly.RuntimeError)) throw error;
    // PDFium traps when an allocation fails, which leaves its heap full and its state undefined.
    await startPdfium();
    throw new UnreadableFileError('too_complex', 'PDFium trapped', { cause: error });
  }
}

async function withLoadedPdf(bytes, callback) {
  const bytesPointer = copyToHeap(bytes);
  const document = pdfium._FPDF_LoadMemDocument(bytesPointer, bytes.length, 0);
  if (!document) {
    pdfium._free(bytesPointer);
    throw createLoadError(pdfium._FPDF_GetLastError());
  }
  const formInfoPointer = copyToHeap(createFormInfo());
  const form = pdfium._FPDFDOC_InitFormFillEnvironment(document, formInfoPointer);
  try {
    return await callback({
      pageCount: pdfium._FPDF_GetPageCount(document),
      withPage(pageNumber, readPage) {
        const page = loadFlattenedPage(document, form, pageNumber);
        try {
          return readPage(page);
        } finally {
          pdfium._FPDF_ClosePage(page);
        }
      },
    });
  } finally {
    pdfium._FPDFDOC_ExitFormFillEnvironment(form);
    pdfium._FPDF_CloseDocument(document);
    pdfium._free(formInfoPointer);
    pdfium._free(bytesPointer);
  }
}

/** PDFium repairs some truncated files, and then shows their missing pages as blank. */
function assertNotTruncated(bytes) {
  if (bytes.lastIndexOf('%%EOF') < bytes.lastIndexOf('endobj'))
    throw new UnreadableFileError('corrupt', 'The PDF has no %%EOF marker after its last object');
}

function copyToHeap(bytes) {
  const pointer = pdfium._malloc(bytes.length);
  pdfium.HEAPU8.set(bytes, pointer);
  return pointer;
}

function createFormInfo() {
  const formInfo = Buffer.alloc(FORM_INFO_BYTES);
  formInfo.writeInt32LE(FORM_INFO_VERSION);
  return formInfo;
}

function createLoadError(errorCode) {
  const isEncrypted = errorCode === FPDF_ERR_PASSWORD || errorCode === FPDF_ERR_SECURITY;
  return new UnreadableFileError(
    isEncrypted ? 'password_protected' : 'corrupt',
    `FPDF_LoadMemDocument failed with error code ${errorCode}`,
  );
}

/** Merges form values and annotations into the page content, where the text API finds them. */
function loadFlattenedPage(document, form, pageNumber) {
  const page = loadPage(document, pageNumber);
  // Generates the appearance of each field that was saved with only a value.
  pdfium._FORM_OnAfterLoadPage(page, form);
  pdfium._FORM_OnBeforeClosePage(page, form);
  if (pdfium._FPDFPage_Flatten(page, FLAT_NORMALDISPLAY) !== FLATTEN_SUCCESS) return page;
  // PDFium parses the new content only on the next load.
  pdfium._FPDF_ClosePage(page);
  return loadPage(document, pageNumber);
}

function loadPage(document, pageNumber) {
  const page = pdfium._FPDF_LoadPage(document, pageNumber - 1);
  if (!page) throw new UnreadableFileError('corrupt', `Cannot load pageNumber ${pageNumber}`);
  return page;
}
