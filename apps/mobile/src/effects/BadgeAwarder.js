import { hasOpenAbsence } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { awardBadges, findUncelebratedBadge, markBadgeCelebrated } from '../actions/badges';
import { useSheets } from '../context/SheetContext';
import { useRecords, useStoreState } from '../context/StoreContext';
import { useCurrentToast } from '../context/ToastContext';
import { useCanInterrupt } from '../hooks/useCanInterrupt';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useDebouncedEffect } from '../hooks/useDebouncedEffect';
import { useProgress } from '../hooks/useProgress';
import { BadgeEarnedSheet } from '../screens/badges/BadgeEarnedSheet';

// Leaves time for queued watch logs and a deep link to arrive. It is shorter than the delay of
// GoalCompleter, so that the two sheets never open together.
const DEBOUNCE_MS = 400;

function useBadgeStorage() {
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const progress = useProgress();
  const activity = useRecords('activity');
  const isUndoOpen = Boolean(useCurrentToast()?.onUndo);

  // A badge is permanent, and both an undo and an estimate for an absence can add slip days.
  const canAward = progress !== null && !isUndoOpen && !hasOpenAbsence(activity, progress.today);

  useDebouncedEffect(canAward ? progress : null, DEBOUNCE_MS, () =>
    commit(awardBadges, { progress, earnedAt: getCurrentMoment().at })
  );
}

function useBadgeCelebration() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const canInterrupt = useCanInterrupt();
  const badge = useStoreState(state => findUncelebratedBadge(state.records));
  // Prevents the sheet from reopening in a loop when the notice cannot be stored.
  const [shownBadge, setShownBadge] = useState(null);

  useDebouncedEffect(canInterrupt && badge !== shownBadge ? badge : null, DEBOUNCE_MS, async () => {
    setShownBadge(badge);
    commit(markBadgeCelebrated, badge);
    const shouldShare = await openSheet(BadgeEarnedSheet, { days: badge.days });
    if (shouldShare) navigation.navigate('ShareCard', { badgeDays: badge.days });
  });
}

/** Stores each badge when it is earned, and celebrates it once. */
export function BadgeAwarder() {
  useBadgeStorage();
  useBadgeCelebration();
  return null;
}
