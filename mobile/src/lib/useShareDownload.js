import { useSession } from './services.js';

/** Returns a function that downloads the API's `path` as `fileName` and opens the share sheet. */
export function useShareDownload() {
  const { api, device, sessionDirectory } = useSession();
  return async function shareDownload({ path, fileName, mimeType, onProgress, signal }) {
    // The receiving app reads the file after the share sheet closes, so the next export deletes it.
    const exportDirectory = `${sessionDirectory}/export`;
    await device.files.deleteDirectory(exportDirectory);
    const filePath = `${exportDirectory}/${fileName}`;
    await api.downloadFile(path, { filePath, onProgress, signal });
    await device.shareFile({ filePath, mimeType });
  };
}
