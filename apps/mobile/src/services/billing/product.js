/** The id of the auto-renewing subscription in App Store Connect and in the Play Console. */
export const PRODUCT_ID = 'dwindle_plus';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365 };

export function countPeriodDays({ unit, count }) {
  return count * DAYS_PER_UNIT[unit];
}
