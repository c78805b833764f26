import { idSchema } from '@lindero/domain/field-schemas';
import { z } from 'zod';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

export const idParamsSchema = z.object({ id: idSchema });

export const noContentResponse = { 204: z.undefined().describe('No content') };

/** An empty query or form value, as in `?state=`, counts as omitted. */
export function createOptionalParameterSchema(schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional()).optional();
}

export const pageQuerySchema = z.object({
  cursor: createOptionalParameterSchema(idSchema),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

export function createPageSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
