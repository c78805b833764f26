export function ReviewSheet() {
  return null;
}
