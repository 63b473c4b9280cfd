import { applyPrice } from '@dwindle/taper';

export function updateSettings({ settings }, fields) {
  return { set: { settings: { ...settings, ...fields } } };
}

/** Changes the currency of the plan and of every goal. No amount is converted or rounded. */
export function relabelCurrency({ plan, goals }, currency) {
  return {
    set: { plan: { ...plan, currency }, goals: goals.map(goal => ({ ...goal, currency })) },
  };
}

/** Sets the price from `today` on. Earlier days keep theirs. */
export function setPrice({ plan }, { pricePerCan, today }) {
  return { set: { plan: applyPrice(plan, pricePerCan, today) } };
}

export function setDailyLimit({ plan }, limitMg) {
  return { set: { plan: { ...plan, dailyLimitMg: Math.round(limitMg) } } };
}
