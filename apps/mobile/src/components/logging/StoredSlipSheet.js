import { useEffect } from 'react';

import { editLog, findLog } from '../../actions/logs';
import { useStoreState } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useStoredDrink } from '../../hooks/useDrinks';
import { SlipSheet } from './SlipSheet';

/** The `SlipSheet` of a log that is already stored. It closes if the log is undone. */
export function StoredSlipSheet({ log, onClose }) {
  const commit = useCommit();
  const drink = useStoredDrink(log.drinkId);
  const isUndone = useStoreState(state => !findLog(state.records, log.id));

  useEffect(() => {
    if (isUndone) onClose();
  }, [isUndone, onClose]);

  return (
    <SlipSheet
      log={log}
      drink={drink}
      onSave={edits => commit(editLog, { id: log.id, ...edits })}
      onClose={onClose}
    />
  );
}
