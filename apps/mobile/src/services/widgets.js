export function createWidgets() {
  return {};
}
