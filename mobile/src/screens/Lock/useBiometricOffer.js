export function useBiometricOffer() {}
