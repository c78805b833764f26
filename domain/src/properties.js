import { z } from 'zod';
import { createOptionalTextSchema, createRequiredTextSchema } from './field-schemas.js';
import { findStateName } from './mexican-states.js';

export const PROPERTY_TYPE_LABELS = {
  comercial: 'Comercial',
  habitacional: 'Habitacional',
  industrial: 'Industrial',
  terreno: 'Terreno',
  oficinas: 'Oficinas',
};

export const PROPERTY_TYPES = Object.keys(PROPERTY_TYPE_LABELS);

const INVALID_POSTAL_CODE_MESSAGE = 'El código postal tiene 5 dígitos';

export const newPropertySchema = z.object({
  name: createRequiredTextSchema(120, 'Escribe el nombre del inmueble'),
  street: createRequiredTextSchema(200, 'Escribe la calle y el número'),
  municipality: createRequiredTextSchema(100, 'Escribe el municipio o la alcaldía'),
  state: z
    .string('Elige el estado')
    .transform(findStateName)
    .pipe(z.string('Elige un estado de la República')),
  postalCode: z
    .string(INVALID_POSTAL_CODE_MESSAGE)
    .trim()
    .regex(/^\d{5}$/, INVALID_POSTAL_CODE_MESSAGE),
  cadastralKey: createOptionalTextSchema(60),
  type: z.enum(PROPERTY_TYPES, 'Elige el tipo de inmueble'),
});

export const propertyChangesSchema = newPropertySchema.extend({ archived: z.boolean() }).partial();

/** Marks a slot "No aplica" (`isRequired: false`), or requires a type for one property. */
export const slotOverrideSchema = z
  .object({ isRequired: z.boolean(), reason: createOptionalTextSchema(200).default(null) })
  .refine(({ isRequired, reason }) => isRequired || reason !== null, {
    path: ['reason'],
    error: 'Explica por qué no aplica',
  });

/** "Zapopan, Jalisco" */
export function formatCity(property) {
  return `${property.municipality}, ${property.state}`;
}
