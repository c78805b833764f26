/** In ascending order: each role can do everything that the previous one can. */
export const ROLES = ['member', 'approver', 'admin'];

export const ROLE_LABELS = { member: 'Miembro', approver: 'Aprobador', admin: 'Administrador' };

export function hasRole(user, minimumRole) {
  return ROLES.indexOf(user.role) >= ROLES.indexOf(minimumRole);
}
