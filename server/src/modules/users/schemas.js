import { ROLES } from '@lindero/domain/roles';
import { z } from 'zod';

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  active: z.boolean(),
});
