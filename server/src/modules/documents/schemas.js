import { DOCUMENT_STATES } from '@lindero/domain/documents';
import { z } from 'zod';

export const documentSchema = z.object({
  id: z.string(),
  propertyId: z.string().nullable(),
  typeId: z.string().nullable(),
  label: z.string().nullable(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int(),
  pageCount: z.int().nullable(),
  hasThumbnail: z.boolean(),
  hasPreview: z.boolean(),
  state: z.enum(DOCUMENT_STATES),
  version: z.int().nullable(),
  isHistory: z.boolean(),
  issuedOn: z.string().nullable(),
  expiresOn: z.string().nullable(),
  hasNoExpiry: z.boolean(),
  extracted: z.record(z.string(), z.string().nullable()),
  confidence: z.number().nullable(),
  reviewReason: z.string().nullable(),
  uploadedBy: z.string(),
  uploadedAt: z.string(),
  deletedAt: z.string().nullable(),
});

export const documentDetailSchema = documentSchema.extend({
  storageKey: z.string(),
  sha256: z.string(),
  requestedPropertyId: z.string().nullable(),
  requestedTypeId: z.string().nullable(),
  duplicateOfId: z.string().nullable(),
  confirmedAt: z.string().nullable(),
  sources: z
    .record(z.string(), z.string())
    .describe('Where each suggested value came from, by field name'),
  candidates: z.object({
    propertyIds: z.array(z.string()),
    typeIds: z.array(z.string()),
    dates: z.array(z.object({ date: z.string(), source: z.string() })),
  }),
});
