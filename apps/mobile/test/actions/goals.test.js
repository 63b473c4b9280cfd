import { addDays, createBackdatedMoment, deriveGoals, deriveProgress } from '@dwindle/taper';
import fc from 'fast-check';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import {
  activateGoal,
  addGoal,
  completeReachedGoal,
  deleteGoal,
  editGoal,
} from '../../src/actions/goals';
import { applyAction } from '../support/store';

const START_DAY = '2027-01-06';
const SAVED_PER_DAY = 5;

/** Applies goal actions to a plan without logs, which saves `SAVED_PER_DAY` each day. */
function createScenario() {
  let records = createSampleRecords(START_DAY);
  let today = START_DAY;

  function dispatchAction(action, input) {
    records = applyAction(records, action, input);
  }

  function getMoment() {
    return createBackdatedMoment(today, '12:00');
  }

  function getTotalSaved() {
    return deriveProgress(records, today).saved;
  }

  function getAllocation() {
    return deriveGoals(records.goals, getTotalSaved());
  }

  return {
    getAllocation,
    getTotalSaved,
    getSavedAmounts: () =>
      Object.fromEntries(getAllocation().goals.map(goal => [goal.id, goal.savedAmount])),
    accrueSavings: amount => (today = addDays(today, amount / SAVED_PER_DAY)),
    addGoal: (id, targetAmount, shouldActivate) =>
      dispatchAction(addGoal, { id, name: id, targetAmount, shouldActivate, moment: getMoment() }),
    setTarget: (id, targetAmount) =>
      dispatchAction(editGoal, { id, name: id, targetAmount, photoUri: null }),
    activateGoal: id => dispatchAction(activateGoal, { id, today }),
    deleteGoal: id => dispatchAction(deleteGoal, id),
    completeReachedGoal: () => dispatchAction(completeReachedGoal, getMoment()),
  };
}

/** Creates an active goal 'book' of 50 and an inactive goal 'trip' of 120. */
function createTwoGoalScenario(savedAmount) {
  const scenario = createScenario();
  scenario.addGoal('book', 50);
  scenario.addGoal('trip', 120);
  scenario.accrueSavings(savedAmount);
  return scenario;
}

test('the first goal receives what was saved before it existed', () => {
  const scenario = createScenario();
  scenario.accrueSavings(20);

  scenario.addGoal('book', 50);

  expect(scenario.getSavedAmounts()).toEqual({ book: 20 });
});

test('a second goal is inactive by default', () => {
  expect(createTwoGoalScenario(20).getSavedAmounts()).toEqual({ book: 20, trip: 0 });
});

test('a goal added with shouldActivate receives only later savings', () => {
  const scenario = createTwoGoalScenario(20);

  scenario.addGoal('bike', 300, true);
  scenario.accrueSavings(5);

  expect(scenario.getSavedAmounts()).toEqual({ book: 20, trip: 0, bike: 5 });
});

test('a goal keeps what it had when it stopped being active', () => {
  const scenario = createTwoGoalScenario(20);

  scenario.activateGoal('trip');
  scenario.accrueSavings(15);

  expect(scenario.getSavedAmounts()).toEqual({ book: 20, trip: 15 });
});

test('a reactivated goal continues from what it kept', () => {
  const scenario = createTwoGoalScenario(20);
  scenario.activateGoal('trip');
  scenario.accrueSavings(15);

  scenario.activateGoal('book');
  scenario.accrueSavings(5);

  expect(scenario.getSavedAmounts()).toEqual({ book: 25, trip: 15 });
});

test('completion carries the surplus over to the next goal', () => {
  const scenario = createTwoGoalScenario(60);

  scenario.completeReachedGoal();

  expect(scenario.getSavedAmounts()).toEqual({ book: 50, trip: 10 });
});

test('a goal below its target is not completed', () => {
  const scenario = createTwoGoalScenario(45);

  scenario.completeReachedGoal();

  expect(scenario.getAllocation().activeGoal.id).toBe('book');
});

test('deleting an unfinished goal frees its money for the next one', () => {
  const scenario = createTwoGoalScenario(20);

  scenario.deleteGoal('book');

  expect(scenario.getSavedAmounts()).toEqual({ trip: 20 });
});

test('a completed goal cannot be deleted', () => {
  const scenario = createTwoGoalScenario(60);
  scenario.completeReachedGoal();

  scenario.deleteGoal('book');

  expect(scenario.getSavedAmounts()).toEqual({ book: 50, trip: 10 });
});

test("a completed goal's target cannot be changed", () => {
  const scenario = createTwoGoalScenario(60);
  scenario.completeReachedGoal();

  scenario.setTarget('book', 5);

  expect(scenario.getSavedAmounts()).toEqual({ book: 50, trip: 10 });
});

test('no sequence of operations creates or loses money', () => {
  const idArbitrary = fc.constantFrom('book', 'trip', 'bike');
  const amountArbitrary = fc.integer({ min: 1, max: 20 }).map(count => count * SAVED_PER_DAY);
  const operationArbitrary = fc.oneof(
    fc.tuple(fc.constant('accrueSavings'), amountArbitrary),
    fc.tuple(fc.constant('completeReachedGoal')),
    fc.tuple(fc.constant('setTarget'), idArbitrary, amountArbitrary),
    fc.tuple(fc.constantFrom('activateGoal', 'deleteGoal'), idArbitrary)
  );

  fc.assert(
    fc.property(fc.array(operationArbitrary, { maxLength: 20, size: 'max' }), operations => {
      const scenario = createTwoGoalScenario(0);
      scenario.addGoal('bike', 300);
      operations.forEach(([methodName, ...args]) => scenario[methodName](...args));

      const { goals, surplus } = scenario.getAllocation();
      const allocatedAmount = goals.reduce((sum, goal) => sum + goal.savedAmount, surplus);
      expect(allocatedAmount).toBe(scenario.getTotalSaved());
    })
  );
});
