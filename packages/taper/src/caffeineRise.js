import { DAYS_PER_WEEK } from './days.js';
import { sumRange } from './usage.js';

function sumWeek(values, weekIndex) {
  return sumRange(values, weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK);
}

function getWeekIntake(daily, weekIndex) {
  return {
    cans: sumWeek(daily.usage, weekIndex),
    caffeineMg: sumWeek(daily.caffeineMg, weekIndex),
  };
}

/**
 * Compares the last two finished weeks, and returns both if the later had fewer cans but more
 * caffeine; otherwise null. Weeks with an estimate are not compared, since their caffeine is a guess.
 */
export function findCaffeineRise({ daily, currentWeek }) {
  const weekIndex = currentWeek.index - 1;
  if (weekIndex < 1) return null;
  if ([weekIndex - 1, weekIndex].some(index => sumWeek(daily.estimateFlags, index) > 0))
    return null;

  const previous = getWeekIntake(daily, weekIndex - 1);
  const latest = getWeekIntake(daily, weekIndex);
  const hasRisen = latest.cans < previous.cans && latest.caffeineMg > previous.caffeineMg;
  return hasRisen ? { weekIndex, previous, latest } : null;
}
