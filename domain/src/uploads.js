import { formatFileSize } from './text.js';

export const MAX_UPLOAD_BYTES = 25 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PIXELS = 2400;

export const FILE_EXTENSIONS_BY_MIME_TYPE = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

export const ACCEPTED_MIME_TYPES = Object.keys(FILE_EXTENSIONS_BY_MIME_TYPE);

export const EMPTY_FILE_MESSAGE = 'El archivo está vacío';
export const UNSUPPORTED_FILE_MESSAGE = 'El archivo no es un PDF ni una imagen JPEG, PNG o HEIC';

/** "Pesa 41 MB; el máximo es 25 MB" */
export function formatOversizeMessage(sizeBytes) {
  return `Pesa ${formatFileSize(sizeBytes)}; el máximo es ${formatFileSize(MAX_UPLOAD_BYTES)}`;
}
