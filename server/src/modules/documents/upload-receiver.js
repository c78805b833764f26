import { randomUUID } from 'node:crypto';
import { formatFileSize } from '@lindero/domain/text';
import {
  ACCEPTED_MIME_TYPES,
  EMPTY_FILE_MESSAGE,
  formatOversizeMessage,
  MAX_UPLOAD_BYTES,
  UNSUPPORTED_FILE_MESSAGE,
} from '@lindero/domain/uploads';
import { fileTypeFromFile } from 'file-type';
import { RequestError } from '../../errors.js';
import { createMissingFileError, translateMultipartError } from '../../http/multipart-errors.js';
import { buildStorageKey } from './storage-keys.js';

const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;
const MULTIPART_LIMITS = { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 2048 };

/**
 * Streams the multipart `request` into storage and returns `{ file, fields }`. `file` is
 * `{ id, storageKey, fileName, mimeType, sizeBytes, sha256 }`, and `fields` are the other parts,
 * parsed by `fieldsSchema`. A refused upload leaves no file behind.
 */
export async function receiveUpload({ storage }, request, fieldsSchema) {
  const contentLength = Number(request.headers['content-length']);
  if (contentLength > MAX_UPLOAD_BYTES + MAX_FORM_OVERHEAD_BYTES) {
    throw new RequestError(
      413,
      'file_too_large',
      formatOversizeMessage(contentLength - MAX_FORM_OVERHEAD_BYTES),
    );
  }

  const id = randomUUID();
  const storageKey = buildStorageKey(request.actor.orgId, id);
  let file = null;
  try {
    const fields = {};
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'file') {
        part.file.once('limit', () => part.file.destroy(createTruncationError()));
        const storedFile = await storage.writeFile(storageKey, part.file);
        file = { ...storedFile, id, storageKey, fileName: part.filename };
      } else {
        fields[part.fieldname] = part.value;
      }
    }
    if (!file) throw createMissingFileError();
    return {
      file: { ...file, mimeType: await detectMimeType(storage, file) },
      fields: fieldsSchema.parse(fields),
    };
  } catch (error) {
    // Discards the rest of the body, because some clients read no response until they have sent it.
    request.raw.unpipe().resume();
    if (file) await storage.deleteFile(storageKey);
    throw translateUploadError(error);
  }
}

async function detectMimeType(storage, { storageKey, sizeBytes }) {
  if (sizeBytes === 0) throw new RequestError(415, 'empty_file', EMPTY_FILE_MESSAGE);
  const fileType = await fileTypeFromFile(storage.getPath(storageKey));
  // Some cameras write HEIC photos with the generic HEIF brand.
  const mimeType = fileType?.mime.replace('image/heif', 'image/heic');
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) {
    throw new RequestError(415, 'unsupported_file', UNSUPPORTED_FILE_MESSAGE);
  }
  return mimeType;
}

function translateUploadError(error) {
  if (error.syscall) {
    return new RequestError(
      503,
      'storage_unavailable',
      'No pudimos guardar el archivo. Inténtalo de nuevo',
      { cause: error },
    );
  }
  return translateMultipartError(error);
}

function createTruncationError() {
  return new RequestError(
    413,
    'file_too_large',
    `Pesa demasiado; el máximo es ${formatFileSize(MAX_UPLOAD_BYTES)}`,
  );
}
