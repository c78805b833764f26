export function createBiometricsStandIn() {
  return {
    isAvailable: jest.fn(async () => false),
    authenticate: jest.fn(async () => true),
    setWindowSecure: jest.fn(),
  };
}
