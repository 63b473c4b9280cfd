import {
  Button,
  EmptyState,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';
import { useStore, useStoreState } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useDeleteAll } from '../../hooks/useDeleteAll';
import { useExport } from '../../hooks/useExport';
import { useLongTask } from '../../hooks/useLongTask';
import { useRestoreBackup } from '../restore/useRestoreBackup';

const EXPLANATION_BY_CODE = {
  corrupt: {
    icon: 'bandage-outline',
    title: 'Part of your data is damaged',
    message:
      'Nothing has been deleted. To carry on, save what is readable and then restore that file.',
  },
  newer: {
    icon: 'arrow-up-circle-outline',
    title: 'Your data is from a newer Dwindle',
    message: 'Nothing has been deleted. Update the app, and everything will be here.',
  },
};

const DEFAULT_EXPLANATION = {
  icon: 'file-tray-outline',
  title: 'Your data could not be opened',
  message: 'Nothing has been deleted. Freeing up storage or restarting your phone often helps.',
};

const START_OVER_PROMPT = {
  title: 'Delete it and start over?',
  message:
    'Your plan, logs and goals will be gone for good, including any that could still be saved.',
  confirmLabel: 'Delete and start over',
  isDestructive: true,
};

/** Shown instead of the navigator while the store's status is 'failed'. */
export function RecoveryScreen() {
  const store = useStore();
  const failureCode = useStoreState(state => state.failure?.code);
  const { showToast } = useToast();
  const { exportSalvagedBackup } = useExport();
  const [saveBackup, isSaving] = useLongTask(exportSalvagedBackup);
  const { startRestore, isReading } = useRestoreBackup();
  const requestConfirmation = useConfirm();
  const deleteAll = useDeleteAll();

  async function retryLoad() {
    await store.load();
    const isError = store.getState().status === 'failed';
    showToast({
      message: isError ? 'It still could not be opened.' : 'Your data is back.',
      isError,
    });
  }

  async function confirmStartOver() {
    if (await requestConfirmation(START_OVER_PROMPT)) await deleteAll();
  }

  return (
    <Screen header={<ScreenHeader title="Dwindle" />}>
      <EmptyState {...(EXPLANATION_BY_CODE[failureCode] ?? DEFAULT_EXPLANATION)}>
        <Button label="Try again" icon="refresh" onPress={retryLoad} />
      </EmptyState>
      <SectionHeader title="If that does not help" />
      <ListCard>
        <ListRow
          icon="download-outline"
          title="Save what is readable"
          subtitle="As a backup file that you can restore"
          isLoading={isSaving}
          onPress={saveBackup}
        />
        <ListRow
          icon="folder-open-outline"
          title="Restore a backup"
          subtitle="You see what is in it first"
          isLoading={isReading}
          onPress={startRestore}
        />
        <ListRow icon="trash-outline" tone="red" title="Start over" onPress={confirmStartOver} />
      </ListCard>
    </Screen>
  );
}
