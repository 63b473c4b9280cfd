export function TipCard() {
  return null;
}
