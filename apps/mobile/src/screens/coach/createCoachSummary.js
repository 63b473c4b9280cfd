import {
  countResistedCravings,
  getDaySummary,
  listTopTriggers,
  listTriggerEvents,
} from '@dwindle/taper';

/** Returns all that the Coach learns from the records. `SummaryCard` must show every field. */
export function createCoachSummary(records, progress) {
  const { schedule, currentWeek, nextWeek } = progress;
  return {
    plan: {
      goalType: schedule.goalType,
      baselinePerWeek: records.plan.baselinePerWeek,
      targetPerWeek: schedule.targetPerWeek,
      paceFactor: schedule.paceFactor,
      weekIndex: currentWeek.index,
      quota: currentWeek.quota,
      nextQuota: nextWeek.quota,
      dailyLimitMg: records.plan.dailyLimitMg,
    },
    stats: {
      usedThisWeek: currentWeek.used,
      dayOfWeek: progress.dayOfWeek,
      caffeineTodayMg: Math.round(getDaySummary(progress, progress.today).caffeineMg),
      currentStreak: progress.currentStreak,
      longestStreak: progress.longestStreak,
      cansAvoided: progress.cansAvoided,
      cravingsResisted: countResistedCravings(records.cravings),
    },
    topTriggers: listTopTriggers(listTriggerEvents(records)).map(({ trigger }) => trigger),
  };
}
