export function useDrinkPicker() {
  return {};
}
