import { idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const idParamsSchema = z.object({ id: idSchema });

export const noContentResponse = { 204: z.undefined().describe('No content') };

/** An empty query or form value, as in `?state=`, counts as omitted. */
const omitEmptyValue = (value) => (value === '' ? undefined : value);

export function createOptionalParameterSchema(schema) {
  return z.preprocess(omitEmptyValue, schema.optional()).optional();
}

export function createDefaultParameterSchema(schema, defaultValue) {
  return z.preprocess(omitEmptyValue, schema.default(defaultValue)).default(defaultValue);
}

export const pageQuerySchema = createPageQuerySchema(100);

export function createPageQuerySchema(defaultLimit) {
  return z.object({
    cursor: createOptionalParameterSchema(z.string()),
    limit: createDefaultParameterSchema(z.coerce.number().int().min(1).max(500), defaultLimit),
  });
}

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
