export function SavingsScreen() {
  return null;
}
