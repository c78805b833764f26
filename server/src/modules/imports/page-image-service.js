import { createNotFoundError } from '../../errors.js';
import { getDocument, openRendition } from '../documents/service.js';

/** Returns `{ mimeType, content }` of an image of one page that any browser can show. */
export async function getPageImage(context, actor, documentId, pageNumber) {
  const { storage, taskPool } = context;
  const document = await getDocument(context, actor, documentId);
  if (pageNumber > (document.pageCount ?? 1))
    throw createNotFoundError('El documento no tiene esa página');
  if (document.mimeType === 'application/pdf') {
    const filePath = storage.getPath(document.storageKey);
    const bytes = await taskPool.runTask('renderPdfPage', { filePath, pageNumber });
    if (!bytes) throw createNotFoundError('El documento no tiene vista previa');
    return { mimeType: 'image/jpeg', content: Buffer.from(bytes) };
  }
  if (document.hasPreview) {
    return {
      mimeType: 'image/jpeg',
      content: await openRendition(context, actor, documentId, 'preview'),
    };
  }
  return {
    mimeType: document.mimeType,
    content: await storage.openReadStream(document.storageKey),
  };
}
