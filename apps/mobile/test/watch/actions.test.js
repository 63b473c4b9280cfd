import fc from 'fast-check';

import { deleteLog, findLog } from '../../src/actions/logs';
import { clearTriggerRequest, receiveWatchActions } from '../../src/actions/watch';
import { createEmptyRecords } from '../../src/storage';
import { createExampleRecords } from '../support/exampleRecords';
import { applyAction } from '../support/store';
import batch from './examples/batch.json';

const ACTIONS = Object.fromEntries(batch.actions.map(action => [action.id, action]));

function receiveActions(actions, records = createExampleRecords([])) {
  return applyAction(records, receiveWatchActions, {
    actions,
    receivedAt: '2027-02-10T12:00:00.000Z',
  });
}

function listIds(events) {
  return events.map(event => event.id).sort();
}

function listTriggerRequestIds({ watchReceipts }) {
  return listIds(watchReceipts.filter(receipt => receipt.needsTrigger));
}

test('a can that arrives weeks late is logged at its own time', () => {
  expect(receiveActions([ACTIONS.can]).drinkLogs).toEqual([
    {
      id: 'can',
      drinkId: 'volt',
      at: '2027-01-18T09:40:00.000Z',
      day: '2027-01-18',
      time: '09:40',
      portion: 1,
      caffeineMg: 160,
      cost: 2.5,
      trigger: null,
      note: null,
      origin: 'watch',
    },
  ]);
});

test('a can keeps the caffeine that its drink had at the time', () => {
  const records = createExampleRecords([]);
  const drinks = [{ ...records.drinks[0], caffeineMg: 200 }];
  expect(receiveActions([ACTIONS.can], { ...records, drinks }).drinkLogs[0].caffeineMg).toBe(160);
});

test('a can of a drink that no longer exists is logged as the usual drink', () => {
  const action = { ...ACTIONS.can, drink: { id: 'missing', caffeineMg: 80 } };
  expect(receiveActions([action]).drinkLogs).toMatchObject([{ drinkId: 'volt', caffeineMg: 80 }]);
});

test.each([
  ['resisted', { durationS: 90, outcome: 'resisted', drinkLogId: null }],
  ['left-early', { durationS: 25, outcome: null, drinkLogId: null }],
  ['slipped', { durationS: 90, outcome: 'slipped', drinkLogId: 'slipped' }],
])('the %s example is stored as a craving', (id, expected) => {
  expect(receiveActions([ACTIONS[id]]).cravings).toMatchObject([expected]);
});

test('each action is stored once, however the batches repeat and reorder it', () => {
  const batchesArbitrary = fc.array(fc.array(fc.constantFrom(...batch.actions)));
  fc.assert(
    fc.property(batchesArbitrary, batches => {
      let records = createExampleRecords([]);
      for (const actions of [...batches, batch.actions]) records = receiveActions(actions, records);

      expect(listIds(records.drinkLogs)).toEqual(['can', 'confirmed-can', 'slipped']);
      expect(records.cravings).toHaveLength(3);
      expect(listIds(records.watchReceipts)).toEqual(listIds(batch.actions));
    })
  );
});

test('a deleted log is not recreated when the watch resends it', () => {
  const records = applyAction(receiveActions([ACTIONS.can]), deleteLog, 'can');
  expect(findLog(receiveActions([ACTIONS.can], records), 'can')).toBeUndefined();
});

test('an action that arrives after all data is deleted stores nothing', () => {
  expect(receiveActions(batch.actions, createEmptyRecords())).toEqual(createEmptyRecords());
});

test('an action of a deleted plan does not enter a new plan', () => {
  expect(receiveActions([{ ...ACTIONS.can, planId: 'deleted-plan' }]).drinkLogs).toEqual([]);
});

describe('a trigger request', () => {
  test('is not made for a can that reaches the quota exactly', () => {
    expect(
      listTriggerRequestIds(receiveActions([ACTIONS.can], createExampleRecords([10])))
    ).toEqual([]);
  });

  test('is made only for the can that goes over, when two arrive out of order', () => {
    const records = receiveActions(
      [ACTIONS.can, ACTIONS['confirmed-can']],
      createExampleRecords([10])
    );
    expect(listTriggerRequestIds(records)).toEqual(['can']);
  });

  test('is made for a can that ended a craving within the quota', () => {
    expect(listTriggerRequestIds(receiveActions([ACTIONS.slipped]))).toEqual(['slipped']);
  });

  test('does not return when the watch resends the action', () => {
    const records = applyAction(receiveActions([ACTIONS.slipped]), clearTriggerRequest, 'slipped');
    expect(listTriggerRequestIds(receiveActions([ACTIONS.slipped], records))).toEqual([]);
  });
});
