import { useToast } from '../context/ToastContext';
import { useCommit } from './useCommit';
import { useFormat } from './useFormat';
import { useProgressGetter } from './useProgress';

/**
 * Returns `commitUsage(action, input, toast)`, a `commit` for changes to past usage. Those can add
 * or lift a hold, in which case the toast also announces this week's new quota.
 */
export function useUsageCommit() {
  const commit = useCommit();
  const getProgress = useProgressGetter();
  const { formatCans } = useFormat();
  const { showToast } = useToast();

  return function commitUsage(action, input, toast = {}) {
    const previousQuota = getProgress().currentWeek.quota;
    const pendingWrite = commit(action, input);
    const { quota } = getProgress().currentWeek;

    const quotaMessage =
      quota !== previousQuota && `This week’s budget is now ${formatCans(quota)}.`;
    const message = [toast.message, quotaMessage].filter(Boolean).join(' ');
    if (message) showToast({ ...toast, message });
    return pendingWrite;
  };
}
