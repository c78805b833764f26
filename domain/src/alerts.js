import { z } from 'zod';
import { listDeciders } from './approvals.js';
import { addDays, countDaysBetween, getLocalTime } from './calendar-dates.js';
import { groupRows } from './collections.js';
import { formatList } from './text.js';

export const ALERT_KIND_LABELS = {
  expiry: 'Vencimientos',
  due: 'Trámites',
  approval: 'Aprobaciones',
};
export const ALERT_KINDS = Object.keys(ALERT_KIND_LABELS);

export const DAILY_RUN_HOUR = 8;

/** The Android notification channel that the app creates and every push names. */
export const PUSH_CHANNEL_ID = 'alerts';

const DUE_LEAD_DAYS = [7, 1, 0];
const INVALID_PUSH_TOKEN_MESSAGE = 'El identificador del teléfono no es válido';

export const pushTokenSchema = z.object({
  platform: z.enum(['ios', 'android'], 'El sistema del teléfono no es compatible'),
  token: z.string(INVALID_PUSH_TOKEN_MESSAGE).regex(/^[\w:-]{1,1024}$/, INVALID_PUSH_TOKEN_MESSAGE),
});

/** "60, 30 y 7 días antes" */
export function formatLeadDays(leadDays) {
  const unit = Math.max(...leadDays) === 1 ? 'día' : 'días';
  return `${formatList(leadDays.map(String))} ${unit} antes`;
}

/** Returns the date of the latest daily run that is due at the instant `now`. */
export function getLatestRunDate(now) {
  const { date, hour } = getLocalTime(now);
  return hour >= DAILY_RUN_HOUR ? date : addDays(date, -1);
}

/** Returns the smallest of `leadDays` whose date is not after `today`, or null. */
export function findLatestLeadDay({ targetOn, leadDays, today }) {
  const remainingDays = countDaysBetween(today, targetOn);
  const reachedLeadDays = leadDays.filter((leadDayCount) => leadDayCount >= remainingDays);
  return reachedLeadDays.length > 0 ? Math.min(...reachedLeadDays) : null;
}

/**
 * Returns what deserves an alert on `today`, as `{ kind, subjectId, documentId?, procedureId?,
 * approvalId?, targetOn, leadDayCount, groupKey, recipientIds }`.
 *
 * `documents` are filed, have an expiry and carry their `leadDays`; `procedures` are open. No row
 * belongs to an archived property.
 */
export function listAlertSubjects({ documents, procedures, approvals, users, today }) {
  const activeUsers = users.filter((user) => user.active);
  const activeUserIds = new Set(activeUsers.map((user) => user.id));
  const ownedProcedures = procedures.filter((procedure) => activeUserIds.has(procedure.ownerId));
  const datedSubjects = [
    ...buildExpirySubjects({ documents, ownedProcedures, activeUsers, today }),
    ...ownedProcedures.map((procedure) => buildDueSubject(procedure, today)),
  ];
  return [
    ...datedSubjects.filter((subject) => subject.leadDayCount !== null),
    ...approvals.map((approval) => buildApprovalSubject(approval, activeUsers)),
  ];
}

/**
 * Compares the stored `alerts` with `subjects`. Returns the `newAlerts` to insert, and the
 * `changedAlerts` as `{ id, state, groupKey }`. Once those are saved, both lists are empty.
 *
 * A user's latest alert about a subject is `active` and the earlier ones are `superseded`. An alert
 * that no longer holds is `cancelled`.
 */
