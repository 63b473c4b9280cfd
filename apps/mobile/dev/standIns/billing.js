export function createBillingStandIn() {
  return {};
}
