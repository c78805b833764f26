/**
 * PDFium's C API, as WebAssembly. The classes of @hyzyla/pdfium give no text positions and cannot
 * flatten a form, so this uses the module that the package exports beside them.
 */
import { PDFiumModule } from '@hyzyla/pdfium';

export const pdfium = await PDFiumModule();
pdfium._FPDF_InitLibrary();

/**
 * Calls `writeValues` with the pointers to `count` consecutive C values of `ArrayType`, and returns
 * the values that it wrote there.
 */
export function readOutputValues(ArrayType, count, writeValues) {
  const size = ArrayType.BYTES_PER_ELEMENT;
  const pointer = pdfium._malloc(count * size);
  try {
    pdfium.HEAPU8.fill(0, pointer, pointer + count * size);
    writeValues(...Array.from({ length: count }, (_, index) => pointer + index * size));
    return [...new ArrayType(pdfium.HEAPU8.buffer, pointer, count)];
  } finally {
    pdfium._free(pointer);
  }
}
