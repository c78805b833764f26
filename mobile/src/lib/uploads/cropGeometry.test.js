import '@lindero/dev/testing/seed-property-tests';
import fc from 'fast-check';
import {
  fitSize,
  FULL_CROP,
  getOutputSize,
  getPixelRectangle,
  MIN_CROP_FRACTION,
  moveCropEdges,
  rotateCrop,
  translateCrop,
} from './cropGeometry.js';

const TOLERANCE = 1e-9;
const HANDLES = [
  ['left'],
  ['top'],
  ['right'],
  ['bottom'],
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
];

const fractionArbitrary = fc.integer({ min: -1200, max: 1200 }).map((value) => value / 997);
const offsetArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
const edgeArbitrary = fc.integer({ min: 1, max: 16_000 });
const sizeArbitrary = fc.record({ width: edgeArbitrary, height: edgeArbitrary });
const editArbitrary = fc.oneof(
  fc.constant(rotateCrop),
  offsetArbitrary.map((offset) => (crop) => translateCrop(crop, offset)),
  fc.tuple(fc.constantFrom(...HANDLES), offsetArbitrary).map(
    ([edges, offset]) =>
      (crop) =>
        moveCropEdges(crop, edges, offset),
  ),
);
const cropArbitrary = fc
  .array(editArbitrary, { maxLength: 30, size: 'max' })
  .map((edits) => edits.reduce((crop, applyEdit) => applyEdit(crop), FULL_CROP));

const getCropSize = ({ left, top, right, bottom }) => ({
  width: right - left,
  height: bottom - top,
});

test('no sequence of edits makes a crop smaller than MIN_CROP_FRACTION', () => {
  fc.assert(
    fc.property(cropArbitrary, (crop) => {
      const { width, height } = getCropSize(crop);

      expect(Math.min(width, height)).toBeGreaterThan(MIN_CROP_FRACTION - TOLERANCE);
    }),
  );
});

test('every sequence of edits gives a non-empty pixel rectangle inside the image', () => {
  fc.assert(
    fc.property(cropArbitrary, sizeArbitrary, (crop, size) => {
      const { originX, originY, width, height } = getPixelRectangle(crop, size);

      expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
      expect(originX + width).toBeLessThanOrEqual(size.width);
      expect(originY + height).toBeLessThanOrEqual(size.height);
    }),
    { numRuns: 500 },
  );
});

test('translating a crop keeps its size', () => {
  fc.assert(
    fc.property(cropArbitrary, offsetArbitrary, (crop, offset) => {
      const { width, height } = getCropSize(crop);

      expect(getCropSize(translateCrop(crop, offset))).toEqual({
        width: expect.closeTo(width, 9),
        height: expect.closeTo(height, 9),
      });
    }),
  );
});

test('dragging a corner moves only its two edges', () => {
  const crop = moveCropEdges(FULL_CROP, ['top', 'right'], { x: -0.25, y: 0.5 });

  expect(crop).toEqual({ left: 0, top: 0.5, right: 0.75, bottom: 1 });
});

test('a clockwise rotation moves a crop from the top left to the top right', () => {
  const crop = rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 });

  expect(crop).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
});

test('a fitted size touches its bounds without exceeding them', () => {
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, (size, bounds) => {
      const { width, height } = fitSize(size, bounds);

      expect(Math.max(width / bounds.width, height / bounds.height)).toBeCloseTo(1, 9);
    }),
  );
});

test("the output's long edge is the smaller of the input's and 2,400 px", () => {
  fc.assert(
    fc.property(sizeArbitrary, (size) => {
      const { width, height } = getOutputSize(size);

      expect(Math.max(width, height)).toBe(Math.min(Math.max(size.width, size.height), 2400));
    }),
  );
});

test('the output keeps the aspect ratio', () => {
  expect(getOutputSize({ width: 3024, height: 4032 })).toEqual({ width: 1800, height: 2400 });
});
