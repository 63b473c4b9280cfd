import { compareByTime, deriveProgress, getWeekOf, isOverQuota } from '@dwindle/taper';

import { createDrinkLog } from './logs';

/** Drops duplicates, actions with a receipt, and actions of a plan that no longer exists. */
function listNewActions({ plan, watchReceipts }, actions) {
  const actionsById = new Map(actions.map(action => [action.id, action]));
  watchReceipts.forEach(receipt => actionsById.delete(receipt.id));
  return [...actionsById.values()].filter(action => action.planId === plan?.id);
}

function createWatchLog({ plan, drinks }, { id, moment, drink }) {
  // A restore can remove the drink while the action is queued.
  const drinkId = drinks.some(stored => stored.id === drink.id) ? drink.id : plan.usualDrinkId;
  return createDrinkLog(plan, { id, moment, drink: { ...drink, id: drinkId }, origin: 'watch' });
}

function createWatchCraving({ id, moment, drink, craving }) {
  return {
    id: `${id}-craving`,
    at: moment.at,
    day: moment.day,
    time: moment.time,
    durationS: craving.durationS,
    outcome: craving.outcome ?? null,
    trigger: null,
    drinkLogId: drink ? id : null,
  };
}

/** Returns the ids of the `newLogs` that leave their week over quota when added in time order. */
function listOverQuotaIds(records, newLogs) {
  if (newLogs.length === 0) return [];

  const sortedLogs = [...newLogs].sort(compareByTime);
  const drinkLogs = [...records.drinkLogs, ...sortedLogs];
  const progress = deriveProgress({ ...records, drinkLogs }, sortedLogs.at(-1).day);
  const weeks = sortedLogs.map(log => getWeekOf(progress, log.day));
  return sortedLogs
    .filter((_, index) => {
      const week = weeks[index];
      const laterCanCount = weeks.slice(index + 1).filter(other => other === week).length;
      return isOverQuota({ ...week, used: week.used - laterCanCount });
    })
    .map(log => log.id);
}

/** Stores each watch action once. Its receipt has the id of its log, and outlives that log. */
export function receiveWatchActions(records, { actions, receivedAt }) {
  const newActions = listNewActions(records, actions);
  if (newActions.length === 0) return null;

  const drinkLogs = newActions
    .filter(action => action.drink)
    .map(action => createWatchLog(records, action));
  const cravings = newActions.filter(action => action.craving).map(createWatchCraving);
  const triggerLogIds = new Set([
    ...listOverQuotaIds(records, drinkLogs),
    ...cravings.map(craving => craving.drinkLogId),
  ]);
  const watchReceipts = newActions.map(({ id }) => ({
    id,
    at: receivedAt,
    needsTrigger: triggerLogIds.has(id),
  }));
  return { put: { drinkLogs, cravings, watchReceipts } };
}

export function clearTriggerRequest(records, receiptId) {
  const receipt = records.watchReceipts.find(({ id }) => id === receiptId);
  return receipt ? { put: { watchReceipts: [{ ...receipt, needsTrigger: false }] } } : null;
}
