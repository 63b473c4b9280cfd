import { findReachedGoal, hasOpenAbsence, isGoalCompleted } from '@dwindle/taper';
import { useState } from 'react';

import { completeReachedGoal } from '../actions/goals';
import { markNoticeSeen } from '../actions/notices';
import { useSheets } from '../context/SheetContext';
import { useRecords } from '../context/StoreContext';
import { useCurrentToast } from '../context/ToastContext';
import { useToday } from '../context/TodayContext';
import { useCanInterrupt } from '../hooks/useCanInterrupt';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useDebouncedEffect } from '../hooks/useDebouncedEffect';
import { useGoals } from '../hooks/useGoals';
import { useProgress } from '../hooks/useProgress';
import { GoalReachedSheet } from '../screens/savings/GoalReachedSheet';

// Longer than BadgeAwarder's debounce, so that the two sheets never open together.
const DEBOUNCE_MS = 600;

function useGoalCompletion() {
  const allocation = useGoals();
  const progress = useProgress();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const canInterrupt = useCanInterrupt();
  const isUndoOpen = Boolean(useCurrentToast()?.onUndo);
  const isAbsenceOpen = hasOpenAbsence(useRecords('activity'), useToday());
  // A failed write is retried when the progress next changes, not in a loop.
  const [failedProgress, setFailedProgress] = useState(null);

  // Completion is irreversible, so it is blocked while a form, undo or absence is open.
  const canComplete = canInterrupt && !isUndoOpen && !isAbsenceOpen && progress !== failedProgress;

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
  const canInterrupt = useCanInterrupt();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const [unsavedNotices, setUnsavedNotices] = useState([]);

  const shownNotices = [...seenNotices, ...unsavedNotices];
  const dueGoal = goals.find(
    goal => isGoalCompleted(goal) && !shownNotices.includes(getNoticeId(goal))
  );

  useDebouncedEffect(canInterrupt ? dueGoal : null, DEBOUNCE_MS, async goal => {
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
