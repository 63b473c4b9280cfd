import { clampDayToPlan, getPriceOn, roundMoney } from '@dwindle/taper';

import { includeDrink } from './storedDrink';

/** Returns a drink log. Its caffeine and cost are snapshots, so later corrections leave it alone. */
export function createDrinkLog(plan, input) {
  const { id, drink, moment, portion = 1, trigger = null, note = null, origin = 'phone' } = input;
  const day = clampDayToPlan(plan, moment.day);
  return {
    id,
    drinkId: drink.id,
    at: moment.at,
    day,
    time: moment.time,
    portion,
    caffeineMg: drink.caffeineMg * portion,
    cost: roundMoney(getPriceOn(plan, day) * portion),
    trigger,
    note,
    origin,
  };
}

/** Returns `log` with any of `portion`, `moment`, `trigger` and `note` replaced. */
export function applyLogEdits(plan, log, edits) {
  const drinkAsLogged = { id: log.drinkId, caffeineMg: log.caffeineMg / log.portion };
  return createDrinkLog(plan, { ...log, drink: drinkAsLogged, moment: log, ...edits });
}

export function findLog(records, id) {
  // The log being shown or edited is nearly always one of the latest.
  return records.drinkLogs.findLast(log => log.id === id);
}

/** Adds a log, and copies its drink into the records if this is the drink's first use. */
export function logDrink(records, input) {
  const put = { drinkLogs: [createDrinkLog(records.plan, input)] };
  const drinks = includeDrink(records.drinks, input.drink);
  return drinks === records.drinks ? { put } : { put, set: { drinks } };
}

export function editLog(records, { id, ...edits }) {
  const log = findLog(records, id);
  return log ? { put: { drinkLogs: [applyLogEdits(records.plan, log, edits)] } } : null;
}

export function deleteLog(records, id) {
  return { remove: { drinkLogs: [id] } };
}

export function restoreLog(records, log) {
  return { put: { drinkLogs: [log] } };
}
