import { useEffect, useEffectEvent, useRef } from 'react';

import { useProgress } from '../hooks/useProgress';
import { useSavingsDecrease } from '../hooks/useSavingsDecrease';
import { getNextDecrease } from '../utils/savingsDecrease';

/** Stores the cause of each decrease of the savings total, which the records alone do not show. */
export function SavingsDecreaseTracker() {
  const progress = useProgress();
  const previousProgress = useRef(null);
  const [decrease, setDecrease] = useSavingsDecrease();

  const trackChange = useEffectEvent((previous, current) => {
    const nextDecrease = getNextDecrease(decrease, previous, current);
    if (nextDecrease !== decrease) setDecrease(nextDecrease);
  });

  useEffect(() => {
    trackChange(previousProgress.current, progress);
    previousProgress.current = progress;
  }, [progress]);

  return null;
}
