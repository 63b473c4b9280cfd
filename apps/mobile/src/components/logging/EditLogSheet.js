import { applyLogEdits } from '../../actions/logs';
import { useRecords } from '../../context/StoreContext';
import { useStoredDrink } from '../../hooks/useDrinks';
import { AppText, Button, IconButton, Sheet } from '../common';
import { DrinkHeading } from './DrinkHeading';
import { LogImpact } from './LogImpact';
import { MomentPicker } from './MomentPicker';
import { PortionPicker } from './PortionPicker';
import { TriggerFields } from './TriggerFields';
import { useLogDraft } from './useLogDraft';
import { useTriggerDraft } from './useTriggerDraft';

/** Edits or deletes a stored log. `onSave(edits)` and `onDelete()` resolve with true on success. */
export function EditLogSheet({ log, onSave, onDelete, onClose }) {
  const plan = useRecords('plan');
  const drink = useStoredDrink(log.drinkId);
  const logDraft = useLogDraft(log.portion);
  const triggerDraft = useTriggerDraft(log, onClose);

  const edits = {
    portion: logDraft.portion,
    moment: logDraft.chosenMoment ?? log,
    trigger: triggerDraft.trigger,
    note: triggerDraft.note,
  };
  const editedLog = applyLogEdits(plan, log, edits);
  const isInvalid = logDraft.isInFuture || triggerDraft.isNoteTooLong;

  async function saveEdits() {
    if (await onSave(edits)) onClose();
  }

  async function deleteAndClose() {
    if (await onDelete()) onClose();
  }

  return (
    <Sheet
      label="Edit log"
      footer={<Button label="Save changes" disabled={isInvalid} onPress={saveEdits} />}
      onClose={triggerDraft.dismissSheet}
    >
      <DrinkHeading drink={{ ...drink, caffeineMg: log.caffeineMg / log.portion }}>
        <IconButton icon="trash-outline" tone="red" label="Delete log" onPress={deleteAndClose} />
      </DrinkHeading>
      <PortionPicker value={logDraft.portion} onChange={logDraft.setPortion} />
      <MomentPicker
        moment={editedLog}
        isInFuture={logDraft.isInFuture}
        onChange={logDraft.setChosenMoment}
      />
      <LogImpact log={editedLog} />
      <AppText variant="bodyStrong">What set it off?</AppText>
      <TriggerFields draft={triggerDraft} />
    </Sheet>
  );
}
