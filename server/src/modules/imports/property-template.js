import { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
import { createWorkbook } from '../exports/workbook.js';
import { PROPERTY_COLUMNS } from './property-columns.js';

export const TEMPLATE_COLUMNS = [
  { ...PROPERTY_COLUMNS.name, example: 'Torre Niza', hint: 'Como lo llama tu equipo' },
  {
    ...PROPERTY_COLUMNS.street,
    example: 'Niza 48, Col. Juárez',
    hint: 'Como aparece en sus documentos',
  },
  { ...PROPERTY_COLUMNS.municipality, example: 'Cuauhtémoc', hint: 'Sin el estado' },
  { ...PROPERTY_COLUMNS.state, example: 'CDMX', hint: 'Nombre o abreviatura' },
  { ...PROPERTY_COLUMNS.postalCode, example: '06600', hint: 'Cinco dígitos' },
  {
    ...PROPERTY_COLUMNS.type,
    example: 'Oficinas',
    hint: Object.values(PROPERTY_TYPE_LABELS).join(', '),
  },
  {
    ...PROPERTY_COLUMNS.cadastralKey,
    example: '011-204-17-000',
    hint: 'Opcional. Ayuda a reconocer sus documentos',
  },
];

/** The examples have a sheet of their own, so that nobody imports one by mistake. */
export function createPropertyTemplate() {
  return createWorkbook([
    {
      name: 'Inmuebles',
      rows: [],
      columns: TEMPLATE_COLUMNS.map(({ label }) => ({ header: label, width: 26 })),
    },
    {
      name: 'Instrucciones',
      rows: TEMPLATE_COLUMNS,
      columns: [
        { header: 'Columna', width: 26, getValue: ({ label }) => label },
        { header: 'Ejemplo', width: 26, getValue: ({ example }) => example },
        { header: 'Qué escribir', width: 56, getValue: ({ hint }) => hint },
      ],
    },
  ]);
}
