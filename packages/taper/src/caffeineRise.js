import { sumWeek } from './usage.js';
import { hasEstimateInWeek } from './weeks.js';

function getWeekIntake(daily, weekIndex) {
  return {
    cans: sumWeek(daily.usage, weekIndex),
    caffeineMg: sumWeek(daily.caffeineMg, weekIndex),
  };
}

/**
 * Compares the last two finished weeks, and returns both if the later had fewer cans but more
 * caffeine; otherwise null. Weeks with an estimate are not compared, since their caffeine is estimated.
 */
export function findCaffeineRise(progress) {
  const { daily, currentWeek } = progress;
  const weekIndex = currentWeek.index - 1;
  if (weekIndex < 1) return null;
  if (hasEstimateInWeek(progress, weekIndex - 1) || hasEstimateInWeek(progress, weekIndex)) {
    return null;
  }

  const previous = getWeekIntake(daily, weekIndex - 1);
  const latest = getWeekIntake(daily, weekIndex);
  const hasRisen = latest.cans < previous.cans && latest.caffeineMg > previous.caffeineMg;
  return hasRisen ? { weekIndex, previous, latest } : null;
}
