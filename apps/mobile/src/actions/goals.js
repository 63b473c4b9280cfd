import { deriveGoals, deriveProgress, findReachedGoal, isGoalCompleted } from '@dwindle/taper';

function deriveAllocation(records, today) {
  return deriveGoals(records.goals, deriveProgress(records, today).saved);
}

function updateGoal(goals, id, fields) {
  return goals.map(goal => (goal.id === id ? { ...goal, ...fields } : goal));
}

/** Returns `goals` with the oldest unfinished goal activated if none is active. */
function ensureActiveGoal(goals) {
  const unfinishedGoals = goals.filter(goal => !isGoalCompleted(goal));
  if (unfinishedGoals.length === 0 || unfinishedGoals.some(goal => goal.active)) return goals;
  return updateGoal(goals, unfinishedGoals[0].id, { active: true, keptAmount: 0 });
}

/** Activates an unfinished goal. The previously active goal keeps the amount it holds on `today`. */
export function activateGoal(records, { id, today }) {
  if (!records.goals.some(goal => goal.id === id && !isGoalCompleted(goal))) return null;

  const { activeGoal } = deriveAllocation(records, today);
  const inactiveGoals = activeGoal
    ? updateGoal(records.goals, activeGoal.id, {
        active: false,
        keptAmount: activeGoal.savedAmount,
      })
    : records.goals;
  return { set: { goals: updateGoal(inactiveGoals, id, { active: true, keptAmount: 0 }) } };
}

/** Adds a goal, which becomes active if `shouldActivate` is set or no other goal is active. */
export function addGoal(records, input) {
  const { id, name, targetAmount, moment, photoUri = null, shouldActivate = false } = input;
  const goal = {
    id,
    name,
    targetAmount,
    currency: records.plan.currency,
    photoUri,
    createdAt: moment.at,
    active: false,
    completedAt: null,
    keptAmount: 0,
  };
  const goals = [...records.goals, goal];
  if (shouldActivate) return activateGoal({ ...records, goals }, { id, today: moment.day });
  return { set: { goals: ensureActiveGoal(goals) } };
}

/** A completed goal's target is immutable, because lowering it would release spent money. */
export function editGoal({ goals }, { id, name, targetAmount, photoUri }) {
  const goal = goals.find(candidate => candidate.id === id);
  if (!goal) return null;
  const amounts = isGoalCompleted(goal)
    ? {}
    : { targetAmount, keptAmount: Math.min(goal.keptAmount, targetAmount) };
  return { set: { goals: updateGoal(goals, id, { name, photoUri, ...amounts }) } };
}

/** Deletes an unfinished goal, which releases its money to the active goal. */
export function deleteGoal({ goals }, id) {
  const remainingGoals = goals.filter(goal => goal.id !== id || isGoalCompleted(goal));
  return { set: { goals: ensureActiveGoal(remainingGoals) } };
}

/** Completes the first goal that holds its target at `moment`, and activates the next goal. */
export function completeReachedGoal(records, moment) {
  const goal = findReachedGoal(deriveAllocation(records, moment.day));
  if (!goal) return null;
  const fields = { active: false, completedAt: moment.at, keptAmount: goal.targetAmount };
  return { set: { goals: ensureActiveGoal(updateGoal(records.goals, goal.id, fields)) } };
}
