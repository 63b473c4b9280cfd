import { getDeficit } from '@dwindle/taper';

import { addSkip, deleteSkip } from '../actions/skips';
import { useToast } from '../context/ToastContext';
import { createId } from '../utils/ids';
import { useCommit } from './useCommit';
import { useCurrentMoment } from './useCurrentMoment';
import { useFormat } from './useFormat';
import { useGoals } from './useGoals';
import { useProgress } from './useProgress';

const ALL_COUNTED_MESSAGE = 'Today’s usual cans are all counted. Skipping still helps.';

/** Returns the money that one more skip adds today, such as '+£2.50', or null if no can is left. */
export function useSkipAmountText() {
  const { skippableCans, pricePerCan } = useProgress();
  const { formatMoney } = useFormat();
  return skippableCans > 0 ? `+${formatMoney(skippableCans * pricePerCan)}` : null;
}

function describeDestination(progress, allocation) {
  if (getDeficit(progress, allocation) > 0) return 'toward making up for extra cans';
  return allocation.activeGoal ? `toward ${allocation.activeGoal.name}` : 'saved';
}

/** Returns `recordSkip(id?)`, which stores a skip and shows its amount in a toast with undo. */
export function useSkip() {
  const progress = useProgress();
  const allocation = useGoals();
  const amountText = useSkipAmountText();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const { showToast } = useToast();

  return async function recordSkip(id = createId()) {
    if (amountText === null) {
      showToast({ message: ALL_COUNTED_MESSAGE });
      return;
    }

    const pendingWrite = commit(addSkip, { id, moment: getCurrentMoment() });
    showToast({
      message: `Skipped. ${amountText} ${describeDestination(progress, allocation)}.`,
      onUndo: () => commit(deleteSkip, id),
    });
    await pendingWrite;
  };
}
