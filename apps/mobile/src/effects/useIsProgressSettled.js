import { hasOpenAbsence } from '@dwindle/taper';

import { useRecords } from '../context/StoreContext';
import { useCurrentToast } from '../context/ToastContext';
import { useProgress } from '../hooks/useProgress';

/** False without a plan, and while an undo or an unanswered absence can still lower the progress. */
export function useIsProgressSettled() {
  const progress = useProgress();
  const activity = useRecords('activity');
  const isUndoOpen = Boolean(useCurrentToast()?.onUndo);

  return progress !== null && !isUndoOpen && !hasOpenAbsence(activity, progress.today);
}
