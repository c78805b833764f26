import { z } from 'zod';
import { chatMessageSchema } from '../chat/schemas.js';

const editionFields = {
  title: z.string(),
  jurisdiction: z.string(),
  publishedOn: z.string().describe('The date of the last amendment'),
};

const summarySchema = z.string().nullable().describe('Model-written; not part of the statute');

const articleLinkSchema = z.object({ id: z.string(), article: z.string() }).nullable();

export const statuteSchema = z.object({
  slug: z.string(),
  ...editionFields,
  officialUrl: z.string().nullable(),
  articleCount: z.int(),
  importedAt: z.string(),
  firstSourceId: z.string(),
});

export const sourceSchema = z.object({
  id: z.string(),
  statuteSlug: z.string(),
  ...editionFields,
  officialUrl: z.string().nullable(),
  article: z.string(),
  headings: z.array(z.string()),
  text: z.string().describe('One paragraph a line'),
  hasVoidedText: z.boolean().describe('The Supreme Court invalidated part of the text'),
  summary: summarySchema,
  previous: articleLinkSchema,
  next: articleLinkSchema,
  isReplaced: z.boolean().describe('A later import amended or repealed this text'),
  replacement: articleLinkSchema.describe('The text in force; null if current or repealed'),
});

export const legalAnswerSchema = chatMessageSchema.extend({
  citations: z.array(
    chatMessageSchema.shape.citations.element.extend({ ...editionFields, summary: summarySchema }),
  ),
  details: z.object({
    topic: z.string().nullable().describe('Completes "Esto dice la ley sobre"'),
    notice: z.string().nullable().describe('A limit of the answer, or why there is none'),
  }),
});
