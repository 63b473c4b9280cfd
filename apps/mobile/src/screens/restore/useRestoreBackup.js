import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useLongTask } from '../../hooks/useLongTask';
import { pickBackup } from '../../storage';
import { describeBackupError } from './describeBackupError';
import { RestoreSheet } from './RestoreSheet';

/**
 * Returns `{ startRestore, isReading }`. `startRestore()` picks a file and previews it.
 * It resolves with the restored records, or with null if the user cancels.
 */
export function useRestoreBackup() {
  const { files } = useServices();
  const { openSheet } = useSheets();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();
  const [readBackup, isReading] = useLongTask(() => pickBackup(files));

  async function pickValidBackup() {
    try {
      return await readBackup();
    } catch (error) {
      const prompt = { ...describeBackupError(error), confirmLabel: 'Choose another file' };
      return (await requestConfirmation(prompt)) ? pickValidBackup() : null;
    }
  }

  async function startRestore() {
    const backup = await pickValidBackup();
    if (!backup || !(await openSheet(RestoreSheet, { backup }))) return null;
    showToast({ message: 'Your backup is restored.' });
    return backup.records;
  }

  return { startRestore, isReading };
}
