/**
 * PDFium's C API, as WebAssembly. The classes of @hyzyla/pdfium give no text positions and cannot
 * flatten a form, so this uses the module that the package exports beside them.
 */
import { PDFiumModule } from '@hyzyla/pdfium';

const VALUE_BYTES = 4;
// The largest output is an FS_MATRIX.
const MAX_OUTPUT_COUNT = 6;

export let pdfium;
let outputPointers;
await startPdfium();

/** Creates the instance behind `pdfium`. Only needed again after one has trapped. */
export async function startPdfium() {
  pdfium = await PDFiumModule();
  pdfium._FPDF_InitLibrary();
  const firstPointer = pdfium._malloc(MAX_OUTPUT_COUNT * VALUE_BYTES);
  outputPointers = Array.from(
    { length: MAX_OUTPUT_COUNT },
    (_, index) => firstPointer + index * VALUE_BYTES,
  );
}

/**
 * Reads the output parameters of a C function. Calls `writeValues` with an array of pointers to
 * consecutive 32-bit values, and returns the first `count` of them. `heapName` is 'HEAPF32' for
 * floats and 'HEAP32' for integers.
 */
export function readOutputValues(heapName, count, writeValues) {
  const startIndex = outputPointers[0] / VALUE_BYTES;
  pdfium[heapName].fill(0, startIndex, startIndex + count);
  writeValues(outputPointers);
  // The heap view is read again because a call that grows the memory replaces it.
  return pdfium[heapName].slice(startIndex, startIndex + count);
}
