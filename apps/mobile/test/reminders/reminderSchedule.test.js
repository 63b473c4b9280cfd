import { applySchedule } from '../../src/reminders/applySchedule';
import { planReminders } from '../../src/reminders/planReminders';
import { createEmptyRecords } from '../../src/storage';

const SETTINGS = { ...createEmptyRecords().settings, notifyCheckIn: true, notifyMilestones: true };
const WEEK_BADGE = { days: 7, day: '2027-01-13' };
const TWO_WEEK_BADGE = { days: 14, day: '2027-01-20' };

let previousSchedule;

/** Plans and applies a schedule at `localTime`, and returns the arguments that the notifier got. */
async function syncScheduleAt(
  localTime,
  { planId = 'plan', nextBadge = WEEK_BADGE, ...fields } = {}
) {
  const now = new Date(localTime);
  const settings = { ...SETTINGS, ...fields };
  const notifier = {
    cancelScheduled: jest.fn(),
    scheduleDaily: jest.fn(),
    scheduleMilestone: jest.fn(),
  };

  previousSchedule = planReminders({ planId, settings, nextBadge, previousSchedule, now });
  await applySchedule(notifier, previousSchedule, now);

  const [checkInTime, checkInOptions] = notifier.scheduleDaily.mock.lastCall ?? [];
  const [milestoneDate, milestoneText] = notifier.scheduleMilestone.mock.lastCall ?? [];
  return { checkInTime, ...checkInOptions, milestoneDate, milestoneText };
}

beforeEach(() => {
  previousSchedule = null;
});

describe('the check-in', () => {
  test('is not scheduled while it is off', async () => {
    const { checkInTime } = await syncScheduleAt('2027-01-06T12:00', { notifyCheckIn: false });

    expect(checkInTime).toBeUndefined();
  });

  test('is delivered today when it is moved before it is due', async () => {
    await syncScheduleAt('2027-01-06T12:00');

    const result = await syncScheduleAt('2027-01-06T19:30', { checkInTime: '21:00' });

    expect(result).toMatchObject({ checkInTime: '21:00', skipsToday: false });
  });

  test('is delivered today when it was switched on after the earlier time', async () => {
    await syncScheduleAt('2027-01-06T20:30');

    const result = await syncScheduleAt('2027-01-06T20:31', { checkInTime: '21:00' });

    expect(result.skipsToday).toBe(false);
  });

  describe('moved later after it was delivered', () => {
    beforeEach(async () => {
      await syncScheduleAt('2027-01-06T12:00');
      await syncScheduleAt('2027-01-06T20:30', { checkInTime: '21:00' });
    });

    test.each(['21:00', '22:00'])('is not delivered again today at %s', async checkInTime => {
      const result = await syncScheduleAt('2027-01-06T20:31', { checkInTime });

      expect(result).toMatchObject({ checkInTime, skipsToday: true });
    });

    test.each(['2027-01-06T21:30', '2027-01-07T08:00'])('is daily again at %s', async now => {
      const result = await syncScheduleAt(now, { checkInTime: '21:00' });

      expect(result.skipsToday).toBe(false);
    });
  });
});

describe('the milestone alert', () => {
  test.each([
    ['23:00', 0, '2027-01-13T09:00'],
    ['01:30', 4, '2027-01-13T11:30'],
    ['08:00', 0, '2027-01-13T18:00'],
    ['08:00', 14, '2027-01-13T18:00'],
    ['15:00', 22, '2027-01-14T01:00'],
  ])('with bedtime %s and dayStartHour %d is at %s', async (bedtime, dayStartHour, expected) => {
    const { milestoneDate } = await syncScheduleAt('2027-01-06T12:00', { bedtime, dayStartHour });

    expect(milestoneDate).toEqual(new Date(expected));
  });

  test('keeps its local time across a clock change', async () => {
    const nextBadge = { days: 7, day: '2027-03-30' };

    const { milestoneDate } = await syncScheduleAt('2027-03-23T12:00', { nextBadge });

    expect(milestoneDate).toEqual(new Date('2027-03-30T09:00+01:00'));
  });

  test('is not scheduled while it is off', async () => {
    const { milestoneDate } = await syncScheduleAt('2027-01-06T12:00', { notifyMilestones: false });

    expect(milestoneDate).toBeUndefined();
  });

  test('is not scheduled when every badge is earned', async () => {
    const { milestoneDate } = await syncScheduleAt('2027-01-06T12:00', { nextBadge: null });

    expect(milestoneDate).toBeUndefined();
  });

  describe('once scheduled for the 7-day badge', () => {
    beforeEach(() => syncScheduleAt('2027-01-06T12:00'));

    test('stays pending when the badge is earned before the waking time', async () => {
      const { milestoneText } = await syncScheduleAt('2027-01-13T00:30', {
        nextBadge: TWO_WEEK_BADGE,
      });

      expect(milestoneText).toContain('The 7-day badge');
    });

    test('moves to the 14-day badge after its delivery', async () => {
      const { milestoneText } = await syncScheduleAt('2027-01-13T09:00', {
        nextBadge: TWO_WEEK_BADGE,
      });

      expect(milestoneText).toContain('The 14-day badge');
    });

    test('is not repeated by a later bedtime', async () => {
      const changes = { nextBadge: TWO_WEEK_BADGE, bedtime: '03:00' };

      const { milestoneDate } = await syncScheduleAt('2027-01-13T10:00', changes);

      expect(milestoneDate).toEqual(new Date('2027-01-20T13:00'));
    });

    test('is not repeated when a back-dated slip delays the badge', async () => {
      const nextBadge = { days: 7, day: '2027-01-14' };

      const { milestoneDate } = await syncScheduleAt('2027-01-13T10:00', { nextBadge });

      expect(milestoneDate).toBeUndefined();
    });

    test('is scheduled again for a new plan', async () => {
      const changes = { planId: 'new-plan', nextBadge: { days: 7, day: '2027-01-20' } };

      const { milestoneDate } = await syncScheduleAt('2027-01-13T10:00', changes);

      expect(milestoneDate).toEqual(new Date('2027-01-20T09:00'));
    });
  });
});
