export function SnapshotPublisher() {
  return null;
}
