import { sumCansAvoided } from './cansAvoided.js';
import { addDays, clampDayToPlan, countDaysBetween } from './days.js';
import { countDaysFree, getDaySummary } from './daySummary.js';
import { getLimitLevel } from './limits.js';
import { deriveProgress } from './progress.js';
import { getDailyShare } from './quotas.js';
import { deriveGoals } from './savings/goals.js';
import { countStreaks } from './streaks.js';
import { getWeekOf, isOverQuota } from './weeks.js';

const FUTURE_DAY_COUNT = 14;

/** Returns the starred drink with the most logs, or the usual drink when none is starred. */
function findTopFavorite({ plan, drinks, drinkLogs }) {
  const favorites = drinks.filter(drink => drink.favorite && !drink.removed);
  if (favorites.length === 0) return drinks.find(drink => drink.id === plan.usualDrinkId) ?? null;

  const logCounts = new Map(favorites.map(drink => [drink.id, 0]));
  for (const { drinkId } of drinkLogs) {
    if (logCounts.has(drinkId)) logCounts.set(drinkId, logCounts.get(drinkId) + 1);
  }
  return favorites.reduce((top, drink) =>
    logCounts.get(drink.id) > logCounts.get(top.id) ? drink : top
  );
}

function summarizeWeek(progress, day) {
  const { index, startDate, used, quota } = getWeekOf(progress, day);
  const finishedDays = Array.from({ length: countDaysBetween(startDate, day) }, (_, offset) => {
    const { usage, caffeineMg, isKept, isSlipDay } = getDaySummary(
      progress,
      addDays(startDate, offset)
    );
    return { usage, caffeineMg, isKept, isSlipDay };
  });
  return { index, startDate, used, quota, finishedDays };
}

/**
 * Lists the possible `{ quota, share }` of `day`, for a watch whose cans are not stored yet. The
 * index is the number of weeks over quota, from the week of `firstDay` to the one before `day`.
 */
function listBudgets(progress, firstDay, day) {
  const weeks = progress.weeks.slice(
    getWeekOf(progress, firstDay).index,
    getWeekOf(progress, day).index + 1
  );
  const appliedHoldCount = weeks.slice(0, -1).filter(isOverQuota).length;
  return weeks.map((_, holdCount) => {
    const { quota } = weeks.at(-1 - Math.max(0, holdCount - appliedHoldCount));
    return { quota, share: getDailyShare(quota) };
  });
}

function projectDay({ plan, skips, goals }, progress, day) {
  const { daily } = progress;
  const todayIndex = countDaysBetween(plan.startDate, day);
  const { saved } = sumCansAvoided({ plan, usage: daily.usage, skips, today: day });
  const { usage, caffeineMg } = getDaySummary(progress, day);
  return {
    day,
    week: summarizeWeek(progress, day),
    usage,
    streak: countStreaks(daily, todayIndex).currentStreak,
    daysFree: countDaysFree({ daily, dayIndex: todayIndex }),
    caffeineMg,
    dailyLimitMg: plan.dailyLimitMg,
    caffeineLevel: getLimitLevel(caffeineMg, plan.dailyLimitMg),
    saved,
    goal: deriveGoals(goals, saved).activeGoal,
  };
}

function projectDays(records, today) {
  const firstDay = clampDayToPlan(records.plan, today);
  // Quotas and slips never depend on later days, so the last day's progress serves every day.
  const progress = deriveProgress(records, addDays(firstDay, FUTURE_DAY_COUNT));
  return Array.from({ length: FUTURE_DAY_COUNT + 1 }, (_, offset) => {
    const day = addDays(firstDay, offset);
    return { ...projectDay(records, progress, day), budgets: listBudgets(progress, firstDay, day) };
  });
}

/**
 * Returns the data of the widgets and the watch. `days` holds the figures of `today` and of each of
 * the next 14 days if nothing more is recorded; it is empty when there is no plan.
 */
export function createSnapshot(records, today, colors) {
  const { plan, settings } = records;
  return {
    today,
    colors,
    dayStartHour: settings.dayStartHour,
    favorite: plan ? findTopFavorite(records) : null,
    days: plan ? projectDays(records, today) : [],
  };
}
