import { DAYS_PER_WEEK } from './days.js';
import { compareByTime } from './moments.js';

function findSlipDays({ usage, quotas }) {
  const slipFlags = new Uint8Array(usage.length);
  const cansLeftAtDayStart = new Float64Array(usage.length);
  let weekTotal = 0;
  for (let dayIndex = 0; dayIndex < usage.length; dayIndex++) {
    if (dayIndex % DAYS_PER_WEEK === 0) weekTotal = 0;
    cansLeftAtDayStart[dayIndex] = quotas[dayIndex] - weekTotal;
    weekTotal += usage[dayIndex];
    if (usage[dayIndex] > 0 && weekTotal > quotas[dayIndex]) slipFlags[dayIndex] = 1;
  }
  return { slipFlags, cansLeftAtDayStart };
}

/**
 * Finds the logs that leave their week's running total over its quota. Returns their ids, and
 * `slipFlags`, which is 1 at the index of each slip day.
 */
export function findSlips({ drinkLogs, logDayIndexes, usage, quotas }) {
  const { slipFlags, cansLeftAtDayStart } = findSlipDays({ usage, quotas });
  const slipLogIds = new Set();

  // Order matters only on the day that a week crosses its quota, so only those logs are sorted.
  const logsByCrossingDay = new Map();
  for (let logIndex = 0; logIndex < drinkLogs.length; logIndex++) {
    const dayIndex = logDayIndexes[logIndex];
    if (slipFlags[dayIndex] !== 1) continue;
    const log = drinkLogs[logIndex];
    if (cansLeftAtDayStart[dayIndex] <= 0) slipLogIds.add(log.id);
    else if (logsByCrossingDay.has(dayIndex)) logsByCrossingDay.get(dayIndex).push(log);
    else logsByCrossingDay.set(dayIndex, [log]);
  }

  for (const [dayIndex, logs] of logsByCrossingDay) {
    let cansLeft = cansLeftAtDayStart[dayIndex];
    for (const log of logs.sort(compareByTime)) {
      cansLeft -= log.portion;
      if (cansLeft < 0) slipLogIds.add(log.id);
    }
  }

  return { slipFlags, slipLogIds };
}
