const BYTES_PER_KILOBYTE = 1024;
const BYTES_PER_MEGABYTE = 1024 ** 2;
const BYTES_PER_GIGABYTE = 1024 ** 3;

/** Returns `text` in lower case, without diacritics and with single spaces, for comparison. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Uso de suelo" becomes "uso de suelo". An initial acronym, as in "DRO anual", stays. */
export function uncapitalizeText(text) {
  return text.replace(/^\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase());
}

/** "12,345". `integer` is a number or a string of digits. */
export function formatInteger(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 inmueble", "1,200 inmuebles" */
export function formatCount(count, singular, plural) {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Ana, Luis e Inés". Hermes has no Intl.ListFormat. */
export function formatList(items) {
  if (items.length < 2) return items.join('');
  const lastItem = items.at(-1);
  const conjunction = /^h?i(?![aeou])/.test(normalizeText(lastItem)) ? 'e' : 'y';
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${lastItem}`;
}

/** "320 kB", "12.4 MB", "1.2 GB". Rounds up, so a size above a limit never prints as the limit. */
export function formatFileSize(sizeBytes) {
  const roundUpToTenth = (value) => Math.ceil(value * 10) / 10;
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} kB`;
  if (sizeBytes < BYTES_PER_GIGABYTE) return `${roundUpToTenth(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
  return `${roundUpToTenth(sizeBytes / BYTES_PER_GIGABYTE)} GB`;
}

/** "MR" for "Mariana Ríos Vega". */
export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
