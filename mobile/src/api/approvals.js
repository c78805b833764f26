export function usePendingApprovalCount() {
  return 0;
}
