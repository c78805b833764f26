import { createUprightFrame } from '../geometry.js';
import { sortLines } from '../reading-order.js';
import { getWeightedMean } from '../statistics.js';

// A line that departs further from the page angle is a stamp or a margin note.
const MAX_ROW_DEVIATION_RADIANS = 0.15;
const MIN_LINE_COUNT_FOR_PERSPECTIVE = 5;

/**
 * Converts the slanted boxes of `lines`, on an image of `size`, to level rectangles on the upright
 * page, so that the runs of one printed row have the same `y`.
 */
export function deskewLines(lines, size, pageAngle) {
  const { convertPoint, ...page } = createUprightFrame(size, pageAngle);
  const boxes = lines.map(({ box }) => ({
    ...box,
    center: convertPoint(box.center),
    angle: box.angle - pageAngle,
  }));
  const getRowAngle = fitRowAngles(boxes);
  const levelLines = boxes.map(({ center, width, height }, index) => ({
    text: lines[index].text,
    x: center.x - width / 2,
    y: center.y - height / 2 - (center.x - page.width / 2) * Math.tan(getRowAngle(center.y)),
    width,
    height,
    confidence: lines[index].confidence,
  }));
  return { ...page, lines: sortLines(levelLines) };
}

/** Rows converge under perspective. Returns their angle as a least-squares linear function of y. */
function fitRowAngles(boxes) {
  const rowBoxes = boxes.filter(
    (box) => box.hasOwnAngle && Math.abs(box.angle) < MAX_ROW_DEVIATION_RADIANS,
  );
  if (rowBoxes.length < MIN_LINE_COUNT_FOR_PERSPECTIVE) return () => 0;

  const getMean = (getValue) => getWeightedMean(rowBoxes, getValue, (box) => box.width ** 2);
  const meanY = getMean((box) => box.center.y);
  const meanAngle = getMean((box) => box.angle);
  const covariance = getMean((box) => (box.center.y - meanY) * (box.angle - meanAngle));
  // The height term keeps the slope near 0 when every box is on one row.
  const variance = getMean((box) => (box.center.y - meanY) ** 2 + box.height ** 2);
  return (y) => meanAngle + (covariance / variance) * (y - meanY);
}
