/**
 * The tables of the PDF as plain data: `{ title, caption, columns, rows }`. A column is
 * `{ header, width, align }`, and those without a `width` share the remaining space. A cell is
 * `{ text, color }`, or `{ segments }` for a bar.
 */
import { setImmediate } from 'node:timers/promises';
import { formatDate } from '@lindero/domain/date-formatting';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { formatMxn } from '@lindero/domain/money';
import { isProcedureOverdue } from '@lindero/domain/procedures';
import { listOpenProcedures, listReportSlots } from '@lindero/domain/report-lists';
import { isReviewOverdue } from '@lindero/domain/reviews';
import {
  compareUrgency,
  getCompliancePercent,
  SLOT_STATUS_LABELS,
  SLOT_STATUSES,
} from '@lindero/domain/slots';
import { capitalizeText, formatInteger } from '@lindero/domain/text';
import { COLORS, STATUS_COLORS } from './theme.js';

const MAX_ROW_COUNT = 25;

const PROPERTY_COLUMN = { header: 'Inmueble' };
const DUE_DATE_COLUMN = { header: 'Fecha límite', width: 76 };

const TABLE_BUILDERS = [
  ({ report }) =>
    buildGroupTable('En regla por tipo de documento', 'Documento', report.documentTypes),
  ({ report }) => buildGroupTable('En regla por estado', 'Estado', report.states),
  ({ portfolio }) => buildPropertyTable(portfolio),
  ({ portfolio }) => buildExpiredSlotTable(portfolio),
  ({ portfolio, report }) => buildExpiringSlotTable(portfolio, report.expiryWindows.at(-1)),
  ({ portfolio }) => buildMissingSlotTable(portfolio),
  ({ portfolio }) => buildProcedureTable(portfolio),
  ({ report }) => buildReviewTable(report),
];

/** Resolves to the tables that have rows. Other requests run between two tables. */
export async function buildReportTables(portfolio, report) {
  const tables = [];
  for (const buildTable of TABLE_BUILDERS) {
    await setImmediate();
    tables.push(buildTable({ portfolio, report }));
  }
  return tables.filter(({ rows }) => rows.length > 0);
}

/** Builds a table from the first MAX_ROW_COUNT `items`. Its caption says when there are more. */
function buildLimitedTable({ caption, items, buildRow, ...table }) {
  const limitNote = `Se muestran ${MAX_ROW_COUNT} de ${formatInteger(items.length)}; la lista completa está en Lindero.`;
  return {
    ...table,
    caption: items.length > MAX_ROW_COUNT ? `${caption} ${limitNote}` : caption,
    rows: items.slice(0, MAX_ROW_COUNT).map(buildRow),
  };
}

function buildGroupTable(title, header, figures) {
  return {
    title,
    caption: 'Está en regla el documento obligatorio que sigue vigente, aunque esté por vencer.',
    columns: buildComplianceColumns(header),
    rows: figures.map(({ label, statusCounts }) => buildComplianceRow(label, statusCounts)),
  };
}

function buildPropertyTable({ properties }) {
  return buildLimitedTable({
    title: 'Inmuebles por atender',
    caption: 'Los más urgentes primero.',
    columns: buildComplianceColumns('Inmueble'),
    items: properties
      .filter(
        ({ statusCounts: counts }) => counts.vencido + counts.por_vencer + counts.faltante > 0,
      )
      .sort((first, second) => compareUrgency(first.statusCounts, second.statusCounts)),
    buildRow: ({ name, statusCounts }) => buildComplianceRow(name, statusCounts),
  });
}

function buildComplianceColumns(header) {
  return [
    { header },
    ...SLOT_STATUSES.map((status) => ({
      header: capitalizeText(SLOT_STATUS_LABELS[status].plural),
      width: 56,
      align: 'right',
    })),
    { header: '', width: 76 },
    { header: 'En regla', width: 46, align: 'right' },
  ];
}

