import { useState } from 'react';

import { useCurrentMoment } from '../../hooks/useCurrentMoment';

/** Holds the portion and time being chosen. `chosenMoment` is null until the time is changed. */
export function useLogDraft(initialPortion) {
  const getCurrentMoment = useCurrentMoment();
  const [portion, setPortion] = useState(initialPortion);
  const [chosenMoment, setChosenMoment] = useState(null);
  const isInFuture = chosenMoment !== null && chosenMoment.at > getCurrentMoment().at;

  return { portion, setPortion, chosenMoment, setChosenMoment, isInFuture };
}
