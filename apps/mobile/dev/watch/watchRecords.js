// The counterpart of targets/watch/Model. The same examples test both.

export const MAX_BATCH_SIZE = 100;

export const EMPTY_WATCH_RECORDS = { state: null, queue: [] };

export function receiveState({ queue }, state) {
  return {
    state,
    queue: queue.filter(
      ({ id, planId }) => planId === state.plan?.id && !state.confirmedIds.includes(id)
    ),
  };
}

function countQueuedCans(queue, firstDay, lastDay) {
  return queue.filter(
    ({ drink, moment }) => drink && firstDay <= moment.day && moment.day <= lastDay
  ).length;
}

function createDayFigures({ budget, used, streak, daysFree }) {
  const ringValue = budget.quota > 0 ? used : daysFree;
  return {
    ringValue,
    ringFraction: used < budget.quota ? used / budget.quota : 1,
    ringCaption: ringValue === 1 ? budget.singularCaption : budget.pluralCaption,
    isCanFree: budget.quota === 0 && used === 0,
    streak,
    daysFree,
  };
}

/** Returns the figures of `day` including queued cans, or null if the state does not cover `day`. */
export function projectDay({ state, queue }, day) {
  const { days } = state.plan;
  const todayIndex = days.findIndex(entry => entry.day >= day);
  if (todayIndex === -1) return null;

  let figures;
  let { streak, daysFree } = days[todayIndex];
  const overQuotaWeeks = new Set();

  for (const [index, entry] of days.slice(0, todayIndex + 1).entries()) {
    const holdCount = [...overQuotaWeeks].filter(week => week !== entry.weekStartDay).length;
    const budget = entry.budgets[holdCount];
    const used = entry.used + countQueuedCans(queue, entry.weekStartDay, entry.day);
    const usage = entry.usage + countQueuedCans(queue, entry.day, entry.day);
    const isOverQuota = used > budget.quota;
    if (isOverQuota) overQuotaWeeks.add(entry.weekStartDay);

    if (used > entry.used && usage > 0) {
      const finishedDaysSince = Math.max(0, todayIndex - index - 1);
      daysFree = Math.min(daysFree, finishedDaysSince);
      if (isOverQuota || usage > budget.share) streak = Math.min(streak, finishedDaysSince);
    }
    figures = createDayFigures({ budget, used, streak, daysFree });
  }
  return figures;
}
