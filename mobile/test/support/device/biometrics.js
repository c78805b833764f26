export function createBiometricsStandIn() {
  return {};
}
