export function createCoachStandIn() {
  return {};
}
