import { countDaysBetween } from '@lindero/domain/calendar-dates';
import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { getCompliancePercent, SLOT_STATUS_LABELS, SLOT_STATUSES } from '@lindero/domain/slots';
import { capitalizeText } from '@lindero/domain/text';
import { DETAIL_COLUMNS, getRowExpiry, STATUS_COLUMNS, TITLE_COLUMN } from './document-columns.js';
import { createWorkbook } from './workbook.js';

const nameCollator = new Intl.Collator('es', { numeric: true });

const LOCATION_COLUMNS = [
  { header: 'Inmueble', width: 36, getValue: ({ property }) => property.name },
  { header: 'Municipio', width: 22, getValue: ({ property }) => property.municipality },
  { header: 'Estado', width: 20, getValue: ({ property }) => property.state },
];

const PROPERTY_COLUMNS = [
  ...LOCATION_COLUMNS,
  { header: 'Calle y número', width: 38, getValue: ({ property }) => property.street },
  { header: 'Código postal', getValue: ({ property }) => property.postalCode },
  { header: 'Clave catastral', width: 22, getValue: ({ property }) => property.cadastralKey },
  { header: 'Tipo', getValue: ({ property }) => PROPERTY_TYPE_LABELS[property.type] },
  ...SLOT_STATUSES.map((status) => ({
    header: capitalizeText(SLOT_STATUS_LABELS[status].plural),
    type: 'integer',
    width: 13,
    getValue: ({ property }) => property.statusCounts[status],
  })),
  {
    header: 'En regla',
    type: 'percent',
    width: 12,
    getValue: ({ property }) => getCompliancePercent(property.statusCounts),
  },
];

/** Resolves to an XLSX file with a sheet of every slot and a sheet of every active property. */
export function createPortfolioWorkbook({ properties, documentTypesById, today }) {
  const sortedProperties = properties.toSorted((first, second) =>
    nameCollator.compare(first.name, second.name),
  );
  const slotRows = generateSlotRows(sortedProperties, documentTypesById);
  return createWorkbook([
    { name: 'Documentos', columns: buildSlotColumns(today), rows: slotRows },
    {
      name: 'Inmuebles',
      columns: PROPERTY_COLUMNS,
      rows: sortedProperties.map((property) => ({ property })),
    },
  ]);
}

function* generateSlotRows(properties, documentTypesById) {
  for (const property of properties) {
    for (const { kind, status, reason, document, typeId } of property.slots) {
      const documentType = documentTypesById.get(typeId);
      yield { kind, status, reason, document, documentType, property };
    }
  }
}

function buildSlotColumns(today) {
  function countRemainingDays(row) {
    const expiresOn = getRowExpiry(row);
    return expiresOn && countDaysBetween(today, expiresOn);
  }
  return [
    ...LOCATION_COLUMNS,
    TITLE_COLUMN,
    ...STATUS_COLUMNS,
    ...DETAIL_COLUMNS,
    { header: 'Días restantes', type: 'integer', width: 17, getValue: countRemainingDays },
    {
      header: 'Importe',
      type: 'amount',
      width: 19,
      getValue: ({ document }) => document?.extracted.amountMxn,
    },
    { header: 'Nota', width: 40, getValue: ({ reason }) => reason },
  ];
}
