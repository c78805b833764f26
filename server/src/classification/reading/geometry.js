/** Angles are in radians and positive clockwise, because the y axis points down. */

const QUARTER_TURN = Math.PI / 2;

/** Returns the coordinates of `point` on axes that are turned by `angle`. */
export function projectPoint({ x, y }, angle) {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine + y * sine, y: y * cosine - x * sine };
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
  return {
    width,
    height,
    rotationDegrees: quarterTurnCount * 90,
    convertPoint({ x, y }) {
      const offset = projectPoint({ x: x - size.width / 2, y: y - size.height / 2 }, textAngle);
      return { x: offset.x + width / 2, y: offset.y + height / 2 };
    },
  };
}
