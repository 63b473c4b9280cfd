export function createNotifierStandIn() {
  return {};
}
