export async function createDownloadStore() {
  return null;
}
