import { formatExpiry, formatRelativeDate, formatShortDate } from '@lindero/domain/date-formatting';
import { DEFAULT_DOCUMENT_TYPES, OTHER_TYPE_KEY } from '@lindero/domain/document-types';
import { formatDocumentTitle } from '@lindero/domain/documents';
import { formatMxn } from '@lindero/domain/money';
import { formatInteger } from '@lindero/domain/text';
import { DOCUMENT_NOUNS } from '../document-types/nouns.js';

const APPROVAL_HEADINGS = {
  pending: { title: 'Solicitud por aprobar', tone: 'info' },
  approved: { title: 'Aprobaron tu solicitud', tone: 'success' },
  rejected: { title: 'Rechazaron tu solicitud', tone: 'danger' },
};

/**
 * Returns `{ title, subtitle, tone, target }` for a row of `fetchGroupPage`, as of `today`.
 * `target` is `{ type, id }`: what a tap on the row or on its push opens.
 */
export function describeGroup(group, today) {
  if (group.kind === 'approval') return describeApproval(group);
  const tone = group.targetOn < today ? 'danger' : 'warning';
  if (group.kind === 'due') return { tone, ...describeProcedure(group, today) };
  if (group.alertCount === 1) return { tone, ...describeDocument(group, today) };
  return { tone, ...describeDocuments(group, today) };
}

function describeDocument(group, today) {
  const { typeKey, typeName, documentLabel, documentId, propertyName, targetOn } = group;
  const documentTitle = formatDocumentTitle({ key: typeKey, name: typeName }, documentLabel);
  return {
    title: `${documentTitle} ${formatExpiry(targetOn, today).toLowerCase()}`,
    subtitle: `${propertyName} · ${formatShortDate(targetOn, today)}`,
    target: { type: 'document', id: documentId },
  };
}

function describeDocuments(group, today) {
  const { alertCount, groupKey, propertyName, targetOn } = group;
  const verb = targetOn < today ? 'vencieron' : 'vencen';
  return {
    title: `${formatInteger(alertCount)} ${getPluralNoun(group)} ${verb} el ${formatShortDate(targetOn, today)}`,
    subtitle: `${propertyName} y ${formatInteger(alertCount - 1)} más · ${formatRelativeDate(targetOn, today)}`,
    target: { type: 'group', id: groupKey },
  };
}

function describeProcedure({ procedureId, procedureTitle, propertyName, targetOn }, today) {
  return {
    title:
      targetOn < today
        ? 'Trámite atrasado'
        : `Tu trámite vence ${formatRelativeDate(targetOn, today)}`,
    subtitle: `${procedureTitle} · ${formatShortDate(targetOn, today)} · ${propertyName}`,
    target: { type: 'procedure', id: procedureId },
  };
}

function describeApproval(group) {
  const { approvalState, approvalTitle, amountMxn, propertyName } = group;
  return {
    ...APPROVAL_HEADINGS[approvalState],
    subtitle: [approvalTitle, amountMxn && formatMxn(amountMxn), propertyName]
      .filter(Boolean)
      .join(' · '),
    target: getApprovalTarget(group),
  };
}

/** A decider opens the request; after the decision, the requester continues with its subject. */
function getApprovalTarget({ approvalState, approvalId, procedureId, documentId }) {
  if (approvalState === 'pending') return { type: 'approval', id: approvalId };
  return procedureId
    ? { type: 'procedure', id: procedureId }
    : { type: 'document', id: documentId };
}

function getPluralNoun({ typeKey, typeName }) {
  if (typeKey === OTHER_TYPE_KEY) return 'documentos';
  const hasDefaultName = DEFAULT_DOCUMENT_TYPES.some(
    ({ key, name }) => key === typeKey && name === typeName,
  );
  return hasDefaultName ? DOCUMENT_NOUNS[typeKey].plural : `documentos de ${typeName}`;
}
