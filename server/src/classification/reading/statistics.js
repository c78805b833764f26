export function sumValues(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns 0 when the weights add up to 0. */
export function getWeightedMean(items, getValue, getWeight) {
  const totalWeight = sumValues(items, getWeight);
  if (totalWeight === 0) return 0;
  return sumValues(items, (item) => getValue(item) * getWeight(item)) / totalWeight;
}
