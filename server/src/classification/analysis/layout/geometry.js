/** A box is `{ x, y, width, height }`, with the origin at the top left of the page. */

const MIN_ROW_OVERLAP_RATIO = 0.5;
// A caption that is centred on a two-line value overlaps each line only in part.
const MIN_CAPTION_OVERLAP_RATIO = 0.3;

export function getRight(box) {
  return box.x + box.width;
}

export function getBottom(box) {
  return box.y + box.height;
}

function getHorizontalOverlap(first, second) {
  return Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
}

export function isSameRow(first, second, minOverlapRatio = MIN_ROW_OVERLAP_RATIO) {
  const overlap = Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
  return overlap > minOverlapRatio * Math.min(first.height, second.height);
}

/** Returns the space between two stacked boxes, in heights of the smaller one. */
export function getVerticalGap(upper, lower) {
  return (lower.y - getBottom(upper)) / Math.min(upper.height, lower.height);
}

/** Returns the nearest of `boxes` on each side of `box`, or undefined. */
export function findNeighbors(box, boxes) {
  const [left, right, above, below] = Array.from({ length: 4 }, () => ({ distance: Infinity }));
  for (const other of boxes) {
    const overlap = getHorizontalOverlap(box, other);
    if (isSameRow(box, other, overlap < 0 ? MIN_CAPTION_OVERLAP_RATIO : MIN_ROW_OVERLAP_RATIO)) {
      // Skips `box` itself, and text that is drawn twice, which would make a cycle of neighbours.
      if (other.x !== box.x)
        keepNearest(other.x < box.x ? left : right, other, Math.abs(other.x - box.x));
    } else if (overlap > -box.height) {
      // A centred header and its right-aligned value can miss each other by a few characters.
      const overlapBonus = (box.height * Math.min(overlap / box.width, 1)) / 2;
      keepNearest(other.y < box.y ? above : below, other, Math.abs(other.y - box.y) - overlapBonus);
    }
  }
  return { left: left.box, right: right.box, above: above.box, below: below.box };
}

/** Returns the successive neighbours of `line` on one `side`, nearest first. */
export function listNeighbors(line, side) {
  const neighbors = [];
  for (let neighbor = line[side]; neighbor; neighbor = neighbor[side]) neighbors.push(neighbor);
  return neighbors;
}

function keepNearest(nearest, box, distance) {
  if (distance >= nearest.distance) return;
  nearest.box = box;
  nearest.distance = distance;
}
