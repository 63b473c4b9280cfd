import { findReachedGoal, isGoalCompleted } from '@dwindle/taper';
import { useState } from 'react';

import { completeReachedGoal } from '../actions/goals';
import { markNoticeSeen } from '../actions/notices';
import { useSheets } from '../context/SheetContext';
import { useRecords } from '../context/StoreContext';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useGoals } from '../hooks/useGoals';
import { useProgress } from '../hooks/useProgress';
import { GoalReachedSheet } from '../screens/savings/GoalReachedSheet';
import { useCanInterrupt } from './useCanInterrupt';
import { useDebouncedEffect } from './useDebouncedEffect';
import { useIsProgressSettled } from './useIsProgressSettled';
import { useUnpromptedSheet } from './useUnpromptedSheet';

// Longer than BadgeAwarder's debounce, so that the two sheets never open together.
const DEBOUNCE_MS = 600;

function useGoalCompletion() {
  const allocation = useGoals();
  const progress = useProgress();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const canInterrupt = useCanInterrupt();
  const isProgressSettled = useIsProgressSettled();
  // A failed write is retried when the progress next changes, not in a loop.
  const [failedProgress, setFailedProgress] = useState(null);

  // Completion is irreversible, so it is blocked while a form, undo or absence is open.
  const canComplete = canInterrupt && isProgressSettled && progress !== failedProgress;

  useDebouncedEffect(canComplete ? findReachedGoal(allocation) : null, DEBOUNCE_MS, async () => {
    if (!(await commit(completeReachedGoal, getCurrentMoment()))) setFailedProgress(progress);
  });
}

function getNoticeId(goal) {
  return `goal:${goal.id}`;
}

function useGoalCelebration() {
  const goals = useRecords('goals');
  const seenNotices = useRecords('seenNotices');
  const commit = useCommit();
  const { openSheet } = useSheets();
  const dueGoal = goals.find(
    goal => isGoalCompleted(goal) && !seenNotices.includes(getNoticeId(goal))
  );

  useUnpromptedSheet(dueGoal, DEBOUNCE_MS, () => {
    openSheet(GoalReachedSheet, { goal: dueGoal });
    commit(markNoticeSeen, getNoticeId(dueGoal));
  });
}

/** Completes each goal that holds its target, and celebrates it once. */
export function GoalCompleter() {
  useGoalCompletion();
  useGoalCelebration();
  return null;
}
