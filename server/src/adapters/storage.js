import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

/** Files on a volume that every API and worker process shares. A key is a relative path. */
export function createStorage(storageDirectory) {
  const getPath = (key) => path.resolve(storageDirectory, key);

  return {
    getPath,

    /**
     * Writes `chunks` (a stream or an array of buffers) atomically, and resolves to
     * `{ sizeBytes, sha256 }` once the file is on disk.
     */
    async writeFile(key, chunks) {
      const filePath = getPath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      const hash = createHash('sha256');
      let sizeBytes = 0;
      async function* measureChunks() {
        for await (const chunk of chunks) {
          hash.update(chunk);
          sizeBytes += chunk.length;
          yield chunk;
        }
      }

      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o750 });
      try {
        await pipeline(
          measureChunks,
          createWriteStream(temporaryPath, { flush: true, mode: 0o640 }),
        );
        await rename(temporaryPath, filePath);
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
      await flushDirectory(path.dirname(filePath));
      return { sizeBytes, sha256: hash.digest('hex') };
    },

    /** Rejects when the file is missing, before any byte is sent. */
    async openReadStream(key) {
      const fileHandle = await open(getPath(key));
      return fileHandle.createReadStream();
    },

    /** Yields `{ key, modifiedAt }` for every file. */
    async *listFiles() {
      await mkdir(storageDirectory, { recursive: true, mode: 0o750 });
      for (const key of await readdir(storageDirectory, { recursive: true })) {
        // A running server can rename or delete the file meanwhile.
        const stats = statSync(getPath(key), { throwIfNoEntry: false });
        if (stats?.isFile()) yield { key, modifiedAt: stats.mtime };
      }
    },

    deleteFile: (key) => rm(getPath(key), { force: true }),
  };
}

/** Without this, a power failure can undo a completed rename. */
async function flushDirectory(directory) {
  const directoryHandle = await open(directory);
  try {
    await directoryHandle.sync();
  } finally {
    await directoryHandle.close();
  }
}
