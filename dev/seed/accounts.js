import { createSystemActor } from '@lindero/server/modules/audit/service';
import { hashPassword } from '@lindero/server/modules/auth/secrets';
import { createOrganization } from '@lindero/server/modules/organizations/service';
import { createUser } from '@lindero/server/modules/users/service';

export const SEED_PASSWORD = 'lindero-demo';

export const SEED_USERS = {
  admin: { email: 'mariana@altamar.example', displayName: 'Mariana Ríos', role: 'admin' },
  approver: { email: 'rodrigo@altamar.example', displayName: 'Rodrigo Fuentes', role: 'approver' },
  member: { email: 'diego@altamar.example', displayName: 'Diego Salas', role: 'member' },
  otherMember: { email: 'lucia@altamar.example', displayName: 'Lucía Ortega', role: 'member' },
  emptyAdmin: { email: 'sofia@nueva.example', displayName: 'Sofía Lara', role: 'admin' },
};

/** Creates both organizations, and returns the users of the populated one by their keys above. */
export async function seedAccounts(context) {
  const passwordHash = await hashPassword(SEED_PASSWORD);
  const getFields = (key) => ({ ...SEED_USERS[key], passwordHash });
  await createOrganization(context, {
    name: 'Inmobiliaria Nueva',
    adminFields: getFields('emptyAdmin'),
  });
  const { admin } = await createOrganization(context, {
    name: 'Grupo Altamar',
    adminFields: getFields('admin'),
  });

  const users = { admin };
  for (const key of ['approver', 'member', 'otherMember']) {
    users[key] = await createUser(context, createSystemActor(admin.orgId), getFields(key));
  }
  return users;
}
