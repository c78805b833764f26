import { SNAPSHOT_COLLECTIONS } from '@lindero/domain/snapshot';
import { z } from 'zod';
import { createValidationError } from '../../errors.js';

/**
 * `version` is the organization's change_version when the snapshot was last complete, or when its
 * first page was read. `positions` holds the last row sent of each collection while pages remain,
 * and is null once the snapshot is complete.
 */
const cursorSchema = z.object({
  orgId: z.guid(),
  version: z.int(),
  positions: z
    .record(z.enum(SNAPSHOT_COLLECTIONS), z.object({ changeVersion: z.int(), id: z.guid() }))
    .nullable(),
});

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text) {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    throw createValidationError('El cursor de sincronización no es válido');
  }
}
