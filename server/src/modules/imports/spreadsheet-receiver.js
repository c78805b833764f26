import { buffer } from 'node:stream/consumers';
import { formatFileSize } from '@lindero/domain/text';
import { RequestError } from '../../errors.js';
import { createMissingFileError, translateMultipartError } from '../../http/multipart-errors.js';
import { MAX_SPREADSHEET_BYTES } from './limits.js';

const OVERSIZE_MESSAGE = `El archivo pesa más de ${formatFileSize(MAX_SPREADSHEET_BYTES)}. Deja solo la tabla de inmuebles`;

/** Returns the bytes of the file in the multipart `request`. */
export async function receiveSpreadsheet(request) {
  try {
    const part = await request.file({ limits: { fileSize: MAX_SPREADSHEET_BYTES, files: 1 } });
    if (!part) throw createMissingFileError();
    const refuseFile = () =>
      part.file.destroy(new RequestError(413, 'file_too_large', OVERSIZE_MESSAGE));
    return await buffer(part.file.once('limit', refuseFile));
  } catch (error) {
    // Discards the rest of the body, because some clients read no response until they have sent it.
    request.raw.unpipe().resume();
    throw translateMultipartError(error);
  }
}
