// The messages exchanged with the watch. `targets/watch/Model/Messages.swift` is the other side.
import { getDrinkTitle } from '@dwindle/catalog';
import { validateWatchAction } from '@dwindle/schemas';
import { compareByInstant } from '@dwindle/taper';

import { describeWeek } from '../utils/describeWeek';
import { parseJsonOrNull } from '../utils/json';

export const PROTOCOL_VERSION = 1;

// Twice the watch's maximum batch size, so that a whole batch is always confirmed.
const MAX_CONFIRMED_IDS = 200;

/** Returns the valid actions in `json`. The others are not confirmed, so the watch keeps them. */
export function parseActionBatch(json) {
  const batch = parseJsonOrNull(json);
  if (batch?.version !== PROTOCOL_VERSION || !Array.isArray(batch.actions)) return [];
  return batch.actions.filter(action => validateWatchAction(action));
}

function listConfirmedIds(watchReceipts) {
  return [...watchReceipts]
    .sort((first, second) => compareByInstant(second, first))
    .slice(0, MAX_CONFIRMED_IDS)
    .map(receipt => receipt.id);
}

function pickColors({ backdrop, action, onAction, card, line, foreground, muted, link, green }) {
  return { backdrop, action, onAction, card, line, foreground, muted, link, green: green.fill };
}

function describeBudget({ quota, share }, formatters) {
  const week = { used: 0, quota };
  return {
    quota,
    share,
    singularCaption: describeWeek(week, 1, formatters).ringCaption,
    pluralCaption: describeWeek(week, 2, formatters).ringCaption,
  };
}

function describeDay({ day, week, usage, streak, daysFree, budgets }, formatters) {
  return {
    day,
    weekStartDay: week.startDate,
    used: week.used,
    usage,
    streak,
    daysFree,
    budgets: budgets.map(budget => describeBudget(budget, formatters)),
  };
}

/** `records` must be stored already: the watch forgets each action that the state confirms. */
export function serializeWatchState(snapshot, { plan, settings, watchReceipts }, formatters) {
  const { favorite } = snapshot;
  return JSON.stringify({
    version: PROTOCOL_VERSION,
    plan: plan && {
      id: plan.id,
      dayStartHour: snapshot.dayStartHour,
      haptics: settings.haptics,
      favorite: favorite && {
        id: favorite.id,
        title: getDrinkTitle(favorite),
        caffeineMg: favorite.caffeineMg,
      },
      colors: pickColors(snapshot.colors.dark),
      days: snapshot.days.map(entry => describeDay(entry, formatters)),
    },
    confirmedIds: listConfirmedIds(watchReceipts),
  });
}
