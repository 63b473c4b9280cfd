export function MarketSheet() {
  return null;
}
