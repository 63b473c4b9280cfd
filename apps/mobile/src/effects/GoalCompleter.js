import { findReachedGoal, hasOpenAbsence, isGoalCompleted } from '@dwindle/taper';
import { useEffect, useEffectEvent, useState } from 'react';

import { completeReachedGoal } from '../actions/goals';
import { markNoticeSeen } from '../actions/notices';
import { useSheets } from '../context/SheetContext';
import { useRecords } from '../context/StoreContext';
import { useCurrentToast } from '../context/ToastContext';
import { useToday } from '../context/TodayContext';
import { useCanInterrupt } from '../hooks/useCanInterrupt';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useGoals } from '../hooks/useGoals';
import { useProgress } from '../hooks/useProgress';
import { GoalReachedSheet } from '../screens/savings/GoalReachedSheet';

// Leaves time for an undo toast, queued watch logs or another unprompted sheet to arrive first.
const DEBOUNCE_MS = 600;

/** Calls `callback(goal)` once `goal` has been the same non-null object for `DEBOUNCE_MS`. */
function useDebouncedGoal(goal, callback) {
  const handleTimeout = useEffectEvent(callback);

  useEffect(() => {
    if (!goal) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(goal), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [goal]);
}

function useGoalCompletion() {
  const allocation = useGoals();
  const progress = useProgress();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const isUndoOpen = Boolean(useCurrentToast()?.onUndo);
  const isAbsenceOpen = hasOpenAbsence(useRecords('activity'), useToday());
  // A failed write is retried when the progress next changes, not in a loop.
  const [failedProgress, setFailedProgress] = useState(null);

  // Completion is irreversible, so it waits for anything that could still lower the total.
  const canComplete = !isUndoOpen && !isAbsenceOpen && progress !== failedProgress;

  useDebouncedGoal(canComplete ? findReachedGoal(allocation) : null, async () => {
    if (!(await commit(completeReachedGoal, getCurrentMoment()))) setFailedProgress(progress);
  });
}

function getNoticeId(goal) {
  return `goal:${goal.id}`;
}

function useGoalCelebration() {
  const goals = useRecords('goals');
  const seenNotices = useRecords('seenNotices');
  const canInterrupt = useCanInterrupt();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const [unsavedNotices, setUnsavedNotices] = useState([]);

  const shownNotices = [...seenNotices, ...unsavedNotices];
  const dueGoal = goals.find(
    goal => isGoalCompleted(goal) && !shownNotices.includes(getNoticeId(goal))
  );

  useDebouncedGoal(canInterrupt ? dueGoal : null, async goal => {
    const noticeId = getNoticeId(goal);
    openSheet(GoalReachedSheet, { goal });
    if (!(await commit(markNoticeSeen, noticeId))) setUnsavedNotices(ids => [...ids, noticeId]);
  });
}

/** Completes each goal that holds its target, and celebrates it once. */
export function GoalCompleter() {
  useGoalCompletion();
  useGoalCelebration();
  return null;
}