export function planAlertChanges({ subjects, alerts, today }) {
  const subjectsById = new Map(subjects.map((subject) => [subject.subjectId, subject]));
  const storedAlertsBySubjectId = groupRows(alerts, (alert) => alert.subjectId);
  const newAlerts = subjects
    .filter(({ targetOn }) => targetOn === null || targetOn >= today)
    .flatMap((subject) => {
      const storedAlerts = storedAlertsBySubjectId.get(subject.subjectId) ?? [];
      return subject.recipientIds
        .filter((userId) => !isAnnounced(subject, userId, storedAlerts))
        .map((userId) => buildAlert(subject, userId, today));
    });

  const alertsBySubjectId = groupRows([...alerts, ...newAlerts], (alert) => alert.subjectId);
  const changedAlerts = alerts.flatMap((alert) => {
    const subject = subjectsById.get(alert.subjectId);
    const state = getAlertState(alert, subject, alertsBySubjectId.get(alert.subjectId));
    const { groupKey } = state === 'cancelled' ? alert : subject;
    const isUnchanged = state === alert.state && groupKey === alert.groupKey;
    return isUnchanged ? [] : [{ id: alert.id, state, groupKey }];
  });
  return { newAlerts, changedAlerts };
}

function buildExpirySubjects({ documents, ownedProcedures, activeUsers, today }) {
  const adminIds = activeUsers.filter((user) => user.role === 'admin').map((user) => user.id);
  const links = ownedProcedures.flatMap(({ documentIds, ownerId }) =>
    documentIds.map((documentId) => ({ documentId, ownerId })),
  );
  const linksByDocumentId = groupRows(links, (link) => link.documentId);
  return documents.map(({ id, typeId, expiresOn, leadDays }) => {
    const ownerIds = linksByDocumentId.get(id)?.map((link) => link.ownerId);
    return {
      kind: 'expiry',
      subjectId: id,
      documentId: id,
      targetOn: expiresOn,
      leadDayCount: findLatestLeadDay({ targetOn: expiresOn, leadDays, today }),
      groupKey: `${typeId}_${expiresOn}`,
      recipientIds: ownerIds ? [...new Set(ownerIds)] : adminIds,
    };
  });
}

function buildDueSubject({ id, dueOn, ownerId }, today) {
  return {
    kind: 'due',
    subjectId: id,
    procedureId: id,
    targetOn: dueOn,
    leadDayCount: findLatestLeadDay({ targetOn: dueOn, leadDays: DUE_LEAD_DAYS, today }),
    groupKey: id,
    recipientIds: [ownerId],
  };
}

function buildApprovalSubject(approval, activeUsers) {
  const isDecided = approval.state === 'approved' || approval.state === 'rejected';
  const recipients = isDecided
    ? activeUsers.filter((user) => user.id === approval.requestedBy)
    : listDeciders(activeUsers, approval);
  return {
    kind: 'approval',
    subjectId: approval.id,
    approvalId: approval.id,
    documentId: approval.documentId,
    procedureId: approval.procedureId,
    targetOn: null,
    leadDayCount: null,
    groupKey: approval.id,
    recipientIds: recipients.map((user) => user.id),
  };
}

function buildAlert({ recipientIds, ...fields }, userId, today) {
  const fireOn = fields.targetOn === null ? today : addDays(fields.targetOn, -fields.leadDayCount);
  return { ...fields, userId, fireOn };
}

/** Whether `userId` has an alert about the date of `subject`, for its lead day or a later one. */
function isAnnounced(subject, userId, subjectAlerts) {
  const series = listSeries(subjectAlerts, userId, subject.targetOn);
  return series.some((alert) => !isLaterAlert(subject, alert));
}

/** The alerts of one series differ only in their lead day. */
function listSeries(subjectAlerts, userId, targetOn) {
  return subjectAlerts.filter((alert) => alert.userId === userId && alert.targetOn === targetOn);
}

function isLaterAlert(alert, otherAlert) {
  return alert.leadDayCount !== null && alert.leadDayCount < otherAlert.leadDayCount;
}

function getAlertState(alert, subject, subjectAlerts) {
  if (!subject || subject.targetOn !== alert.targetOn) return 'cancelled';
  // A document still expires after someone takes on its renewal, so earlier recipients keep theirs.
  if (subject.kind !== 'expiry' && !subject.recipientIds.includes(alert.userId)) return 'cancelled';
  const series = listSeries(subjectAlerts, alert.userId, alert.targetOn);
  return series.some((other) => isLaterAlert(other, alert)) ? 'superseded' : 'active';
}
