import { getDocumentFileName } from '@lindero/domain/file-names';
import { useMutation } from '@tanstack/react-query';
import { throwStorageError } from '../../api/errors.js';
import { usePortfolio } from '../../api/portfolio.js';
import { useSession } from '../../lib/services.js';
import { useShareDownload } from '../../lib/useShareDownload.js';

/** Returns a mutation that shares the original or, when the server is unreachable, its stored JPEG. */
export function useShareDocument(document) {
  const { device, downloadStore, sessionDirectory, signal } = useSession();
  const { documentTypesById, propertiesById } = usePortfolio();
  const shareDownload = useShareDownload();

  const getFileName = (mimeType) =>
    getDocumentFileName({
      document: { ...document, mimeType },
      documentType: documentTypesById.get(document.typeId),
      property: propertiesById.get(document.propertyId),
    });

  async function shareStoredFile({ path, mimeType }) {
    // The receiving app reads the copy after the share sheet closes, so the next share deletes it.
    const shareDirectory = `${sessionDirectory}/share`;
    await device.files.deleteDirectory(shareDirectory);
    const filePath = `${shareDirectory}/${getFileName(mimeType)}`;
    await device.files.copyFrom(device.files.getUri(path), filePath).catch(throwStorageError);
    await device.shareFile({ filePath, mimeType });
  }

  function shareOriginal() {
    const { id, mimeType } = document;
    const path = `/documents/${id}/file`;
    return shareDownload({ path, fileName: getFileName(mimeType), mimeType, signal });
  }

  return useMutation({
    async mutationFn() {
      const file = await downloadStore.loadFile(document);
      if (file.isOriginal) return shareStoredFile(file);
      return shareOriginal().catch((error) => {
        if (error.status !== null) throw error;
        return shareStoredFile(file);
      });
    },
  });
}
