export function DownloadIndicator() {
  return null;
}
