export function UploadsBanner() {
  return null;
}
