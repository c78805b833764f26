import { z } from 'zod';

export const procedureSchema = z.object({
  id: z.string(),
  propertyId: z.string(),
  title: z.string(),
  kind: z.string(),
  stage: z.string(),
  ownerId: z.string(),
  dueOn: z.string(),
  costMxn: z.string(),
  documentIds: z.array(z.string()),
  updatedAt: z.string(),
});
