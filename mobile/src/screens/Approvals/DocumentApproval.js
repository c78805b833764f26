export function DocumentApproval() {
  return null;
}
