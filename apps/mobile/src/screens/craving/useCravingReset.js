import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { createCraving, saveCraving } from '../../actions/cravings';
import { useSheets } from '../../context/SheetContext';
import { useStoreState } from '../../context/StoreContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useCommit } from '../../hooks/useCommit';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { createId } from '../../utils/ids';
import { CravingSlipSheet } from './CravingSlipSheet';
import { useResetTimer } from './useResetTimer';

/** Returns this screen's craving as stored, or its initial value before the first write. */
function useCraving() {
  const getCurrentMoment = useCurrentMoment();
  const [initialCraving] = useState(() => createCraving(createId(), getCurrentMoment()));
  return useStoreState(
    state => state.records.cravings.findLast(({ id }) => id === initialCraving.id) ?? initialCraving
  );
}

/**
 * Runs the reset for one craving. The craving is stored without an outcome whenever the timer ends
 * or is interrupted, and a restart adds to its duration.
 */
export function useCravingReset() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const craving = useCraving();
  const { elapsedS, isRunning, readElapsedSeconds, restartTimer } = useResetTimer();
  const [previousDurationS, setPreviousDurationS] = useState(0);

  function getTimedCraving() {
    const currentDurationS = isRunning ? readElapsedSeconds() : elapsedS;
    return { ...craving, durationS: previousDurationS + currentDurationS };
  }

  function closeReset() {
    // With `target`, the action removes this route even when another one covers it.
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState().key });
  }

  const saveDuration = useEffectEvent(() => {
    commit(saveCraving, getTimedCraving());
  });
  const handleBlur = useEffectEvent(closeReset);

  useEffect(() => {
    if (isRunning) return navigation.addListener('beforeRemove', () => saveDuration());
    saveDuration();
    return undefined;
  }, [isRunning, navigation]);

  // A deep link can open another screen on top of this one.
  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);

  useAppStateChange('background', () => {
    const isAwaitingAnswer = !isRunning && craving.outcome === null;
    if (!isAwaitingAnswer) closeReset();
  });

  function saveAsResisted() {
    return commit(saveCraving, { ...getTimedCraving(), outcome: 'resisted' });
  }

  async function openSlipSheet() {
    const timedCraving = getTimedCraving();
    const result = await openSheet(CravingSlipSheet, { craving: timedCraving });
    if (result === 'logged') closeReset();
    if (result === 'restart') {
      setPreviousDurationS(timedCraving.durationS);
      restartTimer();
    }
  }

  return { craving, elapsedS, isRunning, saveAsResisted, openSlipSheet, closeReset };
}
