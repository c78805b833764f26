export function DownloadSettings() {
  return null;
}
