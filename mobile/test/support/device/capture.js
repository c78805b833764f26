export function createCaptureStandIn() {
  return {};
}
