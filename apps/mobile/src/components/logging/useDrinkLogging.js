import { getDrinkTitle } from '@dwindle/catalog';
import { getWeekOf, isOverQuota } from '@dwindle/taper';

import { deleteLog, editLog, findLog, logDrink, restoreLog } from '../../actions/logs';
import { useSheets } from '../../context/SheetContext';
import { useStore } from '../../context/StoreContext';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { useProgressGetter } from '../../hooks/useProgress';
import { useUsageCommit } from '../../hooks/useUsageCommit';
import { createId } from '../../utils/ids';
import { EditLogSheet } from './EditLogSheet';
import { PortionSheet } from './PortionSheet';
import { StoredSlipSheet } from './StoredSlipSheet';

/** Returns the flows that add and change logs, with their toasts, undo and the Slip Sheet. */
export function useDrinkLogging() {
  const store = useStore();
  const commitUsage = useUsageCommit();
  const getCurrentMoment = useCurrentMoment();
  const getProgress = useProgressGetter();
  const { openSheet } = useSheets();

  function findStoredLog(id) {
    return findLog(store.getState().records, id);
  }

  function openSlipSheetIfOverQuota(id) {
    const log = findStoredLog(id);
    if (log && isOverQuota(getWeekOf(getProgress(), log.day))) openSheet(StoredSlipSheet, { log });
  }

  async function saveNewLog(input, toastAction) {
    const isSaved = await commitUsage(logDrink, input, {
      message: `Logged ${getDrinkTitle(input.drink)}.`,
      action: toastAction,
      onUndo: () => commitUsage(deleteLog, input.id),
    });
    if (isSaved) openSlipSheetIfOverQuota(input.id);
    return isSaved;
  }

  function openLogEditor(log) {
    const onUndo = () => commitUsage(restoreLog, log);
    return openSheet(EditLogSheet, {
      log,
      onSave: edits =>
        commitUsage(editLog, { id: log.id, ...edits }, { message: 'Log updated.', onUndo }),
      onDelete: () => commitUsage(deleteLog, log.id, { message: 'Log deleted.', onUndo }),
    });
  }

  /** Logs one can now. With `canChangePortion`, the toast also offers the log's editor. */
  function logOneCan(drink, { canChangePortion = false } = {}) {
    const id = createId();
    const portionAction = { label: 'Portion', onPress: () => openLogEditor(findStoredLog(id)) };
    const input = { id, drink, moment: getCurrentMoment() };
    return saveNewLog(input, canChangePortion ? portionAction : undefined);
  }

  /** Resolves with true when a log was stored, and with false when the picker was dismissed. */
  async function openPortionPicker(drink) {
    return Boolean(await openSheet(PortionSheet, { drink, onSave: saveNewLog }));
  }

  return { logOneCan, openPortionPicker, openLogEditor };
}
