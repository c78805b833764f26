import { sql } from 'kysely';

/**
 * Returns one page of `query` as `{ items, nextCursor }`, ordered by `sortColumn` of `table` and
 * then by id. `cursor` is the id of the previous page's last row.
 */
export async function fetchPage(query, { table, sortColumn, direction = 'asc', cursor, limit }) {
  const sortReference = sql.ref(`${table}.${sortColumn}`);
  const idReference = sql.ref(`${table}.id`);
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  const cursorValue = sql`(select ${sortReference} from ${sql.table(table)} where id = ${cursor})`;
  const rows = await query
    .$if(Boolean(cursor), (builder) =>
      builder.where(
        sql`(${sortReference}, ${idReference}) ${operator} (${cursorValue}, ${cursor})`,
      ),
    )
    .orderBy(sortReference, direction)
    .orderBy(idReference, direction)
    .limit(limit + 1)
    .execute();
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1).id : null };
}
