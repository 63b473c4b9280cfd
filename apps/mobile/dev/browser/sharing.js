export function createBrowserSharing() {
  return {};
}
