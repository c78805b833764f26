import { addMonths, splitCalendarDate } from './calendar-dates.js';
import { MONTH_NAMES } from './date-formatting.js';
import { sumAmounts } from './money.js';
import { isProcedureOverdue } from './procedures.js';
import { createExpiryPredicate, getSlotExpiry, listOpenProcedures } from './report-lists.js';
import {
  countSlotStatuses,
  getCompliancePercent,
  SLOT_STATUS_LABELS,
  SLOT_STATUSES,
} from './slots.js';
import { capitalizeText } from './text.js';

const EXPIRY_WINDOW_DAYS = [30, 60, 90];
const EXPIRY_MONTH_COUNT = 12;

/**
 * Returns the report on the result of `buildPortfolio`, in one pass over its slots.
 *
 * A figure is `{ label, count, filter }`, and `listReportSlots(portfolio, filter)` returns its
 * `count` slots. `total`, `states` and `documentTypes` also have `statusCounts` and
 * `compliancePercent`; the two lists start with the lowest percentage.
 */
export function buildReport(portfolio) {
  const { today, statusCounts, documentTypesById } = portfolio;
  const { countsByState, countsByTypeId, countsByExpiry } = countSlots(portfolio);

  function buildExpiryFigure(label, filter) {
    const matchesExpiry = createExpiryPredicate(filter, today);
    let count = 0;
    countsByExpiry.forEach((slotCount, expiresOn) => {
      if (matchesExpiry(expiresOn)) count += slotCount;
    });
    return { label, count, filter };
  }

  return {
    today,
    propertyCount: portfolio.properties.length,
    total: buildComplianceFigure('Documentos obligatorios', statusCounts, {}),
    statuses: SLOT_STATUSES.map((status) => ({
      status,
      label: capitalizeText(SLOT_STATUS_LABELS[status].plural),
      count: statusCounts[status],
      filter: { statuses: [status] },
    })),
    expiryWindows: EXPIRY_WINDOW_DAYS.map((withinDays) =>
      buildExpiryFigure(`${withinDays} días`, { withinDays }),
    ),
    expiryMonths: Array.from({ length: EXPIRY_MONTH_COUNT }, (_, monthIndex) => {
      const date = addMonths(today, monthIndex);
      const monthName = MONTH_NAMES[splitCalendarDate(date).month - 1];
      return buildExpiryFigure(monthName.slice(0, 3), { month: date.slice(0, 7) });
    }),
    states: Array.from(countsByState, ([state, counts]) =>
      buildComplianceFigure(state, counts, { state }),
    ).sort(compareCompliance),
    documentTypes: Array.from(countsByTypeId, ([typeId, counts]) =>
      buildComplianceFigure(documentTypesById.get(typeId).name, counts, { typeId }),
    ).sort(compareCompliance),
    openProcedures: summarizeProcedures(listOpenProcedures(portfolio), today),
  };
}

function countSlots(portfolio) {
  const countsByState = new Map();
  const countsByTypeId = new Map();
  const countsByExpiry = new Map();
  for (const property of portfolio.properties) {
    for (const slot of property.slots) {
      if (slot.kind === 'required') {
        incrementStatusCount(countsByState, property.state, slot.status);
        incrementStatusCount(countsByTypeId, slot.typeId, slot.status);
      }
      const expiresOn = getSlotExpiry(portfolio, slot);
      if (expiresOn) countsByExpiry.set(expiresOn, (countsByExpiry.get(expiresOn) ?? 0) + 1);
    }
  }
  return { countsByState, countsByTypeId, countsByExpiry };
}

function incrementStatusCount(countsByKey, key, status) {
  if (!countsByKey.has(key)) countsByKey.set(key, countSlotStatuses([]));
  countsByKey.get(key)[status] += 1;
}

function buildComplianceFigure(label, statusCounts, scope) {
  return {
    label,
    count: SLOT_STATUSES.reduce((count, status) => count + statusCounts[status], 0),
    filter: { statuses: SLOT_STATUSES, ...scope },
    statusCounts,
    compliancePercent: getCompliancePercent(statusCounts),
  };
}

function compareCompliance(first, second) {
  return (
    first.compliancePercent - second.compliancePercent ||
    first.label.localeCompare(second.label, 'es')
  );
}

function summarizeProcedures(procedures, today) {
  return {
    count: procedures.length,
    overdueCount: procedures.filter((procedure) => isProcedureOverdue(procedure, today)).length,
    costMxn: sumAmounts(procedures.map((procedure) => procedure.costMxn)),
  };
}
