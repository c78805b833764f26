import { CHAT_CHANNELS } from '@lindero/domain/chat';
import { z } from 'zod';

const citationSchema = z.looseObject({
  sourceId: z.string(),
  label: z.string(),
  excerpt: z.string(),
  statuteSlug: z.string(),
  article: z.string().nullable(),
});

export const chatMessageSchema = z.object({
  id: z.string(),
  channel: z.enum(CHAT_CHANNELS),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  propertyIds: z.array(z.string()),
  citations: z.array(citationSchema),
  details: z.record(z.string(), z.unknown()),
  createdAt: z.string(),
});
