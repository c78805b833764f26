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
  const allPreviousSlots = [];
  const allNextSlots = [];
  let affectedSlotCount = 0;
  let affectedPropertyCount = 0;
  for (const property of portfolio.properties) {
    const previousSlots = property.slots.filter(({ typeId }) => typeId === changedType.id);
    const documents = previousSlots.map(({ document }) => document).filter(Boolean);
    const nextSlots = buildSlots(property, documents);
    const affectedCount = countAffectedSlots(previousSlots, nextSlots);
    affectedSlotCount += affectedCount;
    if (affectedCount > 0) affectedPropertyCount += 1;
    allPreviousSlots.push(...previousSlots);
    allNextSlots.push(...nextSlots);
  }
  return {
    affectedSlotCount,
    affectedPropertyCount,
    previousCounts: countSlotStatuses(allPreviousSlots),
    nextCounts: countSlotStatuses(allNextSlots),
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
  const isChangedOrRemoved = (slot) => !nextSlots.some((other) => isSameSlot(slot, other));
  const isAdded = (slot) => !previousSlots.some((other) => other.document === slot.document);
  return previousSlots.filter(isChangedOrRemoved).length + nextSlots.filter(isAdded).length;
}

function isSameSlot(first, second) {
  return (
    first.document === second.document &&
    first.kind === second.kind &&
    first.status === second.status
  );
}
