import { randomUUID } from 'node:crypto';
import { DEFAULT_DOCUMENT_TYPES, DEFAULT_LEAD_DAYS } from '@lindero/domain/document-types';
import { reconcileOrganizationAlerts } from '../alerts/reconciliation.js';
import { createSystemActor, listFieldChanges, recordAuditEvent } from '../audit/service.js';
import { insertDocumentTypes } from '../document-types/repository.js';
import { addUser } from '../users/service.js';
import { fetchOrganization, insertOrganization, updateOrganization } from './repository.js';

/** Creates an organization with the default catalog and its first admin. */
export function createOrganization(context, { name, adminFields }) {
  const orgId = randomUUID();
  return context.database.withOrgTransaction(orgId, async (transaction) => {
    const organization = await insertOrganization(transaction, {
      id: orgId,
      name,
      defaultLeadDays: DEFAULT_LEAD_DAYS,
      createdAt: context.clock.now(),
    });
    await insertDocumentTypes(
      transaction,
      DEFAULT_DOCUMENT_TYPES.map((documentType, position) => ({
        ...documentType,
        orgId,
        position,
      })),
    );
    const admin = await addUser(context, transaction, createSystemActor(orgId), {
      ...adminFields,
      role: 'admin',
    });
    return { organization, admin };
  });
}

export function getOrganization({ database }, actor) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchOrganization(transaction, actor.orgId),
  );
}

export function setDefaultLeadDays(context, actor, defaultLeadDays) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const previousOrganization = await fetchOrganization(transaction, actor.orgId);
    const changes = listFieldChanges(previousOrganization, { defaultLeadDays });
    if (changes.length === 0) return previousOrganization;

    const organization = await updateOrganization(transaction, actor.orgId, { defaultLeadDays });
    await recordAuditEvent(context, transaction, actor, {
      action: 'organization.updated',
      subjectId: actor.orgId,
      summary: 'Cambió los días de aviso',
      changes,
    });
    await reconcileOrganizationAlerts(context, transaction, actor.orgId);
    return organization;
  });
}
