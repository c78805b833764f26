export function useRenewal() {
  return { openProcedure: null, startRenewal: () => {} };
}
