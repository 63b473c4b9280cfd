import { deriveProgress } from '@dwindle/taper';
import memoizeOne from 'memoize-one';

import { useStore, useStoreState } from '../context/StoreContext';
import { useToday } from '../context/TodayContext';

const deriveProgressOnce = memoizeOne((plan, drinkLogs, skips, estimates, today) =>
  deriveProgress({ plan, drinkLogs, skips, estimates }, today)
);

function selectProgress({ plan, drinkLogs, skips, estimates }, today) {
  return plan && deriveProgressOnce(plan, drinkLogs, skips, estimates, today);
}

/** Returns the result of `deriveProgress` for today, or null before there is a plan. */
export function useProgress() {
  const today = useToday();
  return useStoreState(state => selectProgress(state.records, today));
}

/** Returns `selector(progress)`, and re-renders only when that changes. There must be a plan. */
export function useProgressValue(selector) {
  const today = useToday();
  return useStoreState(state => selector(selectProgress(state.records, today)));
}

/** Returns a getter for event handlers that need the progress right after a commit. */
export function useProgressGetter() {
  const store = useStore();
  const today = useToday();
  return () => selectProgress(store.getState().records, today);
}
