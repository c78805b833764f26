import { z } from 'zod';
import { createRequiredTextSchema, leadDaysSchema } from './field-schemas.js';
import { PROPERTY_TYPES } from './properties.js';

export const DEFAULT_LEAD_DAYS = [60, 30, 7];
export const OTHER_TYPE_KEY = 'otro';
export const LEASE_TYPE_KEY = 'contrato_arrendamiento';

const BUSINESS_PROPERTY_TYPES = ['comercial', 'industrial', 'oficinas'];

/**
 * The catalog of a new organization. A type that is obtained for one transaction, or that depends
 * on the individual property, is required for no property type.
 */
export const DEFAULT_DOCUMENT_TYPES = [
  { key: 'escritura', name: 'Escritura', requiredFor: PROPERTY_TYPES, expires: false },
  { key: 'predial', name: 'Predial', requiredFor: PROPERTY_TYPES, leadDays: [30, 7] },
  // Water is often paid in arrears, so a required slot would show vencido with no debt.
  { key: 'agua', name: 'Recibo de agua', leadDays: [7] },
  { key: 'libertad_gravamen', name: 'Certificado de libertad de gravamen' },
  { key: 'uso_suelo', name: 'Uso de suelo', requiredFor: [...BUSINESS_PROPERTY_TYPES, 'terreno'] },
  {
    key: 'licencia_funcionamiento',
    name: 'Licencia de funcionamiento',
    requiredFor: BUSINESS_PROPERTY_TYPES,
  },
  { key: 'proteccion_civil', name: 'Protección civil', requiredFor: BUSINESS_PROPERTY_TYPES },
  { key: 'seguridad_estructural', name: 'Seguridad estructural' },
  {
    key: 'poliza_seguro',
    name: 'Póliza de seguro',
    requiredFor: [...BUSINESS_PROPERTY_TYPES, 'habitacional'],
  },
  { key: LEASE_TYPE_KEY, name: 'Contrato de arrendamiento' },
  { key: 'avaluo', name: 'Avalúo' },
  { key: 'licencia_construccion', name: 'Licencia de construcción' },
  { key: 'alineamiento', name: 'Alineamiento y número oficial' },
  { key: 'cedula_catastral', name: 'Cédula catastral' },
  { key: OTHER_TYPE_KEY, name: 'Otro' },
].map((documentType) => ({ requiredFor: [], expires: true, leadDays: null, ...documentType }));

/** A null `leadDays` selects the organization's default. */
export const documentTypeChangesSchema = z
  .object({
    name: createRequiredTextSchema(80, 'Escribe el nombre del tipo de documento'),
    keywords: z
      .array(createRequiredTextSchema(80, 'Escribe la palabra clave'))
      .max(30, 'Escribe hasta 30 palabras clave'),
    requiredFor: z
      .array(z.enum(PROPERTY_TYPES, 'Elige un tipo de inmueble'))
      .transform((propertyTypes) => [...new Set(propertyTypes)]),
    expires: z.boolean(),
    leadDays: leadDaysSchema.nullable(),
  })
  .partial();

export const newDocumentTypeSchema = documentTypeChangesSchema.required({ name: true });

export function getLeadDays(documentType, defaultLeadDays) {
  return documentType.leadDays ?? defaultLeadDays;
}
