import { deriveProgress } from '@dwindle/taper';
import { useDeferredValue, useMemo } from 'react';

import { useStoreState } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';

/** Returns `{ drinkLogs, progress }` as they would be with `log` added or replaced. */
export function useLogPreview({ id, day, at, portion, caffeineMg }) {
  // Deferred, so that saving the log does not wait for its preview to be derived again.
  const records = useDeferredValue(useStoreState(state => state.records));
  const today = useToday();

  return useMemo(() => {
    const drinkLogs = records.drinkLogs.filter(log => log.id !== id);
    drinkLogs.push({ id, day, at, portion, caffeineMg });
    return { drinkLogs, progress: deriveProgress({ ...records, drinkLogs }, today) };
  }, [records, today, id, day, at, portion, caffeineMg]);
}
