import {
  EMPTY_FILE_MESSAGE,
  formatOversizeMessage,
  MAX_UPLOAD_BYTES,
} from '@lindero/domain/uploads';

/** Returns why the server would refuse a file of `sizeBytes`, or null. */
export function findSizeProblem(sizeBytes) {
  if (sizeBytes === 0) return EMPTY_FILE_MESSAGE;
  return sizeBytes > MAX_UPLOAD_BYTES ? formatOversizeMessage(sizeBytes) : null;
}
