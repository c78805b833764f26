/**
 * Deletes the files of `directory` that are not in `listedPaths`, which termination of the app
 * between a change to a list and the change to its file leaves behind. It runs at startup, so a
 * failed deletion waits for the next launch instead of rejecting.
 */
export async function deleteUnlistedFiles(files, directory, listedPaths) {
  const unlistedPaths = new Set(
    (await files.listDirectory(directory)).map((name) => `${directory}/${name}`),
  );
  for (const path of listedPaths) unlistedPaths.delete(path);
  await Promise.allSettled([...unlistedPaths].map((path) => files.deleteFile(path)));
}
