import { getInitials } from '@lindero/domain/text';

export function getFirstName(displayName) {
  return splitName(displayName)[0];
}

/** "Diego S." for "Diego Salas". */
export function formatShortName(displayName) {
  const [firstName, nextName] = splitName(displayName);
  return nextName ? `${firstName} ${getInitials(nextName)}.` : firstName;
}

function splitName(displayName) {
  return displayName.trim().split(/\s+/);
}
