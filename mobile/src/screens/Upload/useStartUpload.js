export function useStartUpload() {
  return () => {};
}
