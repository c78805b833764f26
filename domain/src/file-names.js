import { formatDate } from './date-formatting.js';
import { formatDocumentTitle } from './documents.js';
import { FILE_EXTENSIONS_BY_MIME_TYPE } from './uploads.js';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const ZIP_MIME_TYPE = 'application/zip';

// Three parts and an extension fit in the 255 bytes that file systems allow for a name.
const MAX_PART_BYTES = 80;
const FALLBACK_NAME = 'Sin nombre';
const SEPARATOR_PATTERN = /[/\\|·]/g;
// Windows rejects the punctuation, and # and % break the file URIs of the phone.
const UNSAFE_CHARACTER_PATTERN = /[<>:"?*#%\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Returns `text` as one path segment that is valid on Windows, macOS, Linux, iOS and Android. */
export function sanitizeFileName(text) {
  const safeText = text
    .replace(SEPARATOR_PATTERN, '-')
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/\.{2,}/g, '.')
    .replace(/^[ .-]+/, '');
  const name = truncateToBytes(safeText, MAX_PART_BYTES).replace(/[ .]+$/, '');
  return name.replace(WINDOWS_DEVICE_PATTERN, '$1_') || FALLBACK_NAME;
}

/** "Expediente - Torre Niza.zip". `parts` are up to three arbitrary texts. */
export function buildFileName(parts, extension) {
  return `${parts.map(sanitizeFileName).join(' - ')}.${extension}`;
}

/**
 * "Predial - Torre Niza - v2.pdf". A document without a version keeps the name of its upload, and
 * needs neither `documentType` nor `property`.
 */
export function getDocumentFileName({ document, documentType, property }) {
  const extension = FILE_EXTENSIONS_BY_MIME_TYPE[document.mimeType];
  if (document.version === null) {
    return buildFileName([document.fileName.replace(/\.[a-z]{3,4}$/i, '')], extension);
  }
  const title = formatDocumentTitle(documentType, document.label);
  return buildFileName([title, property.name, `v${document.version}`], extension);
}

export function getReportFileName(today) {
  return buildFileName(['Reporte del portafolio', formatDate(today)], 'pdf');
}

export function getSlotWorkbookFileName(today) {
  return buildFileName(['Documentos del portafolio', formatDate(today)], 'xlsx');
}

export function getPropertyZipFileName(property) {
  return buildFileName(['Expediente', property.name], 'zip');
}

export function getReviewZipFileName(review) {
  return buildFileName(['Due diligence', review.name, review.propertyName], 'zip');
}

/** `maxBytes` counts UTF-8 bytes. The result ends on a whole code point. */
function truncateToBytes(text, maxBytes) {
  let result = '';
  let byteCount = 0;
  for (const character of text) {
    byteCount += encodeURIComponent(character).replace(/%../g, '_').length;
    if (byteCount > maxBytes) break;
    result += character;
  }
  return result;
}
