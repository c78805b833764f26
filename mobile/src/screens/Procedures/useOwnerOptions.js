import { useCurrentUser, usePortfolio } from '../../api/portfolio.js';

/** Returns the signed-in user, and then by name the active users and the one with `selectedId`. */
export function useOwnerOptions(selectedId) {
  const currentUser = useCurrentUser();
  const colleagues = usePortfolio()
    .users.filter(({ id, active }) => id !== currentUser.id && (active || id === selectedId))
    .sort((first, second) => first.displayName.localeCompare(second.displayName, 'es'));
  return [currentUser, ...colleagues].map(({ id, displayName }) => ({
    value: id,
    label: displayName,
  }));
}
