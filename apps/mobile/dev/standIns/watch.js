import { createMoment } from '@dwindle/taper';

import { createId } from '../../src/utils/ids';
import { PROTOCOL_VERSION } from '../../src/watch/protocol';
import { EMPTY_WATCH_RECORDS, MAX_BATCH_SIZE, receiveState } from '../watch/watchRecords';

/**
 * A watch and its connection. It exchanges the real JSON messages, keeps its records in the dev
 * value `watchRecords`, and is out of range while the dev value `isWatchUnreachable` is set.
 */
export function createWatchStandIn(devState) {
  let phoneListener = null;
  let latestStateJson = null;

  function getRecords() {
    return devState.getValue('watchRecords') ?? EMPTY_WATCH_RECORDS;
  }

  function sendQueue() {
    if (devState.getValue('isWatchUnreachable') || !phoneListener) return;
    const actions = getRecords().queue.slice(0, MAX_BATCH_SIZE);
    const json = JSON.stringify({ version: PROTOCOL_VERSION, actions });
    // The real watch sends each batch twice: as a live message and as a background transfer.
    phoneListener(json);
    phoneListener(json);
  }

  function deliverState() {
    if (devState.getValue('isWatchUnreachable') || !latestStateJson) return;
    const previousRecords = getRecords();
    const records = receiveState(previousRecords, JSON.parse(latestStateJson));
    devState.setValue('watchRecords', records);
    if (records.queue.length < previousRecords.queue.length) sendQueue();
  }

  devState.subscribe(name => {
    if (name !== 'isWatchUnreachable') return;
    deliverState();
    sendQueue();
  });

  return {
    sendState(json) {
      latestStateJson = json;
      deliverState();
    },
    subscribe(listener) {
      phoneListener = listener;
      sendQueue();
      return () => {
        phoneListener = null;
      };
    },
    /** Queues an action at `date`: one can of `favorite`, a `craving`, or both. */
    enqueueAction({ favorite, craving }, date) {
      const { state, queue } = getRecords();
      if (!state?.plan) return;
      const action = {
        id: createId(),
        planId: state.plan.id,
        moment: createMoment(date, state.plan.dayStartHour),
        drink: favorite && { id: favorite.id, caffeineMg: favorite.caffeineMg },
        craving,
      };
      devState.setValue('watchRecords', { state, queue: [...queue, action] });
      sendQueue();
    },
  };
}
