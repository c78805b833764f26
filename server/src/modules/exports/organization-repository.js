import { sql } from 'kysely';

const BATCH_ROW_COUNT = 1000;

/** Yields every row that the organization has in `table`, in non-empty batches. */
export async function* fetchRowBatches(transaction, orgId, table) {
  const query = transaction.selectFrom(table).selectAll().where('orgId', '=', orgId);
  await sql`declare exported_rows no scroll cursor for ${query}`.execute(transaction);
  const fetchStatement = sql`fetch ${sql.lit(BATCH_ROW_COUNT)} from exported_rows`;
  let rows;
  do {
    ({ rows } = await fetchStatement.execute(transaction));
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_ROW_COUNT);
  await sql`close exported_rows`.execute(transaction);
}
