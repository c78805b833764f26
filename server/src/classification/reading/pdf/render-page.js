import { assertPixelCount } from '../limits.js';
import { getPageSize } from './page-coordinates.js';
import { readPageGraphics } from './page-graphics.js';
import { pdfium } from './pdfium.js';

const CHANNEL_COUNT = 4;
const OPAQUE_WHITE = 0xffffffff;
const FPDF_REVERSE_BYTE_ORDER = 0x10;

/** Returns `page` as an opaque RGBA bitmap with a long edge of `edgePixels`. */
export function renderPage(page, edgePixels) {
  for (const image of readPageGraphics(page).images) assertPixelCount(image.pixelSize);

  const size = getPageSize(page);
  const scale = edgePixels / Math.max(size.width, size.height);
  const width = Math.max(1, Math.round(size.width * scale));
  const height = Math.max(1, Math.round(size.height * scale));
  const bitmap = pdfium._FPDFBitmap_Create(width, height, 1);
  if (!bitmap) throw new Error(`FPDFBitmap_Create failed for ${width}x${height} pixels`);
  try {
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    pdfium._FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, FPDF_REVERSE_BYTE_ORDER);
    const pointer = pdfium._FPDFBitmap_GetBuffer(bitmap);
    const data = pdfium.HEAPU8.slice(pointer, pointer + width * height * CHANNEL_COUNT);
    return { data, width, height, channels: CHANNEL_COUNT };
  } finally {
    pdfium._FPDFBitmap_Destroy(bitmap);
  }
}
