/** A transform is `{ scale, offsetX, offsetY }` about the centre of a container of `size`. */

/** Limits the offsets so that the scaled content still covers the container. */
export function clampOffsets({ scale, offsetX, offsetY }, size) {
  'worklet';
  const maxOffsetX = (size.width * (scale - 1)) / 2;
  const maxOffsetY = (size.height * (scale - 1)) / 2;
  return {
    scale,
    offsetX: Math.min(Math.max(offsetX, -maxOffsetX), maxOffsetX),
    offsetY: Math.min(Math.max(offsetY, -maxOffsetY), maxOffsetY),
  };
}

/** Returns `transform` at `scale`, with the same content under the focal point. */
export function zoomAtPoint(transform, size, { scale, focalX, focalY }) {
  'worklet';
  const ratio = scale / transform.scale;
  const centredX = focalX - size.width / 2;
  const centredY = focalY - size.height / 2;
  const offsetX = centredX - (centredX - transform.offsetX) * ratio;
  const offsetY = centredY - (centredY - transform.offsetY) * ratio;
  return clampOffsets({ scale, offsetX, offsetY }, size);
}
