import { PROPERTY_TYPES } from '@lindero/domain/properties';
import { SLOT_STATUSES } from '@lindero/domain/slots';
import { z } from 'zod';

export const propertyRowSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  street: z.string(),
  municipality: z.string(),
  state: z.string(),
  postalCode: z.string(),
  cadastralKey: z.string().nullable(),
  type: z.enum(PROPERTY_TYPES),
  slotOverrides: z.array(
    z.object({ typeId: z.string(), isRequired: z.boolean(), reason: z.string().nullable() }),
  ),
  archived: z.boolean(),
  updatedAt: z.string(),
});

export const statusCountsSchema = z.object({
  vigente: z.int(),
  por_vencer: z.int(),
  vencido: z.int(),
  faltante: z.int(),
});

export const propertySchema = propertyRowSchema.extend({ statusCounts: statusCountsSchema });

const slotSchema = z.object({
  kind: z.enum(['required', 'not_applicable', 'other']),
  typeId: z.string(),
  status: z.enum(SLOT_STATUSES).nullable(),
  reason: z.string().nullable(),
  document: z
    .object({
      id: z.string(),
      label: z.string().nullable(),
      version: z.int(),
      expiresOn: z.string().nullable(),
    })
    .nullable(),
});

export const propertyDetailSchema = propertySchema.extend({ slots: z.array(slotSchema) });
