export function TodayNotice() {
  return null;
}
