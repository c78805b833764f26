import { z } from 'zod';

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  defaultLeadDays: z.array(z.int()),
  createdAt: z.string(),
});
