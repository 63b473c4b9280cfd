import { applyOpenedDay, clampDayToPlan, countDaysBetween } from '@dwindle/taper';

function getCurrentActivity({ plan, activity }, today) {
  return applyOpenedDay(activity, clampDayToPlan(plan, today));
}

function insertByDate(ranges, range) {
  return [...ranges, range].sort((first, second) => countDaysBetween(second.from, first.from));
}

function omitEstimate(estimates, id) {
  return estimates.filter(estimate => estimate.id !== id);
}

export function recordOpenedDay(records, today) {
  if (records.plan === null) return null;
  const activity = getCurrentActivity(records, today);
  return activity === records.activity ? null : { set: { activity } };
}

/** Closes `absence`, and stores an estimate with this `id` unless `cansPerDay` is 0. */
export function answerAbsence(records, { id, moment, absence, cansPerDay }) {
  const currentActivity = getCurrentActivity(records, moment.day);
  const absences = currentActivity.absences.filter(({ from }) => from !== absence.from);
  if (absences.length === currentActivity.absences.length) return null;

  const activity = { ...currentActivity, absences };
  if (cansPerDay === 0) return { set: { activity } };

  const { caffeineMg } = records.drinks.find(drink => drink.id === records.plan.usualDrinkId);
  const estimate = { id, at: moment.at, ...absence, cansPerDay, caffeineMgPerCan: caffeineMg };
  return { set: { activity, estimates: insertByDate(records.estimates, estimate) } };
}

/** Reverts `answerAbsence`. */
export function reopenAbsence({ activity, estimates }, { id, absence }) {
  const otherAbsences = activity.absences.filter(({ from }) => from !== absence.from);
  return {
    set: {
      activity: { ...activity, absences: insertByDate(otherAbsences, absence) },
      estimates: omitEstimate(estimates, id),
    },
  };
}

/** Inserts `estimate`, or replaces the one with its id. */
export function saveEstimate({ estimates }, estimate) {
  return { set: { estimates: insertByDate(omitEstimate(estimates, estimate.id), estimate) } };
}

export function deleteEstimate({ estimates }, id) {
  return { set: { estimates: omitEstimate(estimates, id) } };
}
