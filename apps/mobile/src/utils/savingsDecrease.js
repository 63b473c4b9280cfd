import { findDecreaseCause } from '@dwindle/taper';

/**
 * Returns the value of `useSavingsDecrease` after the progress changes from `previous` to `current`,
 * either of which is null without a plan. Consecutive decreases with the same cause accumulate.
 */
export function getNextDecrease(decrease, previous, current) {
  if (!current) return null;
  const planId = current.plan.id;

  const cause = previous?.plan.id === planId ? findDecreaseCause(previous, current) : null;
  if (cause) {
    const isSameCause = decrease?.cause.kind === cause.kind && decrease.cause.day === cause.day;
    return isSameCause ? decrease : { planId, previousSaved: previous.saved, cause };
  }

  const isStillLower = decrease?.planId === planId && current.saved < decrease.previousSaved;
  return isStillLower ? decrease : null;
}
