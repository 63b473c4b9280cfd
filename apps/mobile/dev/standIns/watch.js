export function createWatchStandIn() {
  return {};
}
