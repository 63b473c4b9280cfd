import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import {
  answerAbsence,
  recordOpenedDay,
  reopenAbsence,
  saveEstimate,
} from '../../src/actions/absences';
import { createEmptyRecords } from '../../src/storage';
import { applyAction } from '../support/store';

const MOMENT = { at: '2027-01-21T12:00:00.000Z', day: '2027-01-21', time: '12:00' };
const ABSENCE = { from: '2027-01-07', to: '2027-01-20' };
const ANSWER = { id: 'estimate', moment: MOMENT, absence: ABSENCE, cansPerDay: 6 };

const recordsBeforeReturn = createSampleRecords('2027-01-06');
const recordsOnReturn = applyAction(recordsBeforeReturn, recordOpenedDay, MOMENT.day);
const answeredRecords = applyAction(recordsOnReturn, answerAbsence, ANSWER);

describe('recordOpenedDay', () => {
  test('writes nothing before there is a plan', () => {
    expect(recordOpenedDay(createEmptyRecords(), MOMENT.day)).toBeNull();
  });

  test('writes once a day', () => {
    expect(recordOpenedDay(recordsOnReturn, MOMENT.day)).toBeNull();
  });
});

describe('answerAbsence', () => {
  test("stores one estimate with the usual drink's caffeine", () => {
    expect(answeredRecords.estimates).toEqual([
      { id: 'estimate', at: MOMENT.at, ...ABSENCE, cansPerDay: 6, caffeineMgPerCan: 160 },
    ]);
  });

  test('an answer of none closes the absence without an estimate', () => {
    const records = applyAction(recordsOnReturn, answerAbsence, { ...ANSWER, cansPerDay: 0 });
    expect(records).toMatchObject({ activity: { absences: [] }, estimates: [] });
  });

  test('a second answer to the same absence is ignored', () => {
    expect(answerAbsence(answeredRecords, { ...ANSWER, id: 'second' })).toBeNull();
  });

  test('works when the launch failed to store the absence', () => {
    expect(applyAction(recordsBeforeReturn, answerAbsence, ANSWER)).toEqual(answeredRecords);
  });
});

test('reopenAbsence reverts an answer', () => {
  expect(applyAction(answeredRecords, reopenAbsence, ANSWER)).toEqual(recordsOnReturn);
});

test('saveEstimate keeps the estimates in date order', () => {
  const earlierEstimate = {
    ...answeredRecords.estimates[0],
    id: 'earlier',
    from: '2027-01-01',
    to: '2027-01-04',
  };
  const { estimates } = applyAction(answeredRecords, saveEstimate, earlierEstimate);
  expect(estimates.map(estimate => estimate.id)).toEqual(['earlier', 'estimate']);
});
