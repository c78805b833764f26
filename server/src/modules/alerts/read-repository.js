/** An alert is read if it has a `read_at`, or is not newer than its user's row in `alert_read_marks`. */
import { sql } from 'kysely';

/** Returns an expression for when a row of `alerts` was read, or null. `userId` can be a reference. */
export function buildReadAt({ orgId, userId }) {
  const selectMark = (column) =>
    sql`(select ${sql.ref(column)} from alert_read_marks where org_id = ${orgId} and user_id = ${userId})`;
  return sql`coalesce(
    alerts.read_at,
    case when alerts.sequence_number <= ${selectMark('sequenceNumber')} then ${selectMark('readAt')} end)`;
}

export async function markGroupRead(transaction, { groupKey, ...recipient }, readAt) {
  await transaction
    .updateTable('alerts')
    .set({ readAt })
    .where((builder) => builder.and({ ...recipient, groupKey }))
    .where('state', '<>', 'cancelled')
    .where(buildReadAt(recipient), 'is', null)
    .execute();
}

export async function markAllRead(transaction, { orgId, userId }, readAt) {
  await sql`
    insert into alert_read_marks (org_id, user_id, sequence_number, read_at)
    select org_id, user_id, sequence_number, ${readAt} from alerts
    where org_id = ${orgId} and user_id = ${userId} and state <> 'cancelled'
    order by sequence_number desc limit 1
    on conflict (org_id, user_id) do update
      set sequence_number = excluded.sequence_number, read_at = excluded.read_at
      where excluded.sequence_number > alert_read_marks.sequence_number`.execute(transaction);
}
