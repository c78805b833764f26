const GAP_LENGTH = 2;
const MIN_ARC_LENGTH = 3;

/**
 * Returns `{ status, start, length }` along `circumference` for each of `figures` with a count.
 * Every arc has a minimum length, so one expired document among thousands stays visible.
 */
export function computeRingArcs(figures, circumference) {
  const visibleFigures = figures.filter(({ count }) => count > 0);
  const totalCount = visibleFigures.reduce((sum, { count }) => sum + count, 0);
  const gapLength = visibleFigures.length > 1 ? GAP_LENGTH : 0;
  const sharedLength = circumference - visibleFigures.length * (gapLength + MIN_ARC_LENGTH);

  const arcs = [];
  let start = 0;
  for (const { status, count } of visibleFigures) {
    const length = MIN_ARC_LENGTH + (sharedLength * count) / totalCount;
    arcs.push({ status, start, length });
    start += length + gapLength;
  }
  return arcs;
}
