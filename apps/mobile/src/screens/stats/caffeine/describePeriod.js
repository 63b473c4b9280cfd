// Sentences about a result of `getCaffeinePeriod`.
import { LIMIT_LEVEL_LABELS } from '../../../utils/limitLevels';

function describeAmount(caffeineMg, isEstimate, { formatMg }) {
  return isEstimate ? `About ${formatMg(caffeineMg)}` : formatMg(caffeineMg);
}

function describeLevel(level) {
  return LIMIT_LEVEL_LABELS[level].toLowerCase();
}

function countDaysAtLevel(days, level) {
  return days.filter(entry => entry.level === level).length;
}

/** Returns the status `{ label, tone }`. A total within its limit must not hide days over theirs. */
export function describeStatus({ days, level }, { formatCount }) {
  const overDayCount = countDaysAtLevel(days, 'red');
  if (level === 'red' || overDayCount === 0)
    return { label: LIMIT_LEVEL_LABELS[level], tone: level };
  return { label: `${formatCount(overDayCount, 'day')} over`, tone: 'red' };
}

export function describeTotal(period, formatters) {
  return describeAmount(period.caffeineMg, period.hasEstimate, formatters);
}

export function describeRange({ unit, from, to }, formatters) {
  if (unit === 'day') return formatters.formatRelativeDay(from);
  return unit === 'week' ? formatters.formatDayRange(from, to) : formatters.formatMonth(from);
}

function describeTrend(trendPercent, unit, { formatNumber }) {
  if (trendPercent === 0) return `level with the ${unit} before`;
  const direction = trendPercent < 0 ? 'less' : 'more';
  return `${formatNumber(Math.abs(trendPercent))}% ${direction} than the ${unit} before`;
}

/** Describes the cans of a day, or the daily average and `trendPercent` of a longer period. */
export function describeIntake({ unit, usage, averageMg, hasEstimate }, trendPercent, formatters) {
  if (usage === 0) return 'No cans logged.';
  const prefix = hasEstimate ? 'About ' : '';
  if (unit === 'day' || averageMg === null) return `${prefix}${formatters.formatCans(usage)}.`;

  const average = `${prefix}${formatters.formatMg(averageMg)} a day`;
  if (trendPercent === null) return `${average} on average.`;
  return `${average}, ${describeTrend(trendPercent, unit, formatters)}.`;
}

function describeEachDay(days, formatters) {
  return days
    .filter(({ level }) => level !== null)
    .map(({ day, caffeineMg, isEstimate, level }) => {
      const amount = describeAmount(caffeineMg, isEstimate, formatters);
      return `${formatters.formatWeekday(day)}: ${amount}, ${describeLevel(level)}`;
    });
}

function describeLevelCounts(days, { formatCount }) {
  return Object.keys(LIMIT_LEVEL_LABELS).map(
    level => `${formatCount(countDaysAtLevel(days, level), 'day')} ${describeLevel(level)}`
  );
}

/** Returns the chart's summary for screen readers. */
export function describeChart(period, formatters) {
  const range = describeRange(period, formatters);
  const total = `${describeTotal(period, formatters)} of ${formatters.formatMg(period.limitMg)}`;
  const sentences = [`Caffeine, ${range}: ${total}, ${describeLevel(period.level)}`];
  if (period.unit === 'week') sentences.push(...describeEachDay(period.days, formatters));
  if (period.unit === 'month') sentences.push(...describeLevelCounts(period.days, formatters));
  return `${sentences.join('. ')}.`;
}
