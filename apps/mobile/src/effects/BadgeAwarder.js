import { useNavigation } from '@react-navigation/native';

import { awardBadges, findUncelebratedBadge, markBadgeCelebrated } from '../actions/badges';
import { useSheets } from '../context/SheetContext';
import { useStoreState } from '../context/StoreContext';
import { useCommit } from '../hooks/useCommit';
import { useCurrentMoment } from '../hooks/useCurrentMoment';
import { useProgress } from '../hooks/useProgress';
import { BadgeEarnedSheet } from '../screens/badges/BadgeEarnedSheet';
import { useDebouncedEffect } from './useDebouncedEffect';
import { useIsProgressSettled } from './useIsProgressSettled';
import { useUnpromptedSheet } from './useUnpromptedSheet';

// Leaves time for queued watch logs and a deep link to arrive. It is shorter than the delay of
// GoalCompleter, so that the two sheets never open together.
const DEBOUNCE_MS = 400;

function useBadgeStorage() {
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const progress = useProgress();
  const canAward = useIsProgressSettled();

  useDebouncedEffect(canAward ? progress : null, DEBOUNCE_MS, () =>
    commit(awardBadges, { progress, earnedAt: getCurrentMoment().at })
  );
}

function useBadgeCelebration() {
  const navigation = useNavigation();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const badge = useStoreState(state => findUncelebratedBadge(state.records));

  useUnpromptedSheet(badge, DEBOUNCE_MS, async () => {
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
