import path from 'node:path';
import { addAbortSignal } from 'node:stream';
import { finished } from 'node:stream/promises';
import yazl from 'yazl';

/**
 * Returns a readable stream of a ZIP file. It opens one stored file at a time, and destroying the
 * stream closes that file.
 *
 * `storedFiles` is an iterable of `{ storageKey, entryPath }`, where each segment of `entryPath`
 * comes from `@lindero/domain/file-names`. A repeated key is written once, a repeated path gets a
 * number, and a file that is missing from storage is logged and omitted.
 *
 * `createIndexFiles(entryPathsByStorageKey)` runs last, with a Map of the files that were written,
 * and resolves to more entries: `[{ entryPath, bytes }]`.
 */
export function createZipStream(context, { storedFiles, createIndexFiles }) {
  const zipFile = new yazl.ZipFile();
  const { outputStream } = zipFile;
  const abortController = new AbortController();
  // PDF, JPEG and XLSX files are already compressed.
  const entryOptions = { mtime: context.clock.now(), compress: false };
  // A failure aborts the download, so that a partial ZIP never looks complete.
  const failStream = (error) => outputStream.destroy(error);

  async function writeEntries() {
    const entryPathsByStorageKey = new Map();
    const allocatePath = createPathAllocator();
    for (const { storageKey, entryPath } of storedFiles) {
      if (entryPathsByStorageKey.has(storageKey)) continue;
      const fileStream = await openStoredFile(context, storageKey);
      if (fileStream === null) continue;
      const uniquePath = allocatePath(entryPath);
      addAbortSignal(abortController.signal, fileStream).on('error', failStream);
      zipFile.addReadStream(fileStream, uniquePath, entryOptions);
      await finished(fileStream);
      entryPathsByStorageKey.set(storageKey, uniquePath);
    }
    for (const { entryPath, bytes } of await createIndexFiles(entryPathsByStorageKey)) {
      zipFile.addBuffer(bytes, allocatePath(entryPath), entryOptions);
    }
    zipFile.end();
  }

  outputStream.on('close', () => abortController.abort());
  zipFile.on('error', failStream);
  writeEntries().catch(failStream);
  return outputStream;
}

/** Returns null when the file is missing. */
async function openStoredFile({ storage, logger }, storageKey) {
  try {
    return await storage.openReadStream(storageKey);
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    logger.error({ storageKey }, 'Stored file is missing; omitting it from the ZIP');
    return null;
  }
}

/** Paths are compared in lower case, as Windows and macOS do when they extract them. */
function createPathAllocator() {
  const usedPaths = new Set();
  return function allocatePath(entryPath) {
    const { dir, name, ext } = path.posix.parse(entryPath);
    let uniquePath = entryPath;
    for (let copyNumber = 2; usedPaths.has(uniquePath.toLowerCase()); copyNumber += 1) {
      uniquePath = path.posix.format({ dir, name: `${name} (${copyNumber})`, ext });
    }
    usedPaths.add(uniquePath.toLowerCase());
    return uniquePath;
  };
}
