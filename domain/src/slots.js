import { countDaysBetween } from './calendar-dates.js';
import { getLeadDays } from './document-types.js';

export const SLOT_STATUS_LABELS = {
  vigente: { singular: 'vigente', plural: 'vigentes' },
  por_vencer: { singular: 'por vencer', plural: 'por vencer' },
  vencido: { singular: 'vencido', plural: 'vencidos' },
  faltante: { singular: 'faltante', plural: 'faltantes' },
};

export const SLOT_STATUSES = Object.keys(SLOT_STATUS_LABELS);

/**
 * Returns the status of a slot on `today` (YYYY-MM-DD).
 * `document` is the slot's filed document, or null. It is valid through `expiresOn`, which is
 * ignored when the type's `expires` is false.
 */
export function getSlotStatus({ document, expires = true, leadDays, today }) {
  if (document === null) return 'faltante';
  if (!expires || document.expiresOn === null) return 'vigente';
  if (document.expiresOn < today) return 'vencido';
  const remainingDays = countDaysBetween(today, document.expiresOn);
  return remainingDays <= Math.max(...leadDays) ? 'por_vencer' : 'vigente';
}

export function isTypeRequired(property, documentType) {
  const override = findSlotOverride(property, documentType);
  return override?.isRequired ?? documentType.requiredFor.includes(property.type);
}

/**
 * Returns the expediente of `property`, in the order of `documentTypes`. `documents` are the
 * property's filed documents that are not deleted.
 *
 * A slot is `{ kind, propertyId, typeId, document, status, reason }`, and `kind` is one of:
 * - `required`: counts in the counters; only an unlabelled document fills it.
 * - `not_applicable`: marked "No aplica" for `reason`; `document` and `status` are null.
 * - `other`: a filed document that fills no required slot.
 */
export function buildSlots({ property, documents, documentTypes, defaultLeadDays, today }) {
  return documentTypes.flatMap((documentType) => {
    const { id: typeId, expires } = documentType;
    const leadDays = getLeadDays(documentType, defaultLeadDays);
    const createSlot = (kind, document) => ({
      kind,
      propertyId: property.id,
      typeId,
      document,
      status: getSlotStatus({ document, expires, leadDays, today }),
      reason: null,
    });

    const isRequired = isTypeRequired(property, documentType);
    const slots = documents
      .filter((document) => document.typeId === typeId)
      .map((document) =>
        createSlot(isRequired && document.label === null ? 'required' : 'other', document),
      );
    if (isRequired && !slots.some((slot) => slot.kind === 'required')) {
      slots.push(createSlot('required', null));
    }
    const override = findSlotOverride(property, documentType);
    if (override?.isRequired === false) {
      slots.push({ ...createSlot('not_applicable', null), status: null, reason: override.reason });
    }
    return slots;
  });
}

/** Counts the required slots by status. */
export function countSlotStatuses(slots) {
  const statusCounts = { vigente: 0, por_vencer: 0, vencido: 0, faltante: 0 };
  for (const slot of slots) {
    if (slot.kind === 'required') statusCounts[slot.status] += 1;
  }
  return statusCounts;
}

/** Returns the share "en regla" from 0 to 100, rounded down so that 100 means every slot. */
export function getCompliancePercent({ vigente, por_vencer, vencido, faltante }) {
  const compliantCount = vigente + por_vencer;
  const requiredCount = compliantCount + vencido + faltante;
  return requiredCount === 0 ? 100 : Math.floor((100 * compliantCount) / requiredCount);
}

/** Comparator of two `statusCounts` that sorts the most urgent first. */
export function compareUrgency(first, second) {
  return (
    second.vencido - first.vencido ||
    second.por_vencer - first.por_vencer ||
    second.faltante - first.faltante
  );
}

function findSlotOverride(property, documentType) {
  return property.slotOverrides.find((override) => override.typeId === documentType.id);
}
