import { ADULT_LIMIT_MG, DAYS_PER_WEEK, getTargetQuota } from '@dwindle/taper';

import { createStoredDrink } from './storedDrink';

/** Returns the plan for the answers given in Onboarding. */
export function createPlan({ id, startDate, answers }) {
  const { cansPerDay, drink, pricePerCan, currency, goalType, paceFactor } = answers;
  return {
    id,
    baselinePerWeek: cansPerDay * DAYS_PER_WEEK,
    goalType,
    targetPerWeek: getTargetQuota(answers),
    paceFactor,
    startDate,
    currency,
    pricePerCan,
    dailyLimitMg: ADULT_LIMIT_MG,
    usualDrinkId: drink.id,
    prices: [],
    schedules: [],
  };
}

/** Returns `records` with the first plan, and its usual drink as a favourite. */
export function addFirstPlan(records, input) {
  const usualDrink = createStoredDrink({ ...input.answers.drink, favorite: true });
  const otherDrinks = records.drinks.filter(drink => drink.id !== usualDrink.id);
  // A recovered backup can have logs but no plan, and the new plan must cover their days.
  const [startDate] = [input.startDate, ...records.drinkLogs.map(log => log.day)].sort();
  return {
    ...records,
    plan: createPlan({ ...input, startDate }),
    drinks: [usualDrink, ...otherDrinks],
  };
}
