import contentDisposition from 'content-disposition';

/** `body` is a Buffer or a stream. */
export function sendDownload(reply, { fileName, mimeType, body }) {
  return reply
    .type(mimeType)
    .header('content-disposition', contentDisposition(fileName))
    .send(body);
}
