import { createDisplayConverter } from './page-coordinates.js';
import { pdfium, readOutputValues } from './pdfium.js';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
// An image is drawn on the unit square of its own matrix.
const UNIT_SQUARE = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
];

/**
 * Returns `{ hasGraphics, images }` without decoding anything. An image is `{ corners, pixelSize }`,
 * with `corners` on the displayed page, in points.
 */
export function readPageGraphics(page) {
  const convertToDisplay = createDisplayConverter(page);
  const graphics = Array.from({ length: pdfium._FPDFPage_CountObjects(page) }, (_, index) =>
    pdfium._FPDFPage_GetObject(page, index),
  ).flatMap((object) => listGraphics(object, []));

  const images = graphics
    .filter(({ type }) => type === FPDF_PAGEOBJ_IMAGE)
    .map(({ object, ancestors }) => {
      const corners = UNIT_SQUARE.map((corner) =>
        [object, ...ancestors].reduce(applyMatrix, corner),
      );
      return {
        corners: corners.map(({ x, y }) => convertToDisplay(x, y)),
        pixelSize: readPixelSize(object),
      };
    });
  return { hasGraphics: graphics.length > 0, images };
}

/** `ancestors` are the form XObjects that contain `object`, innermost first. */
function listGraphics(object, ancestors) {
  const type = pdfium._FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_TEXT) return [];
  if (type !== FPDF_PAGEOBJ_FORM) return [{ type, object, ancestors }];
  return Array.from({ length: pdfium._FPDFFormObj_CountObjects(object) }, (_, index) =>
    pdfium._FPDFFormObj_GetObject(object, index),
  ).flatMap((child) => listGraphics(child, [object, ...ancestors]));
}

function applyMatrix({ x, y }, object) {
  const [scaleX, shearY, shearX, scaleY, offsetX, offsetY] = readOutputValues(
    'HEAPF32',
    6,
    ([matrixPointer]) => pdfium._FPDFPageObj_GetMatrix(object, matrixPointer),
  );
  return { x: scaleX * x + shearX * y + offsetX, y: shearY * x + scaleY * y + offsetY };
}

function readPixelSize(image) {
  const [width, height] = readOutputValues('HEAP32', 2, ([widthPointer, heightPointer]) =>
    pdfium._FPDFImageObj_GetImagePixelSize(image, widthPointer, heightPointer),
  );
  return { width, height };
}
