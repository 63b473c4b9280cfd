import { hasOpenAbsence, listEarnedBadges } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { awardBadges, findUncelebratedBadge, markBadgeCelebrated } from '../actions/badges';
import { useSheets } from '../context/SheetContext';
import { useRecords, useStoreState } from '../context/StoreContext';
import { useCurrentToast } from '../context/ToastContext';
import { useCanInterrupt } from '../hooks/useCanInterrupt';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useProgress } from '../hooks/useProgress';
import { BadgeEarnedSheet } from '../screens/badges/BadgeEarnedSheet';

function useBadgeStorage() {
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const progress = useProgress();
  const activity = useRecords('activity');
  const isUndoOpen = Boolean(useCurrentToast()?.onUndo);

  // A badge is permanent, and both an undo and an estimate for an absence can add slip days.
  const canAward = progress !== null && !isUndoOpen && !hasOpenAbsence(activity, progress.today);

  useEffect(() => {
    if (!canAward) return;
    commit(awardBadges, {
      earnedBadges: listEarnedBadges(progress),
      earnedAt: getCurrentMoment().at,
    });
  }, [canAward, progress, commit, getCurrentMoment]);
}

function useBadgeCelebration() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const canInterrupt = useCanInterrupt();
  const badge = useStoreState(state => findUncelebratedBadge(state.records));
  // Prevents the sheet from reopening in a loop when the notice cannot be stored.
  const celebratedBadge = useRef(null);

  const celebrateBadge = useEffectEvent(async () => {
    celebratedBadge.current = badge;
    commit(markBadgeCelebrated, badge);
    const shouldShare = await openSheet(BadgeEarnedSheet, { days: badge.days });
    if (shouldShare) navigation.navigate('ShareCard', { badgeDays: badge.days });
  });

  useEffect(() => {
    if (canInterrupt && badge !== null && badge !== celebratedBadge.current) celebrateBadge();
  }, [canInterrupt, badge]);
}

/** Stores each badge when it is earned, and celebrates it once. */
export function BadgeAwarder() {
  useBadgeStorage();
  useBadgeCelebration();
  return null;
}
