import { getNextBadge } from '@dwindle/taper';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import { useRecords, useSettings, useStore } from '../context/StoreContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useProgress } from '../hooks/useProgress';
import { useOpenLink } from '../navigation/useOpenLink';
import { applySchedule } from '../reminders/applySchedule';
import { planReminders } from '../reminders/planReminders';

function storeSchedule(store, schedule) {
  const storedSchedule = store.getState().deviceValues.reminderSchedule ?? null;
  if (JSON.stringify(schedule) === JSON.stringify(storedSchedule)) return;
  store.setDeviceValue('reminderSchedule', schedule);
}

/** Synchronizes the scheduled notifications with the records, and opens a tapped one's link. */
export function ReminderScheduler() {
  const { notifier, clock } = useServices();
  const store = useStore();
  const settings = useSettings();
  const progress = useProgress();
  const badges = useRecords('badges');
  const openLink = useOpenLink();
  const { permission, refreshPermission } = useNotificationPermission();

  const planId = progress?.plan.id;
  const nextBadge = progress && getNextBadge(progress, badges);

  const { mutate: enqueueSchedule } = useMutation({
    mutationFn: schedule => applySchedule(notifier, schedule, clock.getNow()),
    // Mutations with the same scope run in series.
    scope: { id: 'reminders' },
  });

  function syncReminders() {
    if (permission === undefined) return;
    const previousSchedule = store.getState().deviceValues.reminderSchedule;
    const schedule =
      planId && permission === 'granted'
        ? planReminders({ planId, settings, nextBadge, previousSchedule, now: clock.getNow() })
        : null;
    storeSchedule(store, schedule);
    enqueueSchedule(schedule);
  }

  const handleInputChange = useEffectEvent(syncReminders);
  useEffect(() => {
    handleInputChange();
  }, [permission, planId, settings, progress?.today, nextBadge?.day]);

  // The permission and the time zone can both change while the app is in the background.
  useAppStateChange('active', () => {
    refreshPermission();
    syncReminders();
  });

  useEffect(() => notifier.addTapListener(openLink), [notifier, openLink]);

  return null;
}
