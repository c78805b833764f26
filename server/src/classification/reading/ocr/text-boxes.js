/**
 * A text box is `{ center, angle, hasOwnAngle, width, height, curveOffsets }`. `width` runs along
 * the text. `curveOffsets` holds, for equal segments of that width, how far the text lies below the
 * box's axis, as it does on folded or curled paper.
 */
import { createProjection, getBounds } from '../geometry.js';
import { getWeightedMean } from '../statistics.js';

// The principal axis of a short region, such as a two-digit number, is not its text direction.
const MIN_ELONGATION_FOR_PAGE_ANGLE = 4;
const MIN_ELONGATION_FOR_OWN_ANGLE = 6;
// The model marks a shrunken core of the text, and PaddleOCR calls its expansion "unclip". A taller
// box scales the text down for recognition, which then drops narrow characters.
const HEIGHT_UNCLIP_RATIO = 1.65;
const WIDTH_UNCLIP_RATIO = 2.9;
const SEGMENT_WIDTH_IN_HEIGHTS = 4;

/** Returns `{ boxes, pageAngle }`. The angles are ambiguous by a half turn. */
export function fitTextBoxes(regions) {
  const axes = regions.map((region) => findPrincipalAxis(region.points));
  const pageAngle = getMeanAngle(
    axes.filter((axis) => axis.elongation > MIN_ELONGATION_FOR_PAGE_ANGLE),
  );
  const boxes = axes.map(({ centroid, angle, elongation }, index) => {
    const hasOwnAngle = elongation > MIN_ELONGATION_FOR_OWN_ANGLE;
    const boxAngle = hasOwnAngle ? alignAngle(angle, pageAngle) : pageAngle;
    return { ...fitBox(regions[index], centroid, boxAngle), hasOwnAngle };
  });
  return { boxes, pageAngle };
}

/** Returns the same area of the image, read in the opposite direction. */
export function invertBox(box) {
  return {
    ...box,
    angle: box.angle + Math.PI,
    curveOffsets: box.curveOffsets.map((offset) => -offset).reverse(),
  };
}

function findPrincipalAxis(points) {
  const centroid = { x: 0, y: 0 };
  for (const { x, y } of points) {
    centroid.x += x / points.length;
    centroid.y += y / points.length;
  }
  let varianceX = 0;
  let varianceY = 0;
  let covariance = 0;
  for (const { x, y } of points) {
    varianceX += (x - centroid.x) ** 2 / points.length;
    varianceY += (y - centroid.y) ** 2 / points.length;
    covariance += ((x - centroid.x) * (y - centroid.y)) / points.length;
  }
  const meanVariance = (varianceX + varianceY) / 2;
  const spread = Math.hypot((varianceX - varianceY) / 2, covariance);
  return {
    centroid,
    angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2,
    elongation: Math.sqrt((meanVariance + spread) / Math.max(meanVariance - spread, 1)),
  };
}

/** Averages doubled angles, so that axes a half turn apart count as the same direction. */
function getMeanAngle(axes) {
  const getElongation = (axis) => axis.elongation;
  const sine = getWeightedMean(axes, (axis) => Math.sin(2 * axis.angle), getElongation);
  const cosine = getWeightedMean(axes, (axis) => Math.cos(2 * axis.angle), getElongation);
  return Math.atan2(sine, cosine) / 2;
}

/** Adds half turns to `angle` until it is nearest to `pageAngle`. */
function alignAngle(angle, pageAngle) {
  return angle + Math.round((pageAngle - angle) / Math.PI) * Math.PI;
}

function fitBox({ points, area }, centroid, angle) {
  const levelPoints = points.map(createProjection(centroid, angle));
  const { x: start, width: span } = getBounds(levelPoints);
  const coreWidth = span + 1;
  const coreHeight = area / coreWidth;
  const areaPerHalfPerimeter = area / (coreWidth + coreHeight);
  const height = coreHeight + HEIGHT_UNCLIP_RATIO * areaPerHalfPerimeter;
  const width = coreWidth + WIDTH_UNCLIP_RATIO * areaPerHalfPerimeter;
  const middle = start + span / 2;
  return {
    center: { x: centroid.x + middle * Math.cos(angle), y: centroid.y + middle * Math.sin(angle) },
    angle,
    width,
    height,
    curveOffsets: measureCurveOffsets(levelPoints, { left: middle - width / 2, width, height }),
  };
}

function measureCurveOffsets(levelPoints, { left, width, height }) {
  const segmentCount = Math.max(1, Math.floor(width / height / SEGMENT_WIDTH_IN_HEIGHTS));
  const segments = Array.from({ length: segmentCount }, () => ({ offsetSum: 0, pointCount: 0 }));
  for (const { x, y } of levelPoints) {
    const segment = segments[Math.floor(((x - left) / width) * segmentCount)];
    segment.offsetSum += y;
    segment.pointCount += 1;
  }
  return segments.map(({ offsetSum, pointCount }) => offsetSum / Math.max(pointCount, 1));
}
