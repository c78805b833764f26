/** A span is `{ start, end }`, two offsets in a text. */

export function isOverlapping(first, second) {
  return first.start < second.end && second.start < first.end;
}

/** Returns false for an undefined `span`, such as a missing neighbour of a line. */
export function overlapsAny(span, others) {
  return span !== undefined && others.some((other) => isOverlapping(span, other));
}

export function sortSpans(spans) {
  return spans.toSorted((first, second) => first.start - second.start);
}

/** Returns `spans` in text order. Of two that overlap, the earlier one in `spans` stays. */
export function removeOverlaps(spans) {
  const usedOffsets = new Set();
  const keptSpans = spans.filter(({ start, end }) => {
    const offsets = Array.from({ length: end - start }, (_, index) => start + index);
    if (offsets.some((offset) => usedOffsets.has(offset))) return false;
    for (const offset of offsets) usedOffsets.add(offset);
    return true;
  });
  return sortSpans(keptSpans);
}
