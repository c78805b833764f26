export function createNotificationsStandIn() {
  return {};
}
