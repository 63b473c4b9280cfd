export function SubscriptionSync() {
  return null;
}
