import { getLeadDays } from '@lindero/domain/document-types';
import { formatDocumentTitle, isSameSeries } from '@lindero/domain/documents';
import { getSlotStatus } from '@lindero/domain/slots';
import { formatCount, formatFileSize } from '@lindero/domain/text';
import { countDaysUntilPurge } from '@lindero/domain/trash';

/** Until a document has a version, its property and type are only suggestions. */
export function getDocumentHeading(document, { documentTypesById, propertiesById }) {
  const documentType = documentTypesById.get(document.typeId);
  const property = propertiesById.get(document.propertyId);
  if (document.version === null || !documentType || !property)
    return { title: document.fileName, subtitle: 'Sin expediente' };
  return { title: formatDocumentTitle(documentType, document.label), subtitle: property.name };
}

/** Returns the status that a slot has when `document` is its current version. */
export function getDocumentStatus(document, { documentTypesById, organization, today }) {
  const documentType = documentTypesById.get(document.typeId);
  const leadDays = getLeadDays(documentType, organization.defaultLeadDays);
  return getSlotStatus({ document, expires: documentType.expires, leadDays, today });
}

/** Returns the versions of the `series` `{ propertyId, typeId, label }` that are not deleted, highest first. */
export function listVersions(series, { documents }) {
  return documents
    .filter((other) => other.version !== null && !other.deletedAt && isSameSeries(other, series))
    .sort((first, second) => second.version - first.version);
}

export function isInArchivedProperty(document, { propertiesById }) {
  return document.version !== null && Boolean(propertiesById.get(document.propertyId)?.archived);
}

/** "Quedan 12 días", "Queda 1 día" or "Último día", for a deleted `document`. */
export function formatDaysUntilPurge(document, today) {
  const dayCount = countDaysUntilPurge(document, today);
  if (dayCount <= 0) return 'Último día';
  return `${dayCount === 1 ? 'Queda' : 'Quedan'} ${formatCount(dayCount, 'día', 'días')}`;
}

/** "6 documentos · 4.2 MB". `rows` are documents or their stored files. */
export function formatCountAndSize(rows) {
  const totalBytes = rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return `${formatCount(rows.length, 'documento', 'documentos')} · ${formatFileSize(totalBytes)}`;
}
