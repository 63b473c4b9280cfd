import { clampDayToPlan, countDaysBetween, DAYS_PER_WEEK } from './days.js';
import { roundMoney } from './prices.js';

/**
 * Sums the cans and money not spent up to and including today. `netCansAvoided` and `netSaved` are
 * the totals before the floor at 0.
 */
export function sumCansAvoided({ plan, usage, skips, today }) {
  const todayIndex = countDaysBetween(plan.startDate, today);
  const skipsToday = skips.filter(skip => clampDayToPlan(plan, skip.day) === today).length;
  const dailyBaseline = plan.baselinePerWeek / DAYS_PER_WEEK;
  const unusedCansToday = dailyBaseline - usage[todayIndex];
  // Skips count only while today is unfinished. A finished day uses its usage alone.
  const cansAvoidedToday = Math.min(skipsToday, unusedCansToday);

  const prices = [{ from: plan.startDate, pricePerCan: plan.pricePerCan }, ...(plan.prices ?? [])];
  const priceDayIndexes = prices.map(({ from }) =>
    Math.max(0, countDaysBetween(plan.startDate, from))
  );
  let netCansAvoided = 0;
  let netSaved = 0;
  prices.forEach(({ pricePerCan }, priceIndex) => {
    const endIndex = Math.min(priceDayIndexes[priceIndex + 1] ?? Infinity, todayIndex + 1);
    let cansAtPrice = 0;
    for (let dayIndex = priceDayIndexes[priceIndex]; dayIndex < endIndex; dayIndex++) {
      cansAtPrice += dayIndex === todayIndex ? cansAvoidedToday : dailyBaseline - usage[dayIndex];
    }
    netCansAvoided += cansAtPrice;
    netSaved += cansAtPrice * pricePerCan;
  });

  return {
    dailyBaseline,
    cansAvoided: Math.max(0, netCansAvoided),
    saved: Math.max(0, roundMoney(netSaved)),
    netCansAvoided,
    netSaved: roundMoney(netSaved),
    cansAvoidedToday,
    skipsToday,
    skippableCans: Math.min(1, unusedCansToday - cansAvoidedToday),
  };
}
