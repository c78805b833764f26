export const biometrics = {
  isAvailable: async () => true,
  authenticate: async () => window.confirm('Simular el desbloqueo con rostro o huella'),
  setWindowSecure: async () => {},
};
