export function usePropertyReportActions() {
  return [];
}
