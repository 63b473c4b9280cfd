export function createCatalogStandIn() {
  return {};
}
