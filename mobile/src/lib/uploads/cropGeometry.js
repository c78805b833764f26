/** A crop is `{ left, top, right, bottom }`, as fractions of the rotated image's width and height. */
import { MAX_PHOTO_EDGE_PIXELS } from '@lindero/domain/uploads';

export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const MIN_CROP_FRACTION = 0.15;

export function isFullCrop({ left, top, right, bottom }) {
  return left === 0 && top === 0 && right === 1 && bottom === 1;
}

/** Moves the named `edges` by the fractions `x` and `y`, within the image and the minimum size. */
export function moveCropEdges(crop, edges, { x, y }) {
  const positions = {
    left: Math.max(0, Math.min(crop.left + x, crop.right - MIN_CROP_FRACTION)),
    top: Math.max(0, Math.min(crop.top + y, crop.bottom - MIN_CROP_FRACTION)),
    right: Math.min(1, Math.max(crop.right + x, crop.left + MIN_CROP_FRACTION)),
    bottom: Math.min(1, Math.max(crop.bottom + y, crop.top + MIN_CROP_FRACTION)),
  };
  return { ...crop, ...Object.fromEntries(edges.map((edge) => [edge, positions[edge]])) };
}

/** Moves the whole crop by the fractions `x` and `y`, within the image. */
export function translateCrop({ left, top, right, bottom }, { x, y }) {
  const offsetX = clampValue(x, -left, 1 - right);
  const offsetY = clampValue(y, -top, 1 - bottom);
  return {
    left: left + offsetX,
    top: top + offsetY,
    right: right + offsetX,
    bottom: bottom + offsetY,
  };
}

/** Returns the crop that selects the same content after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function rotateSize({ width, height }, rotationDegrees) {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size within `bounds` that has the aspect ratio of `size`. */
export function fitSize(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns `crop` in whole pixels. Native code throws unless it is non-empty and inside the image. */
export function getPixelRectangle(crop, { width, height }) {
  const originX = Math.floor(crop.left * width);
  const originY = Math.floor(crop.top * height);
  return {
    originX,
    originY,
    width: Math.ceil(crop.right * width) - originX,
    height: Math.ceil(crop.bottom * height) - originY,
  };
}

/** Scales a size down, never up, to a long edge of MAX_PHOTO_EDGE_PIXELS. */
export function getOutputSize({ width, height }) {
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (edgePixels) => Math.max(1, Math.round(edgePixels * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}

function clampValue(value, minimum, maximum) {
  return Math.max(minimum, Math.min(value, maximum));
}
