import { useEffect } from 'react';
import { AppState } from 'react-native';

import { recordOpenedDay } from '../actions/absences';
import { useRecords, useStore } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useCurrentMoment } from '../hooks/useCurrentMoment';

function commitOpenedDay(store, today) {
  // The user did not request this write, so a failure is not shown. The next activation retries it.
  store.commit(records => recordOpenedDay(records, today)).catch(() => {});
}

/** Keeps `records.activity` up to date with the days on which the app is in the foreground. */
export function AbsenceTracker() {
  const store = useStore();
  const today = useToday();
  const plan = useRecords('plan');
  const getCurrentMoment = useCurrentMoment();

  useEffect(() => {
    // A watch message can launch the app in the background, which does not count as opening it.
    if (plan && AppState.currentState !== 'background') commitOpenedDay(store, today);
  }, [store, plan, today]);

  useAppStateChange('active', () => commitOpenedDay(store, getCurrentMoment().day));

  return null;
}
