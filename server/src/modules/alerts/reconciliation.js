import { listAlertSubjects, planAlertChanges } from '@lindero/domain/alerts';
import { getToday } from '@lindero/domain/calendar-dates';
import { fetchUsers } from '../users/repository.js';
import { enqueuePushes } from './delivery-queue.js';
import {
  fetchAlertSources,
  fetchStoredAlerts,
  insertAlerts,
  updateAlerts,
} from './reconciliation-repository.js';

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
