export function createWidgetsStandIn() {
  return {};
}
