import { createValidationError } from '../errors.js';

export function createMissingFileError() {
  return createValidationError('Adjunta un archivo');
}

/** Returns a RequestError when `error` comes from a malformed multipart body, and otherwise `error`. */
export function translateMultipartError(error) {
  if (error.code === 'FST_INVALID_MULTIPART_CONTENT_TYPE') return createMissingFileError();
  if (error.code === 'FST_FILES_LIMIT') return createValidationError('Adjunta un solo archivo');
  // The parser reports an interrupted or malformed body only in its message.
  if (/multipart|premature close|aborted/i.test(error.message)) {
    return createValidationError('El archivo llegó incompleto. Súbelo de nuevo');
  }
  return error;
}
