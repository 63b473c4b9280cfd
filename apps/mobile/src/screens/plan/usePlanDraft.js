import { useState } from 'react';

import { restorePlan } from '../../actions/plan';
import { DEFAULT_REDUCE_TARGET } from '../../components/planFields/GoalField';
import { useStoredDrink } from '../../hooks/useDrinks';
import { useProgress } from '../../hooks/useProgress';
import { useUsageCommit } from '../../hooks/useUsageCommit';

/**
 * Holds the unsaved goal, pace and usual drink, together with the caller's `initialFields`.
 * `commitDraft(action, input)` stores a change to the plan and offers to undo it.
 */
export function usePlanDraft(initialFields) {
  const commitUsage = useUsageCommit();
  const { plan, schedule } = useProgress();
  const usualDrink = useStoredDrink(plan.usualDrinkId);
  const [draft, setDraft] = useState({
    goalType: schedule.goalType,
    targetPerWeek: schedule.goalType === 'reduce' ? schedule.targetPerWeek : DEFAULT_REDUCE_TARGET,
    paceFactor: schedule.paceFactor,
    usualDrink,
    ...initialFields,
  });

  function updateDraft(changes) {
    setDraft(previous => ({ ...previous, ...changes }));
  }

  function commitDraft(action, input) {
    const toast = { message: 'Plan saved.', onUndo: () => commitUsage(restorePlan, plan) };
    return commitUsage(action, { ...input, usualDrink: draft.usualDrink }, toast);
  }

  return {
    draft,
    hasNewDrink: draft.usualDrink.id !== plan.usualDrinkId,
    updateDraft,
    commitDraft,
  };
}
