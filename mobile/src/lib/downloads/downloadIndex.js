import { EMPTY_SELECTION } from './downloadRules.js';

/** Persists `{ selection, filesById }` beside the files that it describes. */
export function createDownloadIndex({ device: { files }, sessionDirectory, signal }) {
  const indexPath = `${sessionDirectory}/downloads.json`;
  const filesDirectory = `${sessionDirectory}/downloads`;
  let previousWrite = null;

  async function readStoredIndex() {
    try {
      return JSON.parse(await files.readText(indexPath));
    } catch {
      // A missing or unreadable index must not prevent the app from starting.
      return { selection: EMPTY_SELECTION, filesById: {} };
    }
  }

  return {
    filesDirectory,

    /** The app can be terminated between changing a file and the index, so both are reconciled. */
    async restoreIndex() {
      const { selection, filesById } = await readStoredIndex();
      const fileNames = await files.listDirectory(filesDirectory);
      const existingPaths = new Set(fileNames.map((name) => `${filesDirectory}/${name}`));
      const indexedPaths = new Set(Object.values(filesById).map(({ path }) => path));
      for (const path of existingPaths) {
        if (!indexedPaths.has(path)) await files.deleteFile(path);
      }
      const entries = Object.entries(filesById).filter(([, { path }]) => existingPaths.has(path));
      return { selection, filesById: Object.fromEntries(entries) };
    },

    /** Writes are sequential, and stop once a sign-out has erased the directory. */
    saveIndex({ selection, filesById }) {
      previousWrite = Promise.allSettled([previousWrite]).then(async () => {
        if (!signal.aborted)
          await files.writeText(indexPath, JSON.stringify({ selection, filesById }));
      });
      return previousWrite;
    },
  };
}
