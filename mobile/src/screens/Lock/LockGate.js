export function LockGate({ children }) {
  return children;
}
