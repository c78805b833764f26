import { QUARTER_TURN } from '../geometry.js';
import { MAX_PAGE_CHARACTER_COUNT } from '../limits.js';
import { createDisplayConverter } from './page-coordinates.js';
import { pdfium, readOutputValues } from './pdfium.js';

const FPDF_TEXTRENDERMODE_INVISIBLE = 3;
const MAX_CODE_POINT = 0x10ffff;
const REPLACEMENT_CHARACTER = '\ufffd';

/**
 * Returns the visible characters of `page` in content order, as `{ text, corners, angle }`.
 * `corners` are two opposite corners of the character's cell on the displayed page, in points, and
 * `angle` is the direction of its baseline there.
 *
 * Invisible text is omitted: it is another program's OCR, of unknown accuracy.
 */
export function readPageCharacters(page) {
  const textPage = pdfium._FPDFText_LoadPage(page);
  const pageAngle = pdfium._FPDFPage_GetRotation(page) * QUARTER_TURN;
  const convertToDisplay = createDisplayConverter(page);
  try {
    const length = Math.min(pdfium._FPDFText_CountChars(textPage), MAX_PAGE_CHARACTER_COUNT);
    return Array.from({ length }, (_, index) => index)
      .filter((index) => isVisible(textPage, index))
      .map((index) => ({
        text: readText(textPage, index),
        corners: readCorners(textPage, index, convertToDisplay),
        angle: pageAngle + readBaselineAngle(textPage, index),
      }));
  } finally {
    pdfium._FPDFText_ClosePage(textPage);
  }
}

function isVisible(textPage, index) {
  const textObject = pdfium._FPDFText_GetTextObject(textPage, index);
  return pdfium._FPDFTextObj_GetTextRenderMode(textObject) !== FPDF_TEXTRENDERMODE_INVISIBLE;
}

function readText(textPage, index) {
  // PDFium reports a hyphen at the end of a line as a control character.
  if (pdfium._FPDFText_IsHyphen(textPage, index) === 1) return '-';
  const codePoint = pdfium._FPDFText_GetUnicode(textPage, index);
  const isValid = codePoint > 0 && codePoint <= MAX_CODE_POINT;
  return isValid ? String.fromCodePoint(codePoint) : REPLACEMENT_CHARACTER;
}

function readCorners(textPage, index, convertToDisplay) {
  const [left, top, right, bottom] = readOutputValues('HEAPF32', 4, ([rectanglePointer]) =>
    pdfium._FPDFText_GetLooseCharBox(textPage, index, rectanglePointer),
  );
  return [convertToDisplay(left, top), convertToDisplay(right, bottom)];
}

/** FPDFText_GetCharAngle would report the slant of a synthetic italic as a rotation. */
function readBaselineAngle(textPage, index) {
  const [directionX, directionY] = readOutputValues('HEAPF32', 2, ([matrixPointer]) =>
    pdfium._FPDFText_GetMatrix(textPage, index, matrixPointer),
  );
  return Math.atan2(-directionY, directionX);
}
