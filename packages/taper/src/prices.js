// A quarter can at a price with three decimals has five.
const MONEY_SCALE = 1e6;

/** Removes floating-point error from a sum of money, so that it compares equal to a typed amount. */
export function roundMoney(amount) {
  return Math.round(amount * MONEY_SCALE) / MONEY_SCALE;
}

/** Returns the price per can in force on `day`. */
export function getPriceOn(plan, day) {
  const datedPrice = plan.prices?.findLast(price => price.from <= day);
  return (datedPrice ?? plan).pricePerCan;
}

/** Returns the plan with `pricePerCan` in force from `today`. Earlier days keep their price. */
export function applyPrice(plan, pricePerCan, today) {
  if (today <= plan.startDate) return { ...plan, pricePerCan, prices: [] };

  const earlierPrices = (plan.prices ?? []).filter(price => price.from < today);
  const previousPrice = (earlierPrices.at(-1) ?? plan).pricePerCan;
  if (pricePerCan === previousPrice) return { ...plan, prices: earlierPrices };
  return { ...plan, prices: [...earlierPrices, { from: today, pricePerCan }] };
}
