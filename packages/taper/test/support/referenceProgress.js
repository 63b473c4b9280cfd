// A slow, literal implementation of docs/rules.md that shares no code with the package.

const MS_PER_DAY = 86_400_000;

function shiftDay(day, count) {
  return new Date(Date.parse(day) + count * MS_PER_DAY).toISOString().slice(0, 10);
}

function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Computes one step of a schedule with exact integer arithmetic. */
export function getExactQuota({ basePerWeek, goalType, targetPerWeek, paceFactor }, step) {
  function roundStep(exponent) {
    const numerator = BigInt(basePerWeek * 2) * BigInt(10 - paceFactor * 10) ** BigInt(exponent);
    const denominator = 10n ** BigInt(exponent);
    return Number((numerator * 2n + denominator) / (denominator * 2n)) / 2;
  }
  if (goalType === 'reduce') return Math.max(targetPerWeek, roundStep(step));
  return step > 0 && roundStep(step - 1) < 1 ? 0 : roundStep(step);
}

function listLogsOn({ drinkLogs }, day) {
  return drinkLogs
    .filter(log => log.day === day)
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at));
}

function getUsageOn(records, day) {
  const estimates = records.estimates.filter(({ from, to }) => from <= day && day <= to);
  const loggedCans = sumValues(listLogsOn(records, day).map(log => log.portion));
  return Math.max(loggedCans, ...estimates.map(estimate => estimate.cansPerDay));
}

/** A day's step is the number of weeks on budget since its schedule began. */
function getQuotaOn(plan, earlierWeeks, day) {
  const schedules = [
    { ...plan, from: plan.startDate, basePerWeek: plan.baselinePerWeek },
    ...plan.schedules,
  ];
  const schedule = schedules.findLast(({ from }) => from <= day);
  const weeksOnBudget = earlierWeeks.filter(
    week => shiftDay(week.startDate, 6) >= schedule.from && week.used <= week.quota
  );
  return getExactQuota(schedule, weeksOnBudget.length);
}

function evaluateDays(records, today) {
  const weeks = [];
  const days = [];
  const slipLogIds = new Set();
  while (weeks.length === 0 || weeks.at(-1).startDate <= today) {
    const startDate = shiftDay(records.plan.startDate, weeks.length * 7);
    let used = 0;
    let quota;
    for (let offset = 0; offset < 7; offset++) {
      const day = shiftDay(startDate, offset);
      quota = getQuotaOn(records.plan, weeks, day);
      let runningTotal = used;
      for (const log of listLogsOn(records, day)) {
        runningTotal += log.portion;
        if (runningTotal > quota) slipLogIds.add(log.id);
      }
      const usage = getUsageOn(records, day);
      used += usage;
      const isSlipDay = usage > 0 && used > quota;
      const isKept = !isSlipDay && usage <= Math.ceil(quota / 3.5) / 2;
      days.push({ day, usage, isSlipDay, isKept });
    }
    const followsOverWeek = weeks.length > 0 && weeks.at(-1).used > weeks.at(-1).quota;
    const startsSchedule = records.plan.schedules.some(
      ({ from }) => from >= startDate && from <= shiftDay(startDate, 6)
    );
    const adjusted = followsOverWeek && !startsSchedule;
    weeks.push({ index: weeks.length, startDate, quota, adjusted, used });
  }
  return { weeks, days, slipLogIds };
}

export function deriveReferenceProgress(records, today) {
  const { plan, skips } = records;
  const { weeks, days, slipLogIds } = evaluateDays(records, today);
  const finishedDays = days.filter(({ day }) => day < today);
  const currentDay = days.find(({ day }) => day === today);

  const keptFlags = finishedDays.map(({ isKept }) => (isKept ? 'k' : ' ')).join('');
  const runLengths = keptFlags.split(' ').map(run => run.length);

  const dailyBaseline = plan.baselinePerWeek / 7;
  const skipCount = skips.filter(({ day }) => day === today).length;
  const parts = [
    ...finishedDays.map(({ day, usage }) => ({ day, cans: dailyBaseline - usage })),
    { day: today, cans: Math.min(skipCount, dailyBaseline - currentDay.usage) },
  ];
  const amounts = parts.map(
    ({ day, cans }) => cans * (plan.prices.findLast(({ from }) => from <= day) ?? plan).pricePerCan
  );

  return {
    weeks,
    slipLogIds,
    currentStreak: currentDay.isKept ? runLengths.at(-1) : 0,
    longestStreak: Math.max(...runLengths),
    badgeDays: finishedDays.filter(({ isSlipDay }) => !isSlipDay).length,
    cansAvoided: Math.max(0, sumValues(parts.map(({ cans }) => cans))),
    saved: Math.max(0, sumValues(amounts)),
  };
}
