/** Every export is available to the templates as a property of `it`. */
import { createRequire } from 'node:module';

export {
  formatDate,
  formatDateTime,
  formatLongDate,
  formatTime,
} from '@lindero/domain/date-formatting';
export { getDocumentTypeIcon } from '@lindero/domain/document-type-icons';
export { TRASH_RETENTION_DAYS } from '@lindero/domain/documents';
export { PROPERTY_TYPE_LABELS } from '@lindero/domain/properties';
export { ROLE_LABELS } from '@lindero/domain/roles';
export {
  formatCount,
  formatFileSize,
  formatInteger,
  formatList,
  getInitials,
} from '@lindero/domain/text';
export { formatLeadDays } from '@lindero/domain/alerts';

const { icons } = createRequire(import.meta.url)('@iconify-json/ion/icons.json');

/** Returns the markup of an Ionicon, the phone's icon set. */
export function renderIcon(name) {
  return `<svg class="icon" viewBox="0 0 512 512" aria-hidden="true">${icons[name].body}</svg>`;
}

export function formatPropertyLabel({ name, municipality }) {
  return `${name} · ${municipality}`;
}

/** Returns `{ tone, message }`. "No identificamos el inmueble" would contradict a path's hint. */
export function describeReviewReason({ reviewReason, path }, { isRecommended }) {
  if (isRecommended && path) {
    return { tone: 'accent', message: 'Identificado por su carpeta. Solo falta confirmarlo' };
  }
  return { tone: 'warning', message: reviewReason };
}

/** Appends the `parameters` that have a value to `path`, as its query. */
export function buildUrl(path, parameters) {
  const query = new URLSearchParams(Object.entries(parameters).filter(([, value]) => value));
  return query.size === 0 ? path : `${path}?${query}`;
}
