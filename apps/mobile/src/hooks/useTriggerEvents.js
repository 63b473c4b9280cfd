import { listTriggerEvents } from '@dwindle/taper';
import memoizeOne from 'memoize-one';

import { useRecords } from '../context/StoreContext';

const listTriggerEventsOnce = memoizeOne((drinkLogs, cravings) =>
  listTriggerEvents({ drinkLogs, cravings })
);

/** Returns the result of `listTriggerEvents` for the stored records. */
export function useTriggerEvents() {
  return listTriggerEventsOnce(useRecords('drinkLogs'), useRecords('cravings'));
}
