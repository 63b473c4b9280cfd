export function NotifierSection() {
  return null;
}
