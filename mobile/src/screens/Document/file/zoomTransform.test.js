import { clampOffsets, zoomAtPoint } from './zoomTransform.js';

const SIZE = { width: 400, height: 800 };

test('zooming keeps the content under the focal point', () => {
  const transform = { scale: 1, offsetX: 0, offsetY: 0 };

  const zoomed = zoomAtPoint(transform, SIZE, { scale: 3, focalX: 300, focalY: 200 });

  expect(zoomed).toEqual({ scale: 3, offsetX: -200, offsetY: 400 });
});

test('a drag stops at the edges of the content', () => {
  const clamped = clampOffsets({ scale: 2, offsetX: 900, offsetY: -900 }, SIZE);

  expect(clamped).toEqual({ scale: 2, offsetX: 200, offsetY: -400 });
});
