import { listAlertSubjects, planAlertChanges } from '@lindero/domain/alerts';
import { getToday } from '@lindero/domain/calendar-dates';
import { fetchUsers } from '../users/repository.js';
import { enqueuePushes } from './delivery-queue.js';
import {
  countActiveProperties,
  fetchActivePropertyIds,
  fetchAlertSources,
  fetchStoredAlerts,
  fetchMemberPropertyIds,
  insertAlerts,
  updateAlerts,
} from './reconciliation-repository.js';

export const RECONCILIATION_JOB_NAME = 'reconcile-alerts';

const MAX_INLINE_PROPERTY_COUNT = 500;
// Each batch holds the organization's write lock, so users' writes wait for one batch at most.
const PROPERTY_BATCH_SIZE = 200;

/**
 * Makes the alerts of `propertyIds`, or of the whole organization without them, match today's
 * documents, procedures, requests and users. It is idempotent: call it after any change to those.
 * Returns the new alerts.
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
  return newAlerts;
}

/**
 * Also pushes the property's new approval alerts. Every other alert waits for the daily run, so
 * that neither a bulk import nor a new approver causes hundreds of pushes.
 */
export async function reconcilePropertyAlerts(context, transaction, { orgId, propertyId }) {
  const newAlerts = await reconcileAlerts(context, transaction, orgId, {
    propertyIds: [propertyId],
  });
  for (const { userId, groupKey } of newAlerts.filter(({ kind }) => kind === 'approval')) {
    await enqueuePushes(context, transaction, { orgId, userId, groupKey });
  }
}

/** Reconciles every property: in `transaction` or, if that would delay other writes, in a job. */
export async function reconcileOrganizationAlerts(context, transaction, orgId) {
  const propertyCount = await countActiveProperties(transaction, orgId);
  if (propertyCount <= MAX_INLINE_PROPERTY_COUNT)
    await reconcileAlerts(context, transaction, orgId);
  else await context.jobQueue.enqueueJob(transaction, RECONCILIATION_JOB_NAME, { orgId });
}

/** Call it after creating `user`, or after changing their role or their access. */
export async function reconcileUserAlerts(context, transaction, user, previousRole = 'member') {
  const { id, orgId, role } = user;
  if (role !== 'member' || previousRole !== 'member') {
    await reconcileOrganizationAlerts(context, transaction, orgId);
  } else {
    const propertyIds = await fetchMemberPropertyIds(transaction, orgId, id);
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
