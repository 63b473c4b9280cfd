import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/StoreContext';
import { useToast } from '../context/ToastContext';
import { createBackup, salvageRecords, serializeLogsCsv } from '../storage';
import { useCurrentMoment } from './useCurrentMoment';
import { useProgressGetter } from './useProgress';

const MIME_TYPES = { json: 'application/json', csv: 'text/csv' };

const MESSAGE_BY_ERROR_CODE = {
  oversized: 'The backup would be too large to restore. Remove some goal photos and try again.',
  unavailable: 'Nothing could be read just now. Restart your phone and try again.',
};
const DEFAULT_ERROR_MESSAGE = 'The file could not be made. Free up some storage and try again.';

/** Returns functions that each create a file and open the share sheet, or show why they could not. */
export function useExport() {
  const { files, photos, sharing, storage } = useServices();
  const store = useStore();
  const getCurrentMoment = useCurrentMoment();
  const getProgress = useProgressGetter();
  const { showToast } = useToast();

  async function exportFile(baseName, extension, createText) {
    const { at, day } = getCurrentMoment();
    const fileName = `dwindle-${baseName}-${day}.${extension}`;
    try {
      const uri = await files.writeExport(fileName, await createText(at));
      await sharing.shareFile({ uri, fileName, mimeType: MIME_TYPES[extension] });
    } catch (error) {
      const message = MESSAGE_BY_ERROR_CODE[error.code] ?? DEFAULT_ERROR_MESSAGE;
      showToast({ message, isError: true });
    }
  }

  function exportBackup() {
    const { records } = store.getState();
    return exportFile('backup', 'json', exportedAt =>
      createBackup({ records, exportedAt }, photos)
    );
  }

  function exportSalvagedBackup() {
    return exportFile('recovered', 'json', async exportedAt =>
      createBackup({ ...(await salvageRecords(storage)), exportedAt }, photos)
    );
  }

  function exportLogsCsv() {
    const { records } = store.getState();
    return exportFile('logs', 'csv', () => serializeLogsCsv(records, getProgress().slipLogIds));
  }

  return { exportBackup, exportSalvagedBackup, exportLogsCsv };
}
