export function createBrowserPhotoPicker() {
  return {};
}
