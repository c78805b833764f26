import {
  EMPTY_FILE_MESSAGE,
  formatOversizeMessage,
  MAX_UPLOAD_BYTES,
  UNSUPPORTED_FILE_MESSAGE,
} from '@lindero/domain/uploads';

// Any other name is uploaded, because the server identifies a file by its content.
const UNSUPPORTED_EXTENSION_PATTERN =
  /\.(docx?|xls[xm]?|pptx?|csv|txt|rtf|xml|html?|zip|rar|7z|dwg|dxf|km[lz]|msg|eml|tiff?|gif|bmp|webp|mp[34]|mov|lnk)$/i;

/**
 * Returns the `{ state, reason }` of a file that the browser offers to upload. `entry` is
 * `{ path, sizeBytes, sha256, propertyId }`, and `copies` are the documents and pending entries
 * with its checksum.
 */
export function decideEntryState(entry, copies) {
  const rejectionReason = findRejectionReason(entry);
  if (rejectionReason) return { state: 'rejected', reason: rejectionReason };
  if (copies.some(({ path }) => path === entry.path))
    return { state: 'skipped', reason: 'Ya se había subido' };

  // One policy can cover several properties, so a path that names another one is uploaded again.
  const copy = copies.find(
    ({ propertyId, requestedPropertyId }) =>
      entry.propertyId === null || [propertyId, requestedPropertyId].includes(entry.propertyId),
  );
  if (copy) return { state: 'skipped', reason: `Es idéntico a ${copy.path ?? copy.fileName}` };
  return { state: 'pending', reason: null };
}

function findRejectionReason({ path, sizeBytes, sha256 }) {
  if (UNSUPPORTED_EXTENSION_PATTERN.test(path)) return UNSUPPORTED_FILE_MESSAGE;
  if (sizeBytes > MAX_UPLOAD_BYTES) return formatOversizeMessage(sizeBytes);
  if (sha256 === null) return 'El navegador no pudo abrir el archivo';
  return sizeBytes === 0 ? EMPTY_FILE_MESSAGE : null;
}
