import {
  appendCoachMessages,
  clearCoachMessages,
  markReplyReported,
} from '../../src/actions/coach';

const MOMENT = { at: '2027-01-06T12:00:00.000Z', day: '2027-01-06', time: '12:00' };
const STORED_REPLY = { id: 'stored', ...MOMENT, role: 'coach', text: 'Hello', reported: false };
const RECORDS = { plan: { id: 'plan' }, coachMessages: [STORED_REPLY] };
const EXCHANGE = {
  planId: 'plan',
  moment: { ...MOMENT, at: '2027-01-06T13:00:00.000Z' },
  messages: [
    { id: 'question', role: 'user', text: 'Help' },
    { id: 'reply', role: 'coach', text: 'Breathe' },
  ],
};

function listInstants(change) {
  return change.put.coachMessages.map(({ at }) => at);
}

test('a reply is ordered after its message', () => {
  expect(listInstants(appendCoachMessages(RECORDS, EXCHANGE))).toEqual([
    '2027-01-06T13:00:00.000Z',
    '2027-01-06T13:00:00.001Z',
  ]);
});

test('new messages are ordered last after the clock has been set back', () => {
  const moment = { ...MOMENT, at: '2027-01-06T09:00:00.000Z' };
  expect(listInstants(appendCoachMessages(RECORDS, { ...EXCHANGE, moment }))).toEqual([
    '2027-01-06T12:00:00.001Z',
    '2027-01-06T12:00:00.002Z',
  ]);
});

test('a reply that arrives after all data was deleted is not stored', () => {
  expect(appendCoachMessages({ plan: null, coachMessages: [] }, EXCHANGE)).toBeNull();
});

test('reporting marks the reply', () => {
  expect(markReplyReported(RECORDS, 'stored')).toEqual({
    put: { coachMessages: [{ ...STORED_REPLY, reported: true }] },
  });
});

test('reporting does not recreate a cleared reply', () => {
  expect(markReplyReported({ coachMessages: [] }, 'stored')).toBeNull();
});

test('clearing removes every message', () => {
  expect(clearCoachMessages(RECORDS)).toEqual({ remove: { coachMessages: ['stored'] } });
});
