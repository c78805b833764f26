const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 12;

/**
 * Returns the connected components of the detection model's probability map, each as
 * `{ points, area }`, scaled by `scaleX` and `scaleY`. A component is the core of one text run.
 */
export function findTextRegions(probabilityMap, { scaleX, scaleY }) {
  const { probabilities, width } = probabilityMap;
  const visited = new Uint8Array(probabilities.length);
  const regions = [];
  for (let startIndex = 0; startIndex < probabilities.length; startIndex += 1) {
    if (visited[startIndex] || probabilities[startIndex] < MIN_PIXEL_PROBABILITY) continue;
    const indexes = collectComponent(probabilityMap, visited, startIndex);
    if (!isText(indexes, probabilities)) continue;
    regions.push({
      area: indexes.length * scaleX * scaleY,
      points: indexes.map((index) => ({
        x: ((index % width) + 0.5) * scaleX,
        y: (Math.floor(index / width) + 0.5) * scaleY,
      })),
    });
  }
  return regions;
}

/** Returns the indexes of the pixels 4-connected to `startIndex`, and marks them in `visited`. */
function collectComponent({ probabilities, width }, visited, startIndex) {
  const indexes = [];
  function visitPixel(index) {
    if (visited[index] || probabilities[index] < MIN_PIXEL_PROBABILITY) return;
    visited[index] = 1;
    indexes.push(index);
  }

  visitPixel(startIndex);
  // `indexes` is also the queue: the loop reaches the entries that it appends.
  for (const index of indexes) {
    const column = index % width;
    if (column > 0) visitPixel(index - 1);
    if (column < width - 1) visitPixel(index + 1);
    if (index >= width) visitPixel(index - width);
    if (index + width < probabilities.length) visitPixel(index + width);
  }
  return indexes;
}

function isText(indexes, probabilities) {
  const probabilitySum = indexes.reduce((sum, index) => sum + probabilities[index], 0);
  return (
    indexes.length >= MIN_PIXEL_COUNT && probabilitySum / indexes.length >= MIN_MEAN_PROBABILITY
  );
}
