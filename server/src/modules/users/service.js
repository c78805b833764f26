import { RequestError } from '../../errors.js';
import { reconcileUserAlerts } from '../alerts/reconciliation.js';
import { recordAuditEvent } from '../audit/service.js';
import { fetchOrganization } from '../organizations/repository.js';
import { fetchUsers, insertUser } from './repository.js';

export function listUsers({ database }, actor) {
  return database.withOrgReadTransaction(actor.orgId, (transaction) =>
    fetchUsers(transaction, actor.orgId),
  );
}

/** `fields` are `{ email, displayName, role, passwordHash }`. */
export function createUser(context, actor, fields) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    await fetchOrganization(transaction, actor.orgId);
    const user = await addUser(context, transaction, actor, fields);
    await reconcileUserAlerts(context, transaction, user);
    return user;
  });
}

export async function addUser(context, transaction, actor, fields) {
  const user = await insertUser(transaction, {
    ...fields,
    orgId: actor.orgId,
    createdAt: context.clock.now(),
  });
  if (!user) throw new RequestError(409, 'email_taken', 'Ya existe una cuenta con ese correo');
  await recordAuditEvent(context, transaction, actor, {
    action: 'user.created',
    subjectId: user.id,
    summary: `Dio de alta a ${user.displayName}`,
  });
  return user;
}
