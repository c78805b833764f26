import { sql } from 'kysely';
import { buildReadAt } from './read-repository.js';
import { selectExpiringDocuments } from './reconciliation-repository.js';

/** Returns the ids of the organizations that have not completed the run of `runOn`. */
export async function fetchPendingOrganizationIds(directory, runOn) {
  const organizations = await directory
    .selectFrom('organizations')
    .select('id')
    .where(isRunPending(runOn))
    .orderBy('createdAt')
    .execute();
  return organizations.map((organization) => organization.id);
}

/** Records the run of `runOn`. Returns false when another process has already recorded it. */
export async function recordRun(transaction, orgId, runOn) {
  const { numUpdatedRows } = await transaction
    .updateTable('organizations')
    .set({ lastAlertRunOn: runOn })
    .where('id', '=', orgId)
    .where(isRunPending(runOn))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/**
 * Assigns to the digest of `digestOn` the alerts that no digest has carried, and returns the ids of
 * their users. An approval alert has its own push, so it is included only while unread.
 */
export async function assignAlertsToDigest(transaction, orgId, digestOn) {
  const { rows } = await sql`
    with assigned_alerts as (
      update alerts set digest_on = ${digestOn}
      where org_id = ${orgId} and state = 'active' and digest_on is null
        and (kind <> 'approval' or ${buildReadAt({ orgId, userId: sql.ref('alerts.userId') })} is null)
      returning user_id)
    select distinct user_id from assigned_alerts`.execute(transaction);
  return rows.map((row) => row.userId);
}

export async function countExpiredDocuments(transaction, orgId, today) {
  const { documentCount } = await selectExpiringDocuments(transaction, orgId, today)
    .clearSelect()
    .select(sql`count(*)`.as('documentCount'))
    .where('expiresOn', '<', today)
    .executeTakeFirstOrThrow();
  return documentCount;
}

function isRunPending(runOn) {
  return sql`(last_alert_run_on is null or last_alert_run_on < ${runOn})`;
}
