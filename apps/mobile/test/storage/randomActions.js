import { seedDrinks } from '@dwindle/catalog';
import { PACE_FACTORS, TRIGGERS } from '@dwindle/schemas';
import {
  createBackdatedMoment,
  createMoment,
  deriveProgress,
  listLoggableDays,
  PORTIONS,
} from '@dwindle/taper';
import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { answerAbsence, recordOpenedDay } from '../../src/actions/absences';
import { awardBadges } from '../../src/actions/badges';
import { appendCoachMessages, markReplyReported } from '../../src/actions/coach';
import { createCraving, saveCraving, saveSlippedCraving } from '../../src/actions/cravings';
import { removeDrink, setFavorite } from '../../src/actions/drinks';
import { activateGoal, addGoal, completeReachedGoal, deleteGoal } from '../../src/actions/goals';
import { deleteLog, editLog, logDrink } from '../../src/actions/logs';
import { adjustPlan } from '../../src/actions/plan';
import { relabelCurrency, setPrice, updateSettings } from '../../src/actions/settings';
import { addSkip, deleteSkip } from '../../src/actions/skips';
import { receiveWatchActions } from '../../src/actions/watch';

const CLOCK_STEPS_IN_HOURS = [0, 1, 5, 20, 110];
const RANDOM_NUMBER_COUNT = 5000;

function awardCurrentBadges(records, { at, day }) {
  return awardBadges(records, { progress: deriveProgress(records, day), earnedAt: at });
}

/** Returns one `[action, input]` pair of each kind. `pickItem(items)` chooses at random. */
function listCandidates({ records, id, moment, pickItem }) {
  const { plan } = records;
  const today = moment.day;
  const pickId = items => pickItem(items)?.id;
  const storedDrink = pickItem(records.drinks);
  const drink = pickItem([storedDrink, pickItem(seedDrinks)]);
  const pastMoment = createBackdatedMoment(pickItem(listLoggableDays(plan, today)), '00:00');
  const logInput = { id, drink, moment, portion: pickItem(PORTIONS) };
  const watchAction = {
    id: pickItem([id, pickId(records.watchReceipts)]),
    planId: plan.id,
    moment: pastMoment,
    drink: storedDrink,
    craving: pickItem([undefined, { durationS: 90, outcome: 'slipped' }]),
  };
  const adjustment = { basePerWeek: 21, goalType: 'stop', paceFactor: pickItem(PACE_FACTORS) };
  const absence = pickItem(records.activity.absences) ?? { from: today, to: today };
  const messages = [{ id, role: 'user', text: 'Afternoons are hard.' }];

  return [
    [logDrink, logInput],
    [logDrink, { ...logInput, moment: pastMoment }],
    [editLog, { id: pickId(records.drinkLogs), moment: pastMoment, trigger: pickItem(TRIGGERS) }],
    [deleteLog, pickId(records.drinkLogs)],
    [addSkip, { id, moment }],
    [deleteSkip, pickId(records.skips)],
    [saveCraving, createCraving(id, moment)],
    [saveSlippedCraving, { craving: pickItem(records.cravings), logInput }],
    [receiveWatchActions, { actions: [watchAction, watchAction], receivedAt: moment.at }],
    [setFavorite, { drink, favorite: pickItem([true, false]) }],
    [removeDrink, storedDrink.id],
    [addGoal, { id, name: 'Trip', targetAmount: pickItem([10, 900]), moment }],
    [activateGoal, { id: pickId(records.goals), today }],
    [deleteGoal, pickId(records.goals)],
    [completeReachedGoal, moment],
    [awardCurrentBadges, moment],
    [appendCoachMessages, { planId: plan.id, moment, messages }],
    [markReplyReported, pickId(records.coachMessages)],
    [adjustPlan, { adjustment, usualDrink: drink, today }],
    [recordOpenedDay, today],
    [answerAbsence, { id, moment, absence, cansPerDay: pickItem([0, 1.5]) }],
    [setPrice, { pricePerCan: pickItem([1.1, 3]), today }],
    [relabelCurrency, pickItem(['USD', 'JPY'])],
    [updateSettings, { bedtime: moment.time }],
  ];
}

/**
 * Returns `createRandomAction(records)`. Each call advances a clock and returns one of the app's
 * actions, bound to an input that suits `records`. The same `seed` gives the same sequence.
 */
export function createActionGenerator(seed) {
  const randomNumbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: RANDOM_NUMBER_COUNT });
  let nowMs = Date.parse('2027-01-06T12:00:00Z');
  let actionCount = 0;

  function pickItem(items) {
    return items[randomNumbers.pop() % items.length];
  }

  return function createRandomAction(records) {
    nowMs += pickItem(CLOCK_STEPS_IN_HOURS) * millisecondsInHour;
    const moment = createMoment(new Date(nowMs));
    const id = `random-${actionCount++}`;
    const [action, input] = pickItem(listCandidates({ records, id, moment, pickItem }));
    return currentRecords => action(currentRecords, input);
  };
}
