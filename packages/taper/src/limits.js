/** The daily caffeine guidance for healthy adults, and a new plan's limit. */
export const ADULT_LIMIT_MG = 400;

const AMBER_FROM_PERCENT = 80;

/** Returns 'green' below 80% of `limitMg`, 'amber' from 80% to 100% inclusive, and 'red' above. */
export function getLimitLevel(caffeineMg, limitMg) {
  if (caffeineMg > limitMg) return 'red';
  return caffeineMg * 100 >= limitMg * AMBER_FROM_PERCENT ? 'amber' : 'green';
}
