export function AbsenceTracker() {
  return null;
}
