import { deriveGoals } from '@dwindle/taper';
import { useMemo } from 'react';

import { useRecords } from '../context/StoreContext';
import { useProgress } from './useProgress';

/** Returns the result of `deriveGoals` for today's savings total. */
export function useGoals() {
  const storedGoals = useRecords('goals');
  const totalSaved = useProgress()?.saved ?? 0;
  return useMemo(() => deriveGoals(storedGoals, totalSaved), [storedGoals, totalSaved]);
}
