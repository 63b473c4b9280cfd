import { findReachedGoal, getDeficit, hasOpenAbsence } from '@dwindle/taper';

import { IconButton, ListCard, ListRow } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { useProgress } from '../../hooks/useProgress';
import { useSavingsDecrease } from '../../hooks/useSavingsDecrease';

function describeCause({ kind, day }, { dailyBaseline }, { formatCans, formatDay }) {
  const usualCans = formatCans(dailyBaseline);
  const textByKind = {
    cancelledSkip: `A can logged on ${formatDay(day)} replaced one that you had skipped.`,
    overBaseline: `On ${formatDay(day)} you had more than your usual ${usualCans}.`,
    earlierLog: `More was logged for ${formatDay(day)}, which had been counted already.`,
    estimate: 'The days you were away counted as no cans until you gave an estimate.',
    baseline: `Everything was recounted from your usual ${usualCans} a day.`,
    price: 'It was recounted with your new price.',
  };
  return textByKind[kind];
}

/** Explains a total that fell, a deficit, and a reached goal that is not completed yet. */
export function SavingsNotes() {
  const progress = useProgress();
  const allocation = useGoals();
  const formatters = useFormat();
  const [decrease, setDecrease] = useSavingsDecrease();
  const isAbsenceOpen = hasOpenAbsence(useRecords('activity'), useToday());

  const decreaseAmount = decrease ? decrease.previousSaved - progress.saved : 0;
  const deficit = getDeficit(progress, allocation);
  const isCompletionBlocked = isAbsenceOpen && findReachedGoal(allocation) !== null;
  if (decreaseAmount <= 0 && deficit === 0 && !isCompletionBlocked) return null;

  return (
    <ListCard>
      {decreaseAmount > 0 && (
        <ListRow
          title={`Your total is down by ${formatters.formatMoney(decreaseAmount)}`}
          subtitle={describeCause(decrease.cause, progress, formatters)}
          trailing={
            <IconButton
              icon="close"
              label="Hide this note"
              isPlain
              onPress={() => setDecrease(null)}
            />
          }
        />
      )}
      {deficit > 0 && (
        <ListRow
          title={`${formatters.formatMoney(deficit)} to make up first`}
          subtitle="More came off than the jar held. After that it fills again."
        />
      )}
      {isCompletionBlocked && (
        <ListRow
          title="One question before we celebrate"
          subtitle="The days you were away count as no cans. Answer “About how many a day?” on Today."
        />
      )}
    </ListCard>
  );
}
