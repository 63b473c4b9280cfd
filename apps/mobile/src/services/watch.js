export function createWatch() {
  return {};
}
