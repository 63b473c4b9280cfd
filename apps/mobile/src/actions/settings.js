import { applyPrice, createMoment } from '@dwindle/taper';

export function updateSettings({ settings }, fields) {
  return { set: { settings: { ...settings, ...fields } } };
}

/**
 * On the plan's first day, `startDate` follows the day that the new hour gives the instant `at`.
 * Otherwise a plan made during a night shift would have eight shifts in week 0.
 */
export function setDayStartHour({ plan, settings }, { dayStartHour, at }) {
  const now = new Date(at);
  const isFirstDay = createMoment(now, settings.dayStartHour).day === plan.startDate;
  const startDate = isFirstDay ? createMoment(now, dayStartHour).day : plan.startDate;
  return { set: { plan: { ...plan, startDate }, settings: { ...settings, dayStartHour } } };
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
