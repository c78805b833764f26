/** What an admin does to accounts. Only the web console calls these functions. */
import { createValidationError, RequestError } from '../../errors.js';
import { reconcileUserAlerts } from '../alerts/reconciliation.js';
import { listFieldChanges, recordAuditEvent } from '../audit/service.js';
import { sendInvitation } from '../auth/password-service.js';
import { deleteUserCredentials } from '../auth/repository.js';
import { fetchOrganization } from '../organizations/repository.js';
import { reassignOpenProcedures } from '../procedures/reassignment.js';
import { countOpenProcedures } from '../procedures/repository.js';
import { fetchAccounts, fetchUser, updateUser } from './repository.js';

export function listAccounts({ database }, { orgId }) {
  return database.withOrgReadTransaction(orgId, (transaction) => fetchAccounts(transaction, orgId));
}

/** Returns `{ account, openProcedureCount, otherActiveUsers }`. */
export function getAccountDetail({ database }, { orgId }, userId) {
  return database.withOrgReadTransaction(orgId, async (transaction) => {
    await fetchUser(transaction, orgId, userId);
    const accounts = await fetchAccounts(transaction, orgId);
    return {
      account: accounts.find(({ id }) => id === userId),
      openProcedureCount: await countOpenProcedures(transaction, orgId, userId),
      otherActiveUsers: accounts.filter(({ id, active }) => active && id !== userId),
    };
  });
}

/** Emails a new set-password link, which replaces the user's previous one. */
export async function inviteUser(context, actor, userId) {
  const { orgId } = actor;
  const { user, organization } = await context.database.withOrgReadTransaction(
    orgId,
    async (transaction) => ({
      user: await fetchUser(transaction, orgId, userId),
      organization: await fetchOrganization(transaction, orgId),
    }),
  );
  if (!user.active) throw createValidationError('Reactiva la cuenta antes de enviar la invitación');
  await sendInvitation(context, user, {
    inviterName: actor.displayName,
    organizationName: organization.name,
  });
  await context.database.withOrgTransaction(orgId, (transaction) =>
    recordAuditEvent(context, transaction, actor, {
      action: 'user.invited',
      subjectId: userId,
      summary: `Envió una invitación a ${user.email}`,
    }),
  );
}

/** `values` are `{ displayName, role }`. */
export function editUser(context, actor, userId, values) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const user = await fetchUser(transaction, actor.orgId, userId);
    if (values.role !== 'admin') await assertAnotherAdminRemains(transaction, user);
    return saveUser(context, transaction, actor, {
      user,
      values,
      action: 'user.updated',
      summary: `Editó la cuenta de ${values.displayName}`,
    });
  });
}

/** `successorId` receives the user's open procedures, and is required only when there are any. */
export function deactivateUser(context, actor, userId, { successorId }) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const user = await fetchUser(transaction, actor.orgId, userId);
    await assertAnotherAdminRemains(transaction, user);
    if ((await countOpenProcedures(transaction, actor.orgId, userId)) > 0) {
      if (!successorId || successorId === userId)
        throw createValidationError('Elige quién recibe sus trámites abiertos');
      await reassignOpenProcedures(context, transaction, actor, {
        fromUserId: userId,
        toUserId: successorId,
      });
    }
    await deleteUserCredentials(transaction, userId);
    return saveUser(context, transaction, actor, {
      user,
      values: { active: false },
      action: 'user.deactivated',
      summary: `Desactivó la cuenta de ${user.displayName}`,
    });
  });
}

export function reactivateUser(context, actor, userId) {
  return context.database.withOrgTransaction(actor.orgId, async (transaction) => {
    const user = await fetchUser(transaction, actor.orgId, userId);
    return saveUser(context, transaction, actor, {
      user,
      values: { active: true },
      action: 'user.reactivated',
      summary: `Reactivó la cuenta de ${user.displayName}`,
    });
  });
}

async function saveUser(context, transaction, actor, { user, values, ...event }) {
  const changes = listFieldChanges(user, values);
  if (changes.length === 0) return user;
  const savedUser = await updateUser(transaction, actor.orgId, user.id, values);
  await recordAuditEvent(context, transaction, actor, { ...event, subjectId: user.id, changes });
  if (changes.some(({ field }) => field === 'role' || field === 'active'))
    await reconcileUserAlerts(context, transaction, savedUser, user.role);
  return savedUser;
}

/** An unanswered invitation does not count: its address could be mistyped. */
async function assertAnotherAdminRemains(transaction, user) {
  const accounts = await fetchAccounts(transaction, user.orgId);
  const admins = accounts.filter(
    ({ role, active, hasSignedIn }) => role === 'admin' && active && hasSignedIn,
  );
  if (admins.every(({ id }) => id === user.id)) {
    throw new RequestError(
      409,
      'last_admin',
      'Es la única cuenta de administrador en uso. Nombra antes a otro administrador',
    );
  }
}
