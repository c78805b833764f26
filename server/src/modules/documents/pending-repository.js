export async function insertPendingClassification(transaction, values) {
  await transaction.insertInto('pendingClassifications').values(values).execute();
}

/** Keeps the start of the first attempt, so that retries do not extend the timeout. */
export async function markClassificationStarted(directory, { orgId, documentId }, startedAt) {
  await directory
    .updateTable('pendingClassifications')
    .set({ startedAt })
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId)
    .where('startedAt', 'is', null)
    .execute();
}

export async function deletePendingClassification(transaction, { orgId, documentId }) {
  await transaction
    .deleteFrom('pendingClassifications')
    .where('orgId', '=', orgId)
    .where('documentId', '=', documentId)
    .execute();
}

/**
 * Returns the classifications that started before `cutoff` and, if no worker has been alive since
 * `cutoff`, the phone uploads that were queued before it.
 */
export function fetchStalledClassifications(directory, cutoff) {
  return directory
    .selectFrom(['pendingClassifications', 'workerHeartbeat'])
    .select(['orgId', 'documentId'])
    .where((builder) =>
      builder.or([
        builder('startedAt', '<', cutoff),
        builder.and([
          builder('lastSeenAt', '<', cutoff),
          builder('origin', '=', 'phone'),
          builder('queuedAt', '<', cutoff),
        ]),
      ]),
    )
    .execute();
}

export async function recordWorkerHeartbeat(directory, now) {
  await directory.updateTable('workerHeartbeat').set({ lastSeenAt: now }).execute();
}
