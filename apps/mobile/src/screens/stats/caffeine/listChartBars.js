import { DAYS_PER_WEEK, sumCaffeineByDayPart } from '@dwindle/taper';

const DAY_PART_LABELS = {
  morning: 'Morning',
  afternoon: 'Afternoon',
  evening: 'Evening',
  night: 'Night',
};

function createDayBar({ day, caffeineMg, level, isEstimate }, label) {
  return { key: day, label, caffeineMg, level, isEstimate };
}

function listDayPartBars(day, drinkLogs) {
  return sumCaffeineByDayPart(drinkLogs, day).map(({ dayPart, caffeineMg }) => ({
    key: dayPart,
    label: DAY_PART_LABELS[dayPart],
    caffeineMg,
    level: null,
    isEstimate: false,
  }));
}

/**
 * Returns `[{ key, label, caffeineMg, level, isEstimate }]` for a result of `getCaffeinePeriod`.
 * Only a whole day is compared with the limit, so any other bar has `level: null`.
 */
export function listChartBars({ unit, from, days }, drinkLogs, { formatWeekday }) {
  if (unit === 'day') return [...listDayPartBars(from, drinkLogs), createDayBar(days[0], 'Total')];
  if (unit === 'week') return days.map(entry => createDayBar(entry, formatWeekday(entry.day)));
  return days.map((entry, index) =>
    createDayBar(entry, index % DAYS_PER_WEEK === 0 ? String(index + 1) : '')
  );
}
