import { expect, test } from 'vitest';
import { joinPageText } from '../reading-order.js';
import { deskewLines } from './deskew-lines.js';

const SIZE = { width: 1600, height: 2000 };

/** Rows fan out from -0.06 radians at the top to 0.06 at the bottom. */
function createLine(text, rowIndex, offsetX) {
  const angle = (rowIndex - 1) * 0.06;
  const center = { x: 800 + offsetX, y: 400 + rowIndex * 600 + offsetX * Math.tan(angle) };
  return { text, confidence: 1, box: { center, angle, hasOwnAngle: true, width: 300, height: 30 } };
}

test('keeps a label and its distant value on one row under perspective', () => {
  const lines = ['Folio', 'Fecha', 'Total'].flatMap((label, rowIndex) => [
    createLine(label, rowIndex, -600),
    createLine(String(rowIndex), rowIndex, 600),
  ]);

  const page = deskewLines(lines, SIZE, 0);

  expect(joinPageText([page])).toBe('Folio 0\nFecha 1\nTotal 2');
});
