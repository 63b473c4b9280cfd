export function CoachSection() {
  return null;
}
