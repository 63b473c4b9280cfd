import { Button, Note, Sheet } from '../../components/common';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useExport } from '../../hooks/useExport';
import { useLongTask } from '../../hooks/useLongTask';

/** Closes with true if the user confirms. */
export function DeleteAllSheet({ onClose }) {
  const { isPlus } = useEntitlements();
  const { exportBackup } = useExport();
  const [saveBackup, isSaving] = useLongTask(exportBackup);

  const footer = (
    <>
      <Button
        label="Save a backup first"
        icon="download-outline"
        variant="secondary"
        isLoading={isSaving}
        onPress={saveBackup}
      />
      <Button
        label="Delete everything"
        icon="trash-outline"
        variant="danger"
        disabled={isSaving}
        onPress={() => onClose(true)}
      />
      <Button label="Cancel" variant="secondary" onPress={() => onClose(false)} />
    </>
  );

  return (
    <Sheet
      title="Delete all data?"
      subtitle="Your plan, logs, goals, photos, badges, Coach chat and reminders will be gone from this phone. This cannot be undone."
      footer={footer}
      onClose={onClose}
    >
      {isPlus && <Note>This does not cancel Plus. You manage that in your store account.</Note>}
    </Sheet>
  );
}
