import { PROPERTY_TYPES } from '@lindero/domain/properties';
import { z } from 'zod';

export const documentTypeSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  key: z.string().nullable(),
  name: z.string(),
  keywords: z.array(z.string()),
  requiredFor: z.array(z.enum(PROPERTY_TYPES)),
  expires: z.boolean(),
  leadDays: z.array(z.int()).nullable(),
  position: z.int(),
});
