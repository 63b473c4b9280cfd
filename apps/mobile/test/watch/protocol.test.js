import { createMoment, createSnapshot } from '@dwindle/taper';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_BATCH_SIZE, projectDay } from '../../dev/watch/watchRecords';
import { createEmptyRecords } from '../../src/storage';
import { THEMES } from '../../src/styles';
import { getBreathPhase } from '../../src/utils/breathing';
import { createFormatters } from '../../src/utils/format';
import { parseActionBatch, serializeWatchState } from '../../src/watch/protocol';
import { createExampleRecords, TODAY } from '../support/exampleRecords';
import batch from './examples/batch.json';
import breaths from './examples/breaths.json';
import emptyState from './examples/emptyState.json';
import moments from './examples/moments.json';
import projections from './examples/projections.json';
import state from './examples/state.json';

function createState(records) {
  const formatters = createFormatters({ languageTag: 'en-GB', regionCode: 'GB' }, 'GBP', TODAY);
  const snapshot = createSnapshot(records, TODAY, THEMES.peach);
  return JSON.parse(serializeWatchState(snapshot, records, formatters));
}

function createReceipts(count, at) {
  return Array.from({ length: count }, (_, index) => ({ id: `${at}-${index}`, at }));
}

describe('the state for the watch', () => {
  test('matches the example', () => {
    const watchReceipts = [{ id: 'confirmed-can', at: '2027-01-18T08:15:00.000Z' }];
    expect(createState({ ...createExampleRecords(), watchReceipts })).toEqual(state);
  });

  test('matches the empty example without a plan', () => {
    expect(createState(createEmptyRecords())).toEqual(emptyState);
  });

  test('confirms the whole latest batch however many receipts precede it', () => {
    const latestReceipts = createReceipts(MAX_BATCH_SIZE, '2027-01-18T12:00:00.000Z');
    const watchReceipts = [...createReceipts(1000, '2027-01-10T12:00:00.000Z'), ...latestReceipts];
    const { confirmedIds } = createState({ ...createExampleRecords(), watchReceipts });
    expect(confirmedIds).toEqual(expect.arrayContaining(latestReceipts.map(({ id }) => id)));
  });
});

describe('parseActionBatch', () => {
  test('accepts every action of the example', () => {
    expect(parseActionBatch(JSON.stringify(batch))).toEqual(batch.actions);
  });

  test('keeps the valid actions beside an invalid one', () => {
    const [action] = batch.actions;
    const invalidAction = { ...action, moment: { ...action.moment, day: '18/01/2027' } };
    const json = JSON.stringify({ ...batch, actions: [invalidAction, null, action] });
    expect(parseActionBatch(json)).toEqual([action]);
  });

  test.each([
    ['a missing payload', undefined],
    ['truncated JSON', '{"version":1,"act'],
    ['null', 'null'],
    ['a batch without actions', '{"version":1}'],
    ['another protocol version', JSON.stringify({ ...batch, version: 2 })],
  ])('finds no actions in %s', (title, json) => {
    expect(parseActionBatch(json)).toEqual([]);
  });
});

test('the Swift messages declare exactly the fields of the examples', () => {
  const source = readFileSync(
    path.join(__dirname, '../../targets/watch/Model/Messages.swift'),
    'utf8'
  );
  const swiftFields = source.match(/(?<=^ {2}(let|var) )\w+(?=:)/gm);
  const exampleFields = JSON.stringify([state, batch]).match(/(?<=")\w+(?=":)/g);
  expect(new Set(swiftFields)).toEqual(new Set(exampleFields));
});

test.each(moments)(
  'the phone also puts $expected.at on $expected.day',
  ({ dayStartHour, expected }) => {
    expect(createMoment(new Date(expected.at), dayStartHour)).toEqual(expected);
  }
);

test.each(breaths)('the phone also shows $label at second $second', ({ second, label }) => {
  expect(getBreathPhase(second).label).toBe(label);
});

test.each(projections)('on the stand-in watch, $title', ({ queuedDays, day, expected }) => {
  const queue = queuedDays.map(queuedDay => ({ drink: {}, moment: { day: queuedDay } }));
  expect(projectDay({ state, queue }, day)).toEqual(expected && expect.objectContaining(expected));
});
