import { addDays, deriveProgress } from '../../src/index.js';

/** Two cans a day, stopping at a steady pace, at 2.50 a can. */
export const PLAN = {
  baselinePerWeek: 14,
  goalType: 'stop',
  targetPerWeek: 0,
  paceFactor: 0.2,
  startDate: '2027-01-06',
  pricePerCan: 2.5,
};

let recordCount = 0;

export function getDay(dayIndex) {
  return addDays(PLAN.startDate, dayIndex);
}

/** Each record has a later `at` than the one created before it. */
export function createSkip(dayIndex) {
  recordCount++;
  const day = getDay(dayIndex);
  const at = new Date(Date.parse(`${day}T12:00:00Z`) + recordCount).toISOString();
  return { id: `record-${recordCount}`, day, at };
}

export function createLog(dayIndex, fields = {}) {
  const { portion = 1 } = fields;
  return { ...createSkip(dayIndex), portion, caffeineMg: 160 * portion, ...fields };
}

/** Creates whole-can logs on consecutive days; `canCounts` has one count for each day. */
export function createDailyLogs(firstDayIndex, canCounts, fields) {
  return canCounts.flatMap((canCount, offset) =>
    Array.from({ length: canCount }, () => createLog(firstDayIndex + offset, fields))
  );
}

export function createEstimate(firstDayIndex, lastDayIndex, cansPerDay) {
  return {
    from: getDay(firstDayIndex),
    to: getDay(lastDayIndex),
    cansPerDay,
    caffeineMgPerCan: 160,
  };
}

export function deriveOnDay(dayIndex, records = {}) {
  return deriveProgress({ plan: PLAN, drinkLogs: [], skips: [], ...records }, getDay(dayIndex));
}

export function listQuotas(weeks) {
  return weeks.map(week => week.quota);
}
