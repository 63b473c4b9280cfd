export function WidgetsSection() {
  return null;
}
