import { listAlertSubjects, planAlertChanges } from '@lindero/domain/alerts';
import { getToday } from '@lindero/domain/calendar-dates';
import { fetchUsers } from '../users/repository.js';
import { enqueuePushes } from './delivery-queue.js';
import {
  countActiveProperties,
  fetchActivePropertyIds,
  fetchAlertSources,
  fetchStoredAlerts,
  fetchUserPropertyIds,
  insertAlerts,
  updateAlerts,
} from './reconciliation-repository.js';

export const RECONCILIATION_JOB_NAME = 'reconcile-alerts';

const MAX_INLINE_PROPERTY_COUNT = 1000;
// Each batch holds the organization's write lock, so users' writes wait for one batch at most.
const PROPERTY_BATCH_SIZE = 200;

/**
 * Makes the alerts of `propertyIds`, or of the whole organization without them, match today's
 * documents, procedures, requests and users. It is idempotent: call it after any change to those.
 */
export async function reconcileAlerts(context, transaction, orgId, { propertyIds } = {}) {
  const now = context.clock.now();
  const today = getToday(now);
  const sources = await fetchAlertSources(transaction, orgId, { propertyIds, today });
  const users = await fetchUsers(transaction, orgId);
  const { newAlerts, changedAlerts } = planAlertChanges({
    subjects: listAlertSubjects({ ...sources, users, today }),
    alerts: await fetchStoredAlerts(transaction, orgId, propertyIds),
    today,
  });
  if (changedAlerts.length > 0) await updateAlerts(transaction, orgId, changedAlerts);
  if (newAlerts.length > 0) await insertAlerts(transaction, orgId, newAlerts, now);

  // The other kinds wait for the daily run, so that a bulk import does not send a push per file.
  for (const { userId, groupKey } of newAlerts.filter(({ kind }) => kind === 'approval')) {
    await enqueuePushes(context, transaction, { orgId, userId, groupKey });
  }
}

export function reconcilePropertyAlerts(context, transaction, { orgId, propertyId }) {
  return reconcileAlerts(context, transaction, orgId, { propertyIds: [propertyId] });
}

/** Reconciles every property: in `transaction` or, if that would delay other writes, in a job. */
export async function reconcileOrganizationAlerts(context, transaction, orgId) {
  const propertyCount = await countActiveProperties(transaction, orgId);
  if (propertyCount <= MAX_INLINE_PROPERTY_COUNT)
    await reconcileAlerts(context, transaction, orgId);
  else await context.jobQueue.enqueueJob(transaction, RECONCILIATION_JOB_NAME, { orgId });
}

/** Call it after creating `user`, or after changing their role or their access. */
export async function reconcileUserAlerts(context, transaction, user, previousRole) {
  const { id, orgId, role } = user;
  if (role === 'admin' || previousRole === 'admin') {
    await reconcileOrganizationAlerts(context, transaction, orgId);
  } else {
    const propertyIds = await fetchUserPropertyIds(transaction, orgId, id);
    await reconcileAlerts(context, transaction, orgId, { propertyIds });
  }
}

export async function reconcileInBatches(context, { orgId }) {
  const allPropertyIds = await context.database.withOrgReadTransaction(orgId, (transaction) =>
    fetchActivePropertyIds(transaction, orgId),
  );
  for (let index = 0; index < allPropertyIds.length; index += PROPERTY_BATCH_SIZE) {
    const propertyIds = allPropertyIds.slice(index, index + PROPERTY_BATCH_SIZE);
    await context.database.withOrgTransaction(orgId, (transaction) =>
      reconcileAlerts(context, transaction, orgId, { propertyIds }),
    );
  }
}
