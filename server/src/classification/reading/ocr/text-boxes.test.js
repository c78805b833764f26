import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createProjection } from '../geometry.js';
import { fitTextBoxes } from './text-boxes.js';

const CORE_WIDTH = 300;
const CORE_HEIGHT = 6;

function createRegion(convertPoint) {
  const points = Array.from({ length: CORE_WIDTH * CORE_HEIGHT }, (_, index) =>
    convertPoint({ x: index % CORE_WIDTH, y: Math.floor(index / CORE_WIDTH) }),
  );
  return { points, area: points.length };
}

test('finds the angle of a line at any slant', () => {
  fc.assert(
    fc.property(fc.integer({ min: -89, max: 89 }), (degrees) => {
      const angle = (degrees * Math.PI) / 180;

      const { pageAngle } = fitTextBoxes([createRegion(createProjection({ x: 0, y: 0 }, -angle))]);

      expect(pageAngle).toBeCloseTo(angle);
    }),
  );
});

test('follows a line that dips at a fold', () => {
  const region = createRegion(({ x, y }) => ({ x, y: y - Math.abs(x - CORE_WIDTH / 2) / 20 }));

  const [{ curveOffsets }] = fitTextBoxes([region]).boxes;

  const middleOffset = curveOffsets[Math.floor(curveOffsets.length / 2)];
  expect([curveOffsets[0], middleOffset, curveOffsets.at(-1)].map(Math.sign)).toEqual([-1, 1, -1]);
});
