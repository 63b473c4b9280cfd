export function BadgeAwarder() {
  return null;
}
