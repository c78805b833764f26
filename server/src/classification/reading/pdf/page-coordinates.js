import { pdfium, readOutputValues } from './pdfium.js';

// FPDF_PageToDevice returns integers.
const DEVICE_UNITS_PER_POINT = 100;
const AXIS_LENGTH_POINTS = 1000;

/** Returns the displayed size of `page` in points, after its /Rotate entry. */
export function getPageSize(page) {
  return { width: pdfium._FPDF_GetPageWidth(page), height: pdfium._FPDF_GetPageHeight(page) };
}

/** The conversion applies the page's crop box and rotation, and puts the origin at the top left. */
export function createDisplayConverter(page) {
  const size = getPageSize(page);
  const width = size.width * DEVICE_UNITS_PER_POINT;
  const height = size.height * DEVICE_UNITS_PER_POINT;
  // The conversion is affine, so three points define it without a PDFium call for every character.
  const [origin, pointOnX, pointOnY] = [
    [0, 0],
    [AXIS_LENGTH_POINTS, 0],
    [0, AXIS_LENGTH_POINTS],
  ].map((pagePoint) => {
    const [x, y] = readOutputValues('HEAP32', 2, ([xPointer, yPointer]) =>
      pdfium._FPDF_PageToDevice(page, 0, 0, width, height, 0, ...pagePoint, xPointer, yPointer),
    );
    return { x: x / DEVICE_UNITS_PER_POINT, y: y / DEVICE_UNITS_PER_POINT };
  });
  return (x, y) => ({
    x: origin.x + (x * (pointOnX.x - origin.x) + y * (pointOnY.x - origin.x)) / AXIS_LENGTH_POINTS,
    y: origin.y + (x * (pointOnX.y - origin.y) + y * (pointOnY.y - origin.y)) / AXIS_LENGTH_POINTS,
  });
}
