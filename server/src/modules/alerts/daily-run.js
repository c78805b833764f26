import { getLatestRunDate } from '@lindero/domain/alerts';
import { getToday } from '@lindero/domain/calendar-dates';
import {
  assignAlertsToDigest,
  fetchPendingOrganizationIds,
  recordRun,
} from './daily-run-repository.js';
import { enqueueEmail, enqueuePushes } from './delivery-queue.js';
import { reconcileInBatches } from './reconciliation.js';

/** Completes the latest daily run that is due, in every organization. Safe to repeat. */
export async function runDailyAlerts(context) {
  const runOn = getLatestRunDate(context.clock.now());
  const errors = [];
  for (const orgId of await fetchPendingOrganizationIds(context.database.directory, runOn)) {
    try {
      await reconcileInBatches(context, { orgId });
      await completeRun(context, orgId, runOn);
    } catch (error) {
      // One organization's failure must not delay the others.
      errors.push(new Error(`The run failed for orgId ${orgId}`, { cause: error }));
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `The alert run of ${runOn} is incomplete`);
}

function completeRun(context, orgId, runOn) {
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    const isFirstCompletion = await recordRun(transaction, orgId, runOn);
    // Yesterday's run, recovered before 08:00, leaves its messages to today's.
    if (!isFirstCompletion || runOn < getToday(context.clock.now())) return;
    for (const userId of await assignAlertsToDigest(transaction, orgId, runOn)) {
      const delivery = { orgId, userId, digestOn: runOn };
      await enqueueEmail(context, transaction, delivery);
      await enqueuePushes(context, transaction, delivery);
    }
  });
}
