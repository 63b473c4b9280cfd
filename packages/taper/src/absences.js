import { addDays, countDaysInRange } from './days.js';

const MIN_ABSENCE_DAYS = 3;

/**
 * Returns `activity` after the app is opened on `today`, with an absence for three or more unopened
 * days. Returns the same object if `today` is already recorded.
 */
export function applyOpenedDay(activity, today) {
  const { lastOpenedDay, absences } = activity;
  if (lastOpenedDay === today) return activity;

  const yesterday = addDays(today, -1);
  const gaps = lastOpenedDay === null ? [] : [{ from: addDays(lastOpenedDay, 1), to: yesterday }];
  return {
    lastOpenedDay: today,
    absences: [...absences, ...gaps]
      // A clock that was set ahead and then corrected leaves an absence that ends in the future.
      .map(absence => (absence.to > yesterday ? { ...absence, to: yesterday } : absence))
      .filter(absence => countDaysInRange(absence) >= MIN_ABSENCE_DAYS),
  };
}

/** True while an absence is unanswered, including one that this launch has not stored yet. */
export function hasOpenAbsence(activity, today) {
  return applyOpenedDay(activity, today).absences.length > 0;
}
