import { roundMoney } from '../prices.js';

export function isGoalCompleted(goal) {
  return Boolean(goal.completedAt);
}

function getKeptAmount(goal) {
  return isGoalCompleted(goal) ? goal.targetAmount : Math.min(goal.keptAmount, goal.targetAmount);
}

function addAmounts(goal, savedAmount) {
  const fraction = savedAmount / goal.targetAmount;
  return {
    ...goal,
    savedAmount,
    remainingAmount: roundMoney(goal.targetAmount - savedAmount),
    fraction,
    // Rounded down, so that it is 100 only at the target.
    percent: Math.floor(roundMoney(fraction * 100)),
  };
}

/**
 * Allocates `totalSaved` to the stored goals. Returns
 * - `goals`: each with `savedAmount` (up to its target), `remainingAmount`, `fraction` and `percent`;
 * - `activeGoal`: the entry of `goals` that receives new savings, or null;
 * - `keptTotal`: the sum held by all other goals, which does not decrease with `totalSaved`;
 * - `surplus`: the amount that no goal holds, which carries over to the next active goal.
 */
export function deriveGoals(storedGoals, totalSaved) {
  const activeId = storedGoals.find(goal => goal.active && !isGoalCompleted(goal))?.id;
  const inactiveGoals = storedGoals.filter(goal => goal.id !== activeId);
  const keptTotal = roundMoney(inactiveGoals.reduce((sum, goal) => sum + getKeptAmount(goal), 0));
  const availableAmount = Math.max(0, roundMoney(totalSaved - keptTotal));

  const goals = storedGoals.map(goal =>
    goal.id === activeId
      ? addAmounts(goal, Math.min(availableAmount, goal.targetAmount))
      : addAmounts(goal, getKeptAmount(goal))
  );
  const activeGoal = goals.find(goal => goal.id === activeId) ?? null;
  const surplus = roundMoney(availableAmount - (activeGoal?.savedAmount ?? 0));
  return { goals, activeGoal, keptTotal, surplus };
}

/** Returns the first goal from `deriveGoals` that holds its target but is not completed, or null. */
export function findReachedGoal({ goals }) {
  return goals.find(goal => goal.remainingAmount === 0 && !isGoalCompleted(goal)) ?? null;
}

/** Returns the amount that must be saved before the active goal or the surplus rises above 0. */
export function getDeficit(progress, { keptTotal }) {
  return Math.max(0, roundMoney(keptTotal - progress.netSaved));
}
