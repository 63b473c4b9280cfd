export function GoalCompleter() {
  return null;
}
