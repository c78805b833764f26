import { createUprightFrame, getBounds } from '../geometry.js';
import { isSameRow } from '../reading-order.js';
import { hasInvalidEncoding, requiresOcr } from './ocr-decision.js';
import { readPageCharacters } from './page-characters.js';
import { getPageSize } from './page-coordinates.js';
import { readPageGraphics } from './page-graphics.js';
import { buildTextRuns } from './text-runs.js';

/** Returns `{ textLayer, isOcrRequired }`, with `textLayer` as `buildTextRuns` returns it. */
export function inspectPage(page) {
  const { hasGraphics, images } = readPageGraphics(page);
  const size = getPageSize(page);
  const textLayer = buildTextRuns(readPageCharacters(page), size);
  const { convertPoint } = createUprightFrame(size, (-textLayer.rotationDegrees * Math.PI) / 180);
  const imageBounds = images.map((image) => getBounds(image.corners.map(convertPoint)));
  return { textLayer, isOcrRequired: requiresOcr({ ...textLayer, hasGraphics, imageBounds }) };
}

/**
 * Gives each line of `ocrPage` the exact text of the `textLayer` line in the same position, if any.
 * This keeps the values exact when they were typed over the image of a form.
 */
export function mergeTextLayer(ocrPage, textLayer) {
  if (ocrPage.rotationDegrees !== textLayer.rotationDegrees || hasInvalidEncoding(textLayer.lines))
    return ocrPage;

  const exactLines = textLayer.lines.map((line) =>
    scaleLine(line, ocrPage.width / textLayer.width),
  );
  const lines = ocrPage.lines.map((line) => {
    const exactLine = exactLines.find((candidate) => isSamePosition(line, candidate));
    return exactLine ? { ...line, text: exactLine.text, confidence: exactLine.confidence } : line;
  });
  return { ...ocrPage, lines };
}

function scaleLine({ x, y, width, height, ...line }, scale) {
  return { ...line, x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

function isSamePosition(first, second) {
  // Less than one character, so that a sign or digit of the image is not replaced with the line.
  const tolerance = first.height / 2;
  return (
    isSameRow(first, second) &&
    Math.abs(first.x - second.x) < tolerance &&
    Math.abs(first.x + first.width - second.x - second.width) < tolerance
  );
}
