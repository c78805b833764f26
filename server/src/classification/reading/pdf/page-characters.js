import { countQuarterTurns } from '../geometry.js';
import { pdfium, readOutputValues } from './pdfium.js';
import { getPageSize } from './render-page.js';

// FPDF_PageToDevice returns integers.
const DEVICE_UNITS_PER_POINT = 100;
const MAX_CODE_POINT = 0x10ffff;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Returns the characters of `page` in content order, as `{ text, corners, quarterTurnCount }`.
 * `corners` are two opposite corners of the character's cell on the displayed page, in points, and
 * `quarterTurnCount` is its clockwise rotation there.
 */
export function readPageCharacters(page) {
  const textPage = pdfium._FPDFText_LoadPage(page);
  const pageTurnCount = pdfium._FPDFPage_GetRotation(page);
  const convertToDisplay = createDisplayConverter(page);
  try {
    return Array.from({ length: pdfium._FPDFText_CountChars(textPage) }, (_, index) => {
      const [left, top, right, bottom] = readOutputValues(Float32Array, 4, (rectanglePointer) =>
        pdfium._FPDFText_GetLooseCharBox(textPage, index, rectanglePointer),
      );
      const angle = pdfium._FPDFText_GetCharAngle(textPage, index);
      return {
        text: readCharacterText(textPage, index),
        corners: [convertToDisplay(left, top), convertToDisplay(right, bottom)],
        quarterTurnCount: (countQuarterTurns(angle) + pageTurnCount) % 4,
      };
    });
  } finally {
    pdfium._FPDFText_ClosePage(textPage);
  }
}

function readCharacterText(textPage, index) {
  // PDFium reports a hyphen at the end of a line as a control character.
  if (pdfium._FPDFText_IsHyphen(textPage, index) === 1) return '-';
  const codePoint = pdfium._FPDFText_GetUnicode(textPage, index);
  const isValid = codePoint > 0 && codePoint <= MAX_CODE_POINT;
  return isValid ? String.fromCodePoint(codePoint) : REPLACEMENT_CHARACTER;
}

/** The conversion applies the page's crop box and rotation, and puts the origin at the top left. */
function createDisplayConverter(page) {
  const { width, height } = getPageSize(page);
  const viewport = [0, 0, width * DEVICE_UNITS_PER_POINT, height * DEVICE_UNITS_PER_POINT, 0];
  return (pageX, pageY) => {
    const [x, y] = readOutputValues(Int32Array, 2, (...pointers) =>
      pdfium._FPDF_PageToDevice(page, ...viewport, pageX, pageY, ...pointers),
    );
    return { x: x / DEVICE_UNITS_PER_POINT, y: y / DEVICE_UNITS_PER_POINT };
  };
}
