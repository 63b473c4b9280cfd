export function BillingSection() {
  return null;
}
