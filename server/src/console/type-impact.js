import { countSlotStatuses, createSlotBuilder } from '@lindero/domain/slots';

/**
 * Compares the slots of one type in `portfolio` with those that `changedType` would give. Returns
 * `{ affectedSlotCount, affectedPropertyCount, previousCounts, nextCounts }`. A slot is affected
 * when it appears, disappears, changes its status, or starts or stops being required.
 */
export function computeTypeImpact(portfolio, changedType) {
  const buildSlots = createSlotBuilder({
    documentTypes: [changedType],
    defaultLeadDays: portfolio.organization.defaultLeadDays,
    today: portfolio.today,
  });
  const comparisons = portfolio.properties.map((property) => {
    const previousSlots = property.slots.filter(({ typeId }) => typeId === changedType.id);
    const documents = previousSlots.flatMap(({ document }) => document ?? []);
    const nextSlots = buildSlots(property, documents);
    return {
      previousSlots,
      nextSlots,
      affectedCount: countAffectedSlots(previousSlots, nextSlots),
    };
  });
  return {
    affectedSlotCount: comparisons.reduce((total, { affectedCount }) => total + affectedCount, 0),
    affectedPropertyCount: comparisons.filter(({ affectedCount }) => affectedCount > 0).length,
    previousCounts: countSlotStatuses(comparisons.flatMap(({ previousSlots }) => previousSlots)),
    nextCounts: countSlotStatuses(comparisons.flatMap(({ nextSlots }) => nextSlots)),
  };
}

/** Returns the impact of saving `documentType` with no change, without rebuilding any slot. */
export function getUnchangedImpact(portfolio, documentType) {
  const counts = countSlotStatuses(
    portfolio.slots.filter(({ typeId }) => typeId === documentType.id),
  );
  return {
    affectedSlotCount: 0,
    affectedPropertyCount: 0,
    previousCounts: counts,
    nextCounts: counts,
  };
}

function countAffectedSlots(previousSlots, nextSlots) {
  const listUnmatchedSlots = (slots, otherSlots) =>
    slots.filter((slot) => !otherSlots.some((other) => isSameSlot(slot, other)));
  const unmatchedSlots = [
    ...listUnmatchedSlots(previousSlots, nextSlots),
    ...listUnmatchedSlots(nextSlots, previousSlots),
  ];
  // A changed slot is unmatched on both sides, and counts once.
  return new Set(unmatchedSlots.map(({ document }) => document)).size;
}

function isSameSlot(first, second) {
  return (
    first.document === second.document &&
    first.kind === second.kind &&
    first.status === second.status
  );
}
