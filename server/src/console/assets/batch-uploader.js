import { postFile, postJson } from './http.js';

const FILES_PER_REQUEST = 50;
const CONCURRENT_UPLOAD_COUNT = 3;
const RETRY_DELAYS_MS = [1000, 4000, 10_000];

/**
 * Offers the checksums of `files` to the server, and uploads only those that it asks for. Calls
 * `onFileSettled(state)` with `uploaded`, `skipped` or `rejected` for each file.
 */
export async function uploadBatch({ batchId, files, maxBytes, signal, onFileSettled }) {
  for (let index = 0; index < files.length; index += FILES_PER_REQUEST) {
    const chunk = files.slice(index, index + FILES_PER_REQUEST);
    const body = { files: await describeFiles(chunk, maxBytes) };
    const { entries } = await postJson(`/console/uploads/${batchId}/entries`, body, signal);

    // The workers share one iterator, so each entry goes to exactly one of them.
    const iterator = entries.entries();
    const runWorker = async () => {
      for (const [entryIndex, { id, state }] of iterator) {
        onFileSettled(
          state === 'pending' ? await uploadFile(id, chunk[entryIndex].file, signal) : state,
        );
      }
    };
    await Promise.all(Array.from({ length: CONCURRENT_UPLOAD_COUNT }, runWorker));
  }
}

/** Reads one file at a time, to bound memory. */
async function describeFiles(files, maxBytes) {
  const descriptions = [];
  for (const { file, path } of files) {
    const sha256 = file.size > maxBytes ? null : await computeChecksum(file);
    descriptions.push({ path, sizeBytes: file.size, sha256 });
  }
  return descriptions;
}

/** Resolves to null for a file that cannot be read, which the report then lists. */
async function computeChecksum(file) {
  const bytes = await file.arrayBuffer().catch(() => null);
  if (bytes === null) return null;
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function uploadFile(entryId, file, signal, retryCount = 0) {
  try {
    return JSON.parse(await postFile(`/console/uploads/entries/${entryId}/file`, file, signal))
      .state;
  } catch (error) {
    if (signal.aborted || !error.isTemporary || retryCount === RETRY_DELAYS_MS.length) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAYS_MS[retryCount]));
    return uploadFile(entryId, file, signal, retryCount + 1);
  }
}
