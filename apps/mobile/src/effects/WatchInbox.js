export function WatchInbox() {
  return null;
}
