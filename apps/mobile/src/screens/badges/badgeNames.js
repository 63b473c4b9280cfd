/** The name of each value of `BADGE_DAYS`. */
export const BADGE_NAMES = {
  7: 'One week',
  14: 'Two weeks',
  30: 'One month',
  60: 'Two months',
  90: 'Three months',
  180: 'Half a year',
  365: 'One year',
};
