export function CurrencySheet() {
  return null;
}
