import {
  EMPTY_FILE_MESSAGE,
  formatOversizeMessage,
  MAX_UPLOAD_BYTES,
} from '@lindero/domain/uploads';
import { ApiError } from '../../api/errors.js';

/** Returns why the server would refuse a file of `sizeBytes`, or null. */
export function findSizeProblem(sizeBytes) {
  if (sizeBytes === 0) return EMPTY_FILE_MESSAGE;
  return sizeBytes > MAX_UPLOAD_BYTES ? formatOversizeMessage(sizeBytes) : null;
}

/** Moves a picker's result at `uri` to `path`: the system can purge the cache, and a sign-out does not. */
export async function moveFromCache({ files, capture }, uri, path) {
  try {
    await files.copyFrom(uri, path);
  } catch (cause) {
    const message = 'No pudimos guardar el archivo. Revisa que tu teléfono tenga espacio';
    throw Object.assign(new ApiError({ code: 'copy_failed', message }), { cause });
  }
  capture.deleteResult(uri);
}
