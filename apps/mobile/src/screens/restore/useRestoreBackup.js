import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useToast } from '../../context/ToastContext';
import { useConfirm } from '../../hooks/useConfirm';
import { pickBackup } from '../../storage';
import { describeBackupError } from './describeBackupError';
import { RestoreSheet } from './RestoreSheet';

/**
 * Returns `startRestore()`, which picks a file and previews it.
 * It resolves with the restored records, or with null if the user cancels.
 */
export function useRestoreBackup() {
  const { files } = useServices();
  const { openSheet } = useSheets();
  const { showToast } = useToast();
  const requestConfirmation = useConfirm();

  async function pickValidBackup() {
    try {
      return await pickBackup(files);
    } catch (error) {
      const prompt = { ...describeBackupError(error), confirmLabel: 'Choose another file' };
      return (await requestConfirmation(prompt)) ? pickValidBackup() : null;
    }
  }

  return async function startRestore() {
    const backup = await pickValidBackup();
    if (!backup || !(await openSheet(RestoreSheet, { backup }))) return null;
    showToast({ message: 'Your backup is restored.' });
    return backup.records;
  };
}
