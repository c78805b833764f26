/** A box is `{ x, y, width, height }`, with the origin at the top left of the page. */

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

export function isSameRow(first, second, minOverlapRatio = 0.5) {
  const overlap = Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
  return overlap > minOverlapRatio * Math.min(first.height, second.height);
}

/** Returns the space between two stacked boxes, in heights of the smaller one. */
export function getVerticalGap(upper, lower) {
  return (lower.y - getBottom(upper)) / Math.min(upper.height, lower.height);
}

/** Returns the nearest of `boxes` on each side of `box`, or undefined. */
export function findNeighbors(box, boxes) {
  const neighbors = {};
  const distances = {};
  const keepNearest = (side, other, distance) => {
    if (distance >= distances[side]) return;
    neighbors[side] = other;
    distances[side] = distance;
  };
  for (const other of boxes) {
    if (other === box) continue;
    // A caption that is centred on a two-line value overlaps each line only in part.
    if (
      isSameRow(
        box,
        other,
        getHorizontalOverlap(box, other) < 0 ? MIN_CAPTION_OVERLAP_RATIO : undefined,
      )
    ) {
      // Text that is drawn twice must not make a cycle of neighbours.
      if (other.x !== box.x)
        keepNearest(other.x < box.x ? 'left' : 'right', other, Math.abs(other.x - box.x));
      continue;
    }
    // A centred header and its right-aligned value can miss each other by a few characters.
    const overlap = getHorizontalOverlap(box, other);
    if (overlap <= -box.height) continue;
    const overlapBonus = (box.height * Math.min(overlap / box.width, 1)) / 2;
    keepNearest(
      other.y < box.y ? 'above' : 'below',
      other,
      Math.abs(other.y - box.y) - overlapBonus,
    );
  }
  return neighbors;
}

export function getMedian(numbers) {
  return numbers.toSorted((first, second) => first - second)[Math.floor((numbers.length - 1) / 2)];
}
