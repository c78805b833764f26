/** Angles are in radians and positive clockwise, because the y axis points down. */

export const QUARTER_TURN = Math.PI / 2;

/** Returns a function that converts a point to axes that start at `origin`, turned by `angle`. */
export function createProjection(origin, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return ({ x, y }) => ({
    x: (x - origin.x) * cosine + (y - origin.y) * sine,
    y: (y - origin.y) * cosine - (x - origin.x) * sine,
  });
}

/** Returns the bounding rectangle of `points` as `{ x, y, width, height }`. */
export function getBounds(points) {
  const bounds = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    bounds.left = Math.min(bounds.left, x);
    bounds.top = Math.min(bounds.top, y);
    bounds.right = Math.max(bounds.right, x);
    bounds.bottom = Math.max(bounds.bottom, y);
  }
  const { left, top, right, bottom } = bounds;
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Returns the number of quarter turns nearest to `angle`, from 0 to 3. */
export function countQuarterTurns(angle) {
  return ((Math.round(angle / QUARTER_TURN) % 4) + 4) % 4;
}

/**
 * Describes a page of `size` after it is turned about its centre to level text that runs at
 * `textAngle`. `rotationDegrees` is the nearest clockwise multiple of 90 degrees.
 */
export function createUprightFrame(size, textAngle) {
  const quarterTurnCount = countQuarterTurns(-textAngle);
  const [width, height] =
    quarterTurnCount % 2 === 0 ? [size.width, size.height] : [size.height, size.width];
  const projectPoint = createProjection({ x: size.width / 2, y: size.height / 2 }, textAngle);
  return {
    width,
    height,
    rotationDegrees: quarterTurnCount * 90,
    convertPoint(point) {
      const offset = projectPoint(point);
      return { x: offset.x + width / 2, y: offset.y + height / 2 };
    },
  };
}
