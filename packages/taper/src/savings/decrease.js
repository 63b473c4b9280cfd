import { addDays } from '../days.js';

function findUsageCause(previous, current) {
  const { daily, dailyBaseline, dayIndex: todayIndex, plan } = current;
  const dayIndex = daily.usage.findIndex((usage, index) => usage > previous.daily.usage[index]);
  if (dayIndex === -1) return null;

  const day = addDays(plan.startDate, dayIndex);
  if (daily.estimateFlags[dayIndex] === 1) return { kind: 'estimate', day };
  if (dayIndex < todayIndex) return { kind: 'earlierLog', day };
  if (daily.usage[dayIndex] > dailyBaseline) return { kind: 'overBaseline', day };
  return { kind: 'cancelledSkip', day };
}

/**
 * Explains why `saved` is lower in `current` than in `previous`, two results of `deriveProgress`.
 * Returns `{ kind, day }`, or null if it is not lower or if only a skip was undone.
 */
export function findDecreaseCause(previous, current) {
  if (current.saved >= previous.saved) return null;

  const day = current.today;
  if (current.dailyBaseline !== previous.dailyBaseline) return { kind: 'baseline', day };
  const hasPriceChanged =
    current.pricePerCan !== previous.pricePerCan ||
    current.plan.pricePerCan !== previous.plan.pricePerCan;
  return hasPriceChanged ? { kind: 'price', day } : findUsageCause(previous, current);
}
