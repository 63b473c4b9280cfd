import fc from 'fast-check';

import { deriveGoals, findReachedGoal, getDeficit } from '../src/index.js';
import { COMPLETED, createGoal } from './support/exampleGoal.js';
import { createDailyLogs, deriveOnDay } from './support/examplePlan.js';

function listSavedAmounts(goals, totalSaved) {
  return deriveGoals(goals, totalSaved).goals.map(goal => goal.savedAmount);
}

describe('deriveGoals', () => {
  const inactiveGoal = createGoal('bike', 300, { active: false, keptAmount: 20 });

  test('a single goal holds the total', () => {
    expect(deriveGoals([createGoal('trip', 120)], 30).activeGoal).toMatchObject({
      savedAmount: 30,
      remainingAmount: 90,
      fraction: 0.25,
    });
  });

  test('60 saved toward 50 leaves a surplus of 10', () => {
    expect(deriveGoals([createGoal('book', 50)], 60).surplus).toBe(10);
  });

  test('the surplus remains while no goal is active', () => {
    const allocation = deriveGoals([createGoal('book', 50, COMPLETED)], 60);

    expect(allocation).toMatchObject({ activeGoal: null, surplus: 10 });
  });

  test('a goal created after a completed one starts with the surplus', () => {
    const goals = [createGoal('book', 50, COMPLETED), createGoal('trip', 120)];

    expect(listSavedAmounts(goals, 60)).toEqual([50, 10]);
  });

  test('new savings go to the active goal only', () => {
    expect(listSavedAmounts([inactiveGoal, createGoal('trip', 120)], 65)).toEqual([20, 45]);
  });

  test('a total below the kept amounts leaves them intact and the active goal at 0', () => {
    const goals = [createGoal('book', 50, COMPLETED), inactiveGoal, createGoal('trip', 120)];

    expect(listSavedAmounts(goals, 40)).toEqual([50, 20, 0]);
  });

  test('an inactive goal releases what exceeds its target', () => {
    const goals = [{ ...inactiveGoal, targetAmount: 15 }, createGoal('trip', 120)];

    expect(listSavedAmounts(goals, 30)).toEqual([15, 15]);
  });

  test('only the first of two goals marked active receives savings', () => {
    expect(listSavedAmounts([createGoal('book', 50), createGoal('trip', 120)], 30)).toEqual([
      30, 0,
    ]);
  });
});

describe('findReachedGoal', () => {
  test('a goal is reached at exactly its target, despite floating-point error', () => {
    const goals = [createGoal('book', 1.1, COMPLETED), createGoal('pen', 2.2)];

    expect(findReachedGoal(deriveGoals(goals, 3.3)).id).toBe('pen');
  });

  test('a goal one cent below its target is not reached', () => {
    expect(findReachedGoal(deriveGoals([createGoal('book', 50)], 49.99))).toBeNull();
  });
});

describe('getDeficit', () => {
  test('cans over the baseline are a deficit', () => {
    const progress = deriveOnDay(1, { drinkLogs: createDailyLogs(0, [4]) });

    expect(getDeficit(progress, deriveGoals([], progress.saved))).toBe(5);
  });

  test('a total below a completed target is a deficit', () => {
    const progress = deriveOnDay(9);
    const allocation = deriveGoals([createGoal('book', 50, COMPLETED)], progress.saved);

    expect(getDeficit(progress, allocation)).toBe(5);
  });
});

describe('for any goals and total', () => {
  const amountArbitrary = fc.nat(50_000).map(cents => cents / 100);
  const goalsArbitrary = fc
    .array(
      fc.record({
        targetAmount: amountArbitrary.map(amount => Math.ceil(amount) + 1),
        keptAmount: amountArbitrary,
        active: fc.boolean(),
        completedAt: fc.constantFrom(null, COMPLETED.completedAt),
      }),
      { maxLength: 4 }
    )
    .map(goals => goals.map((goal, index) => ({ ...goal, id: `goal-${index}` })));

  test('the goals and the surplus sum to the total, or to the kept amounts if greater', () => {
    fc.assert(
      fc.property(goalsArbitrary, amountArbitrary, (storedGoals, totalSaved) => {
        const { goals, surplus, keptTotal } = deriveGoals(storedGoals, totalSaved);
        const allocated = goals.reduce((sum, goal) => sum + goal.savedAmount, surplus);

        expect(allocated).toBeCloseTo(Math.max(totalSaved, keptTotal), 6);
      })
    );
  });

  test('every goal holds between 0 and its target', () => {
    fc.assert(
      fc.property(goalsArbitrary, amountArbitrary, (storedGoals, totalSaved) => {
        const { goals } = deriveGoals(storedGoals, totalSaved);

        expect(goals.filter(({ fraction }) => !(fraction >= 0 && fraction <= 1))).toEqual([]);
      })
    );
  });
});
