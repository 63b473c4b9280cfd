import { applyAdjustment, applySetUp } from '@dwindle/taper';

import { setFavorite } from './drinks';

function createPlanChange(records, plan, usualDrink) {
  if (usualDrink.id === plan.usualDrinkId) return { set: { plan } };
  const { drinks } = setFavorite(records, { drink: usualDrink, favorite: true }).set;
  return { set: { plan: { ...plan, usualDrinkId: usualDrink.id }, drinks } };
}

/** Starts a new schedule this week. With a null `adjustment`, only the usual drink changes. */
export function adjustPlan(records, { adjustment, usualDrink, today }) {
  const plan = adjustment ? applyAdjustment(records.plan, adjustment, today) : records.plan;
  return createPlanChange(records, plan, usualDrink);
}

/** Replaces the set-up answers from the plan's first day. */
export function correctSetUp(records, { setUp, usualDrink }) {
  return createPlanChange(records, applySetUp(records.plan, setUp), usualDrink);
}

export function restorePlan(records, plan) {
  return { set: { plan } };
}
