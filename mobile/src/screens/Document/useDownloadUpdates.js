export function useDownloadUpdates() {}
