import { getDaySummary, RECENT_PACE_DAY_COUNT } from '@dwindle/taper';

import { AppText, Button, ListCard, ListRow, Note, Sheet } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

function AmountRow({ title, canCount, amount }) {
  const { formatCans, formatMoney } = useFormat();
  const comparison = canCount < 0 ? 'more than usual' : 'avoided';
  return (
    <ListRow
      title={title}
      subtitle={`${formatCans(Math.abs(canCount))} ${comparison}`}
      trailing={<AppText variant="bodyStrong">{formatMoney(amount)}</AppText>}
    />
  );
}

/** Explains the savings total with the user's own figures. */
export function CalculationSheet({ onClose }) {
  const progress = useProgress();
  const { formatCans, formatMoney } = useFormat();
  const today = getDaySummary(progress, progress.today);

  return (
    <Sheet
      title="How this is counted"
      subtitle={`You used to have ${formatCans(progress.dailyBaseline)} a day. Each can fewer saves ${formatMoney(progress.pricePerCan)}, and each can more takes that back.`}
      footer={<Button label="Got it" onPress={onClose} />}
      onClose={onClose}
    >
      <ListCard>
        <AmountRow
          title="Before today"
          canCount={progress.netCansAvoided - today.cansAvoided}
          amount={progress.netSaved - today.saved}
        />
        <AmountRow title="Today so far" canCount={today.cansAvoided} amount={today.saved} />
        <AmountRow title="Saved in all" canCount={progress.cansAvoided} amount={progress.saved} />
      </ListCard>
      <Note icon="hand-left-outline">
        A day is added when it ends. “Skipped one” shows a can early, and never counts it twice.
      </Note>
      <Note icon="pricetag-outline">
        Each day keeps the price it had, and the total never goes below zero.
      </Note>
      <Note icon="calendar-outline">
        Your recent pace is the average of your last {RECENT_PACE_DAY_COUNT} days. The plan’s date
        also counts the smaller weeks ahead.
      </Note>
      <Note icon="gift-outline">What is left after a goal carries over to the next one.</Note>
    </Sheet>
  );
}
