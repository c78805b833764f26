import { sql } from 'kysely';
import { z } from 'zod';
import { createValidationError } from './errors.js';

const INVALID_CURSOR_MESSAGE = 'La página solicitada no es válida';
// The SQLSTATE class of a value that does not fit its column's type.
const DATA_EXCEPTION_CLASS = '22';

const pageCursorSchema = z.object({ sortValue: z.union([z.string(), z.int()]), id: z.guid() });

export function encodeCursor(cursor) {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Throws 400 unless `text` is the encoding of a value that `schema` accepts. */
export function decodeCursor(text, schema) {
  try {
    return schema.parse(JSON.parse(Buffer.from(text, 'base64url')));
  } catch {
    throw createValidationError(INVALID_CURSOR_MESSAGE);
  }
}

/**
 * Returns one page of `query` as `{ items, nextCursor }`, ordered by `sortColumn` of `table` and
 * then by id. A cursor holds both values of a page's last row, so the next page is the same when
 * that row has since been edited or deleted.
 */
export async function fetchPage(query, { limit, ...position }) {
  const pageQuery = selectFromCursor(query, position)
    .select(`${position.table}.${position.sortColumn} as sortValue`)
    .limit(limit + 1);
  const rows = await pageQuery.execute().catch((error) => {
    // The cursor of another list can hold a `sortValue` of another type.
    const hasInvalidCursor = position.cursor && error.code?.startsWith(DATA_EXCEPTION_CLASS);
    throw hasInvalidCursor ? createValidationError(INVALID_CURSOR_MESSAGE) : error;
  });
  if (rows.length <= limit) return { items: rows, nextCursor: null };

  const { sortValue, id } = rows[limit - 1];
  return { items: rows.slice(0, limit), nextCursor: encodeCursor({ sortValue, id }) };
}

/** Sorts `query` as `fetchPage` does, and skips the rows up to the optional `cursor`. */
export function selectFromCursor(query, { table, sortColumn, direction = 'asc', cursor }) {
  const sortReference = sql.ref(`${table}.${sortColumn}`);
  const idReference = sql.ref(`${table}.id`);
  const sortedQuery = query.orderBy(sortReference, direction).orderBy(idReference, direction);
  if (!cursor) return sortedQuery;

  const { sortValue, id } = decodeCursor(cursor, pageCursorSchema);
  const operator = direction === 'asc' ? '>' : '<';
  return sortedQuery.where(
    sql`(${sortReference}, ${idReference})`,
    operator,
    sql`(${sortValue}, ${id})`,
  );
}