function buildComplianceRow(label, statusCounts) {
  const segments = SLOT_STATUSES.map((status) => ({
    value: statusCounts[status],
    color: STATUS_COLORS[status],
  }));
  return [
    { text: label },
    ...segments.map(({ value }) =>
      value === 0 ? { text: '–', color: COLORS.secondaryText } : { text: formatInteger(value) },
    ),
    { segments },
    { text: `${getCompliancePercent(statusCounts)}%` },
  ];
}

function buildExpiredSlotTable(portfolio) {
  return buildSlotTable(portfolio, {
    title: 'Documentos vencidos',
    caption: 'Documentos obligatorios, desde el vencimiento más antiguo.',
    filter: { statuses: ['vencido'] },
  });
}

function buildExpiringSlotTable(portfolio, { label, filter }) {
  return buildSlotTable(portfolio, {
    title: `Vencen en los próximos ${label}`,
    caption: 'Documentos obligatorios y no obligatorios, desde el más próximo.',
    filter,
  });
}

function buildSlotTable(portfolio, { filter, ...table }) {
  return buildLimitedTable({
    ...table,
    columns: [
      PROPERTY_COLUMN,
      { header: 'Documento', width: 170 },
      { header: 'Vencimiento', width: 104 },
    ],
    items: listReportSlots(portfolio, filter),
    buildRow: (slot) => [
      ...buildSlotCells(portfolio, slot),
      {
        text: formatDate(slot.document.expiresOn),
        color: slot.status === 'vencido' ? COLORS.dangerText : COLORS.text,
      },
    ],
  });
}

function buildMissingSlotTable(portfolio) {
  return buildLimitedTable({
    title: 'Documentos faltantes',
    caption: 'Documentos obligatorios que no están en el expediente.',
    columns: [
      PROPERTY_COLUMN,
      { header: 'Documento', width: 170 },
      { header: 'Estado', width: 104 },
    ],
    items: listReportSlots(portfolio, { statuses: ['faltante'] }),
    buildRow: (slot) => [
      ...buildSlotCells(portfolio, slot),
      { text: portfolio.propertiesById.get(slot.propertyId).state },
    ],
  });
}

function buildSlotCells({ propertiesById, documentTypesById }, { propertyId, typeId, document }) {
  return [
    { text: propertiesById.get(propertyId).name },
    { text: formatDocumentTitle(documentTypesById.get(typeId), document?.label) },
  ];
}

function buildProcedureTable(portfolio) {
  return buildLimitedTable({
    title: 'Trámites abiertos',
    caption: 'Por fecha límite.',
    columns: [
      { header: 'Trámite' },
      PROPERTY_COLUMN,
      DUE_DATE_COLUMN,
      { header: 'Costo (MXN)', width: 104, align: 'right' },
    ],
    items: listOpenProcedures(portfolio),
    buildRow: (procedure) => [
      { text: procedure.title },
      { text: portfolio.propertiesById.get(procedure.propertyId).name },
      buildDueDateCell(procedure.dueOn, isProcedureOverdue(procedure, portfolio.today)),
      { text: formatMxn(procedure.costMxn) },
    ],
  });
}

function buildReviewTable({ reviews, today }) {
  return buildLimitedTable({
    title: 'Due diligence',
    caption: 'Las revisiones más recientes primero.',
    columns: [
      { header: 'Revisión' },
      PROPERTY_COLUMN,
      DUE_DATE_COLUMN,
      { header: 'Puntos', width: 64, align: 'right' },
      { header: '', width: 76 },
      { header: 'Avance', width: 46, align: 'right' },
    ],
    items: reviews,
    buildRow: (review) => [
      { text: review.name },
      { text: review.propertyName },
      buildDueDateCell(review.dueOn, isReviewOverdue(review, today)),
      { text: `${review.doneCount} de ${review.totalCount}` },
      {
        segments: [
          { value: review.progress, color: COLORS.accent },
          { value: 100 - review.progress, color: COLORS.track },
        ],
      },
      { text: `${review.progress}%` },
    ],
  });
}

function buildDueDateCell(dueOn, isOverdue) {
  if (dueOn === null) return { text: 'Sin fecha', color: COLORS.secondaryText };
  const text = formatDate(dueOn);
  return isOverdue ? { text: `${text}\nCon atraso`, color: COLORS.dangerText } : { text };
}
