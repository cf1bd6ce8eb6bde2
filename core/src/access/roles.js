/** From most to least trusted. Each role may do all that the ones after it may. */
export const ROLES = ['admin', 'manager', 'staff'];

export const ROLE_NAMES = { admin: 'Admin', manager: 'Manager', staff: 'Staff' };

export function hasRole(member, leastRole) {
  const rank = ROLES.indexOf(member.role);
  return rank >= 0 && rank <= ROLES.indexOf(leastRole);
}
