/** From most to least trusted. Each role may do all that the ones after it may. */
export const ROLES = ['admin', 'manager', 'staff'];

export function hasRole(member, leastRole) {
  const rank = ROLES.indexOf(member.role);
  return rank >= 0 && rank <= ROLES.indexOf(leastRole);
}
