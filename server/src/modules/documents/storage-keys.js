export const RENDITIONS = ['thumbnail', 'preview'];

/** The id's first two characters spread an organization's files over 256 directories. */
export function buildStorageKey(orgId, documentId) {
  return `${orgId}/${documentId.slice(0, 2)}/${documentId}`;
}

export function getRenditionKey(storageKey, rendition) {
  return `${storageKey}.${rendition}.jpg`;
}

/** Returns the key of the original and of every rendition that it can have. */
export function listStorageKeys(storageKey) {
  return [storageKey, ...RENDITIONS.map((rendition) => getRenditionKey(storageKey, rendition))];
}
