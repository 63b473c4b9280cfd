import { countDaysBetween } from '@dwindle/taper';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const NEARBY_DAY_COUNT = 90;

const PORTION_LABELS = { 0.25: '¼', 0.5: '½', 0.75: '¾', 1.5: '1½' };

/** Returns the number formatters alone, for amounts in a `currency` other than the plan's. */
export function createNumberFormatters(languageTag, currency) {
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 2 });
  const moneyFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency });
  const wholeMoneyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });

  function formatNumber(value) {
    return decimalFormat.format(value);
  }

  function formatCount(count, singular, plural = `${singular}s`) {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  function formatPortion(portion) {
    return PORTION_LABELS[portion] ?? formatNumber(portion);
  }

  return {
    formatNumber,
    formatCount,
    formatPortion,
    formatCans: count => formatCount(count, 'can'),
    formatPortionCans: portion => `${formatPortion(portion)} ${portion > 1 ? 'cans' : 'can'}`,
    formatMg: caffeineMg => `${formatNumber(Math.round(caffeineMg))} mg`,
    formatMoney: amount => moneyFormat.format(amount),
    formatWholeMoney: amount => wholeMoneyFormat.format(amount),
  };
}

function createDateFormatters({ regionCode, uses24HourClock }, today) {
  const isMonthFirst = MONTH_FIRST_REGIONS.includes(regionCode);

  function needsYear(day) {
    const isNearby = Math.abs(countDaysBetween(today, day)) <= NEARBY_DAY_COUNT;
    return !isNearby && day.slice(0, 4) !== today.slice(0, 4);
  }

  function formatDate(day, monthPattern, hasYear = needsYear(day)) {
    const pattern = isMonthFirst ? `${monthPattern} d` : `d ${monthPattern}`;
    const yearPattern = isMonthFirst ? ', yyyy' : ' yyyy';
    return format(parseISO(day), hasYear ? pattern + yearPattern : pattern);
  }

  function formatDay(day) {
    return formatDate(day, 'MMM');
  }

  function formatWeekday(day) {
    return format(parseISO(day), 'EEE');
  }

  function formatDayRange(from, to) {
    if (from === to) return formatDay(from);
    const canOmitMonth = !isMonthFirst && from.slice(0, 7) === to.slice(0, 7);
    const hasYear = needsYear(from) || needsYear(to);
    const start = canOmitMonth ? Number(from.slice(8)) : formatDate(from, 'MMM', hasYear);
    return `${start} to ${formatDate(to, 'MMM', hasYear)}`;
  }

  function formatRelativeDay(day) {
    const daysAgo = countDaysBetween(day, today);
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    return `${formatWeekday(day)} ${formatDay(day)}`;
  }

  function formatTime(time) {
    if (uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  return {
    formatDay,
    formatWeekday,
    formatDayRange,
    formatRelativeDay,
    formatTime,
    formatHour: hour => formatTime(`${String(hour).padStart(2, '0')}:00`),
    formatLongDay: day => formatDate(day, 'MMMM'),
    formatMonth: day => format(parseISO(day), 'MMMM yyyy'),
  };
}

/**
 * Returns the formatters for displayed values. Days are 'YYYY-MM-DD' and times 'HH:mm'.
 * A date omits its year when it is near `today` or in the same year.
 */
export function createFormatters(locale, currency, today) {
  return {
    ...createNumberFormatters(locale.languageTag, currency),
    ...createDateFormatters(locale, today),
  };
}
