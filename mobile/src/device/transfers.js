import { File, UploadType } from 'expo-file-system';
import { resolveFile, writeAtomically } from './files.js';

/** Resolves to `{ status, body }` for any HTTP response. Progress is `{ transferredBytes, totalBytes }`. */
export function uploadFile({ url, filePath, mimeType, parameters, headers, onProgress, signal }) {
  return resolveFile(filePath).upload(url, {
    uploadType: UploadType.MULTIPART,
    // The documented default is "file", but the native code uses the file's name.
    fieldName: 'file',
    mimeType,
    parameters,
    headers,
    signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress({ transferredBytes: bytesSent, totalBytes }),
  });
}

/** Resolves to `{ status }` for any HTTP response. `totalBytes` is -1 when the size is unknown. */
export async function downloadFile({ url, filePath, headers, onProgress, signal }) {
  const options = {
    headers,
    signal,
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress({ transferredBytes: bytesWritten, totalBytes }),
  };
  try {
    await writeAtomically(filePath, (file) => File.downloadFileAsync(url, file, options));
    return { status: 200 };
  } catch (error) {
    // Both platforms report an HTTP status only in the message.
    const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
    if (!status) throw error;
    return { status: Number(status) };
  }
}
