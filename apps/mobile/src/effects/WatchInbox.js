import { useEffect } from 'react';

import { findLog } from '../actions/logs';
import { clearTriggerRequest, receiveWatchActions } from '../actions/watch';
import { StoredSlipSheet } from '../components/logging/StoredSlipSheet';
import { useServices } from '../context/ServicesContext';
import { useSheets } from '../context/SheetContext';
import { useRecords, useStore } from '../context/StoreContext';
import { useCommit } from '../hooks/useCommit';
import { parseActionBatch } from '../watch/protocol';
import { useUnpromptedSheet } from './useUnpromptedSheet';

function useIncomingActions() {
  const { clock, watch } = useServices();
  const commit = useCommit();

  useEffect(() => {
    return watch.subscribe(json => {
      const receivedAt = clock.getNow().toISOString();
      commit(receiveWatchActions, { actions: parseActionBatch(json), receivedAt });
    });
  }, [clock, watch, commit]);
}

function useTriggerPrompt() {
  const store = useStore();
  const commit = useCommit();
  const { openSheet } = useSheets();
  const logId = useRecords('watchReceipts').find(receipt => receipt.needsTrigger)?.id;

  useUnpromptedSheet(logId, 0, async () => {
    const log = findLog(store.getState().records, logId);
    if (log && log.trigger === null) await openSheet(StoredSlipSheet, { log });
    commit(clearTriggerRequest, logId);
  });
}

/** Stores the watch's actions and asks for the triggers of its slips. SnapshotPublisher confirms them. */
export function WatchInbox() {
  useIncomingActions();
  useTriggerPrompt();
  return null;
}
