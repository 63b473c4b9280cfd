import { getDrinkTitle } from '@dwindle/catalog';
import { getWeekOf } from '@dwindle/taper';

import { useFormat } from '../../hooks/useFormat';
import { CanIcon } from '../CanIcon';
import { Button, ListCard, ListRow, Sheet } from '../common';
import { PlanAdjustmentCard } from './PlanAdjustmentCard';
import { TriggerFields } from './TriggerFields';
import { useLogPreview } from './useLogPreview';
import { useTriggerDraft } from './useTriggerDraft';

/**
 * Asks for the trigger of `log`, stored or not, and shows its effect on the plan. Closes with true
 * once `onSave({ trigger, note })` resolves with true. `children` go below the drink.
 */
export function SlipSheet({ log, drink, secondaryButton, onSave, onClose, children }) {
  const { formatNumber, formatPortionCans } = useFormat();
  const { progress } = useLogPreview(log);
  const draft = useTriggerDraft(log, onClose);

  const week = getWeekOf(progress, log.day);
  const weekName = week === progress.currentWeek ? 'this week' : `in week ${week.index}`;
  const quotaText = week.quota > 0 ? ` of ${formatNumber(week.quota)}` : '';
  const total = `${formatNumber(week.used)}${quotaText} ${weekName}`;

  async function saveTrigger() {
    if (await onSave({ trigger: draft.trigger, note: draft.note })) onClose(true);
  }

  const footer = (
    <>
      <Button label="Save and carry on" disabled={draft.isNoteTooLong} onPress={saveTrigger} />
      {secondaryButton}
    </>
  );

  return (
    <Sheet
      title="That happens."
      subtitle="What set this one off?"
      footer={footer}
      onClose={draft.dismissSheet}
    >
      <ListCard>
        <ListRow
          leading={<CanIcon drink={drink} />}
          title={getDrinkTitle(drink)}
          maxTitleLineCount={2}
          subtitle={`${formatPortionCans(log.portion)} · makes ${total}`}
        />
      </ListCard>
      {children}
      <TriggerFields draft={draft} />
      <PlanAdjustmentCard progress={progress} day={log.day} />
    </Sheet>
  );
}
