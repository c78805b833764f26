export async function createUploadQueue() {
  return null;
}
