import { createSnapshot } from '@dwindle/taper';
import { useCallback, useEffect } from 'react';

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

/** Waits for the pending writes, which are visible before they are stored and may still fail. */
async function readStoredRecords(store) {
  let storedRecords;
  await store.commit(records => {
    storedRecords = records;
    return null;
  });
  return storedRecords;
}

/** Sends the snapshot to the widgets and the watch after every change. */
export function SnapshotPublisher() {
  const { watch, widgets } = useServices();
  const store = useStore();
  const records = useStoreState(state => state.records);
  const today = useToday();
  const formatters = useFormat();
  const { canUsePlusWidgets, themeId } = useEntitlements();

  const publishSnapshot = useCallback(async () => {
    try {
      const storedRecords = await readStoredRecords(store);
      const snapshot = createSnapshot(storedRecords, today, THEMES[themeId]);
      watch.sendState(serializeWatchState(snapshot, storedRecords, formatters));
      await widgets.publishTimelines(
        createWidgetTimelines(snapshot, { formatters, canUsePlusWidgets })
      );
    } catch {
      // The records are unaffected, and the next change or launch publishes again.
    }
  }, [store, today, themeId, watch, widgets, formatters, canUsePlusWidgets]);

  useEffect(() => {
    const timeoutId = setTimeout(publishSnapshot, DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [publishSnapshot, records]);

  // Timers stop in the background, which is when the widgets become visible.
  useAppStateChange('background', publishSnapshot);

  return null;
}
