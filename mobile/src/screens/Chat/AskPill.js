export function AskPill() {
  return null;
}
