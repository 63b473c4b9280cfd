export function PlusSettings() {
  return null;
}
