import { addDays } from './calendar-dates.js';
import { groupRows, indexById } from './collections.js';
import { getLeadDays } from './document-types.js';

export const SLOT_STATUS_LABELS = {
  vigente: { singular: 'vigente', plural: 'vigentes' },
  por_vencer: { singular: 'por vencer', plural: 'por vencer' },
  vencido: { singular: 'vencido', plural: 'vencidos' },
  faltante: { singular: 'faltante', plural: 'faltantes' },
};

export const SLOT_STATUSES = Object.keys(SLOT_STATUS_LABELS);

const ZERO_COUNTS = { vigente: 0, por_vencer: 0, vencido: 0, faltante: 0 };

/**
 * Returns the status of a slot on `today` (YYYY-MM-DD).
 * `document` is the slot's filed document, or null. It is valid through `expiresOn`, which is
 * ignored when the type's `expires` is false.
 */
export function getSlotStatus({ document, expires = true, leadDays, today }) {
  return createStatusRule({ expires, leadDays, today })(document);
}

export function isTypeRequired(property, documentType) {
  const override = findSlotOverride(property, documentType);
  return override?.isRequired ?? documentType.requiredFor.includes(property.type);
}

/**
 * Returns `buildSlots(property, documents)`, which gives a property's expediente from its filed
 * documents, in the order of `documentTypes`.
 *
 * A slot is `{ kind, propertyId, typeId, document, status, reason }`, and `kind` is one of:
 * - `required`: counts in the counters; only an unlabelled document fills it.
 * - `not_applicable`: marked "No aplica" for `reason`; `document` and `status` are null.
 * - `other`: a filed document that fills no required slot.
 */
export function createSlotBuilder(catalog) {
  const rules = createTypeRules(catalog);
  return function buildSlots(property, documents) {
    const documentsByTypeId = groupRows(documents, (document) => document.typeId);
    const slots = [];
    const addSlot = (kind, typeId, document, status, reason = null) =>
      slots.push({ kind, propertyId: property.id, typeId, document, status, reason });

    for (const { id: typeId, documentType, getStatus } of rules) {
      let isMissing = isTypeRequired(property, documentType);
      for (const document of documentsByTypeId.get(typeId) ?? []) {
        const fillsSlot = fillsRequiredSlot(document, property, documentType);
        if (fillsSlot) isMissing = false;
        addSlot(fillsSlot ? 'required' : 'other', typeId, document, getStatus(document));
      }
      if (isMissing) addSlot('required', typeId, null, getStatus(null));
      const override = findSlotOverride(property, documentType);
      if (override?.isRequired === false)
        addSlot('not_applicable', typeId, null, null, override.reason);
    }
    return slots;
  };
}

/**
 * Returns `countStatuses(property, documents)`, which counts the required slots of `buildSlots`
 * without creating them. A list of thousands of properties needs only the counts.
 */
export function createStatusCounter(catalog) {
  const rulesByTypeId = indexById(createTypeRules(catalog));
  return function countStatuses(property, documents) {
    const requiredTypes = catalog.documentTypes.filter((type) => isTypeRequired(property, type));
    const statusCounts = { ...ZERO_COUNTS, faltante: requiredTypes.length };
    documents.forEach((document) => {
      const { documentType, getStatus } = rulesByTypeId.get(document.typeId);
      if (!fillsRequiredSlot(document, property, documentType)) return;
      statusCounts.faltante -= 1;
      statusCounts[getStatus(document)] += 1;
    });
    return statusCounts;
  };
}

export function sumStatusCounts(properties) {
  const totals = { ...ZERO_COUNTS };
  for (const { statusCounts } of properties) {
    for (const status of SLOT_STATUSES) totals[status] += statusCounts[status];
  }
  return totals;
}

/** Counts the required slots by status. */
export function countSlotStatuses(slots) {
  const statusCounts = { ...ZERO_COUNTS };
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

/** A series has one filed document, so at most one document of a type passes this test. */
function fillsRequiredSlot(document, property, documentType) {
  return document.label === null && isTypeRequired(property, documentType);
}

function createTypeRules({ documentTypes, defaultLeadDays, today }) {
  return documentTypes.map((documentType) => {
    const { id, expires } = documentType;
    const leadDays = getLeadDays(documentType, defaultLeadDays);
    return { id, documentType, getStatus: createStatusRule({ expires, leadDays, today }) };
  });
}

/** Does the date arithmetic once, so that a status costs two string comparisons. */
function createStatusRule({ expires, leadDays, today }) {
  const lastWarnedDate = addDays(today, Math.max(...leadDays));
  return function getStatus(document) {
    if (document === null) return 'faltante';
    if (!expires || document.expiresOn === null) return 'vigente';
    if (document.expiresOn < today) return 'vencido';
    return document.expiresOn <= lastWarnedDate ? 'por_vencer' : 'vigente';
  };
}

function findSlotOverride(property, documentType) {
  return property.slotOverrides.find((override) => override.typeId === documentType.id);
}
