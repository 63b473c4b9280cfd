import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, Note, SectionHeader } from '../../components/common';
import { useSheets } from '../../context/SheetContext';
import { useDeleteAll } from '../../hooks/useDeleteAll';
import { useExport } from '../../hooks/useExport';
import { useLongTask } from '../../hooks/useLongTask';
import { useRestoreBackup } from '../restore/useRestoreBackup';
import { DeleteAllSheet } from './DeleteAllSheet';

export function DataSettings() {
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const { exportBackup, exportLogsCsv } = useExport();
  const [saveBackup, isSavingBackup] = useLongTask(exportBackup);
  const [saveLogs, isSavingLogs] = useLongTask(exportLogsCsv);
  const { startRestore, isReading } = useRestoreBackup();
  const deleteAll = useDeleteAll();

  async function confirmDeleteAll() {
    if (await openSheet(DeleteAllSheet)) await deleteAll();
  }

  async function restoreAndOpenToday() {
    const records = await startRestore();
    // A reset remounts the tabs, whose state refers to the replaced records.
    if (records?.plan) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  return (
    <>
      <SectionHeader title="Your data" />
      <Note icon="lock-closed-outline">
        It is only on this phone. Save a backup before you change phones.
      </Note>
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Save a backup"
          subtitle="Everything, goal photos included"
          isLoading={isSavingBackup}
          onPress={saveBackup}
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore a backup"
          subtitle="You see what is in it first"
          isLoading={isReading}
          onPress={restoreAndOpenToday}
        />
        <ListRow
          icon="grid-outline"
          title="Export logs"
          subtitle="A CSV file for spreadsheets"
          isLoading={isSavingLogs}
          onPress={saveLogs}
        />
        <ListRow
          icon="trash-outline"
          tone="red"
          title="Delete all data"
          onPress={confirmDeleteAll}
        />
      </ListCard>
    </>
  );
}
