import { createSnapshot } from '@dwindle/taper';
import { useEffect } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { useServices } from '../context/ServicesContext';
import { useStore, useStoreState } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useEntitlements } from '../hooks/useEntitlements';
import { useFormat } from '../hooks/useFormat';
import { THEMES } from '../styles';
import { serializeWatchState } from '../watch/protocol';
import { createWidgetTimelines } from '../widgets/timelines';

// Longer than the animations that follow a tap, so that publishing never delays their frames.
const DEBOUNCE_MS = 400;

/** Sends the snapshot to the widgets and the watch after every change. */
export function SnapshotPublisher() {
  const { watch, widgets } = useServices();
  const store = useStore();
  const records = useStoreState(state => state.records);
  const today = useToday();
  const formatters = useFormat();
  const { canUsePlusWidgets, themeId } = useEntitlements();

  async function publishSnapshot() {
    try {
      const storedRecords = await store.readStoredRecords();
      const snapshot = createSnapshot(storedRecords, today, THEMES[themeId]);
      watch.sendState(serializeWatchState(snapshot, storedRecords, formatters));
      await widgets.publishTimelines(
        createWidgetTimelines(snapshot, { formatters, canUsePlusWidgets })
      );
    } catch {
      // The records are unaffected, and the next change or launch publishes again.
    }
  }

  const schedulePublication = useDebouncedCallback(publishSnapshot, DEBOUNCE_MS);

  useEffect(() => {
    schedulePublication();
  }, [schedulePublication, records, today, themeId, formatters, canUsePlusWidgets]);

  // Timers stop in the background, which is when the widgets become visible.
  useAppStateChange('background', publishSnapshot);

  return null;
}
