// The counterpart of targets/watch/Model/WatchRecords.swift. The same examples test both.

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

/** Returns the figures of `day` including queued cans, or null if the state does not cover `day`. */
export function projectDay({ state, queue }, day) {
  const { days } = state.plan;
  const todayIndex = days.findIndex(entry => entry.day >= day);
  if (todayIndex === -1) return null;

  const today = { ...days[todayIndex] };
  const queuedByWeek = {};
  days.slice(0, todayIndex + 1).forEach((entry, index) => {
    const queuedCount = queue.filter(
      ({ drink, moment }) => drink && moment.day === entry.day
    ).length;
    if (queuedCount === 0) return;
    queuedByWeek[entry.weekIndex] = (queuedByWeek[entry.weekIndex] ?? 0) + queuedCount;

    const finishedDaysSince = Math.max(0, todayIndex - index - 1);
    today.daysFree = Math.min(today.daysFree, finishedDaysSince);

    const isOverQuota = entry.used + queuedByWeek[entry.weekIndex] > entry.quota;
    if (isOverQuota || entry.usage + queuedCount > entry.share) {
      today.streak = Math.min(today.streak, finishedDaysSince);
    }
    if (isOverQuota && entry.weekIndex + 1 === today.weekIndex) today.quota = entry.quota;
  });
  return { ...today, used: today.used + (queuedByWeek[today.weekIndex] ?? 0) };
}
