import { createMoment } from '@dwindle/taper';
import { useState } from 'react';

import { Button, ErrorNote, Note, Sheet } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';
import { useLongTask } from '../../hooks/useLongTask';
import { restoreBackup } from '../../storage';
import { BackupContents } from './BackupContents';

/** Returns what a restore would overwrite, or null on a new install. */
function describeLoss({ status, records }, backup, { formatCount }) {
  if (status === 'failed') return 'This replaces the data that Dwindle could not open.';
  if (!records.plan) return null;

  const backupLogIds = new Set(backup.records.drinkLogs.map(log => log.id));
  const lostLogCount = records.drinkLogs.filter(log => !backupLogIds.has(log.id)).length;
  if (lostLogCount === 0) return 'This replaces all of Dwindle’s data on this phone.';
  const lostLogs = formatCount(lostLogCount, 'drink log');
  return `This replaces all of Dwindle’s data on this phone, including ${lostLogs} that the backup does not have.`;
}

/** Previews a parsed `backup`, and closes with true once it has been restored. */
export function RestoreSheet({ backup, onClose }) {
  const store = useStore();
  const { photos } = useServices();
  const formatters = useFormat();
  // A snapshot, so that the comparison does not change while the sheet slides away.
  const [storeState] = useState(store.getState);
  const [lossWarning] = useState(() => describeLoss(storeState, backup, formatters));
  const [storeBackup, isRestoring] = useLongTask(() => restoreBackup(backup, store, photos));
  const [hasFailed, setHasFailed] = useState(false);
  const exported = createMoment(new Date(backup.exportedAt));

  async function confirmRestore() {
    setHasFailed(false);
    try {
      await storeBackup();
      onClose(true);
    } catch {
      setHasFailed(true);
    }
  }

  function cancelRestore() {
    if (!isRestoring) onClose(false);
  }

  const footer = (
    <>
      {hasFailed ? (
        <ErrorNote>
          The backup could not be stored, so nothing has changed. Free up some storage and try
          again.
        </ErrorNote>
      ) : (
        lossWarning && (
          <Note icon="warning-outline" tone="amber">
            {lossWarning}
          </Note>
        )
      )}
      <Button
        label={lossWarning ? 'Replace and restore' : 'Restore'}
        isLoading={isRestoring}
        onPress={confirmRestore}
      />
      <Button label="Cancel" variant="secondary" disabled={isRestoring} onPress={cancelRestore} />
    </>
  );

  return (
    <Sheet
      title="Restore this backup?"
      subtitle={`Saved on ${formatters.formatLongDay(exported.day)} at ${formatters.formatTime(exported.time)}`}
      footer={footer}
      onClose={cancelRestore}
    >
      <BackupContents
        records={backup.records}
        currentRecords={storeState.records.plan ? storeState.records : null}
      />
    </Sheet>
  );
}
