import { deriveProgress } from '@dwindle/taper';

import { createSampleRecords } from '../../dev/samples/createSampleRecords';
import { awardBadges, findUncelebratedBadge, markBadgeCelebrated } from '../../src/actions/badges';
import { createEmptyRecords } from '../../src/storage';

const TODAY = '2027-01-20';
const EARNED_AT = '2027-01-20T09:00:00.000Z';
const WEEK_BADGE = { days: 7, earnedAt: '2027-01-13T09:00:00.000Z', earnedDay: '2027-01-13' };
const TWO_WEEK_BADGE = { days: 14, earnedAt: EARNED_AT, earnedDay: TODAY };

function createInput(records) {
  return { progress: deriveProgress(records, TODAY), earnedAt: EARNED_AT };
}

function awardSampleBadges(sampleOptions) {
  const records = createSampleRecords(TODAY, sampleOptions);
  return awardBadges(records, createInput(records));
}

test('a new badge is stored beside the earlier ones', () => {
  expect(awardSampleBadges({ dayCount: 14, badges: [WEEK_BADGE] })).toEqual({
    set: { badges: [WEEK_BADGE, TWO_WEEK_BADGE] },
  });
});

test('a badge that is stored late keeps the day on which it was earned', () => {
  const change = awardSampleBadges({ dayCount: 9, badges: [] });
  expect(change.set.badges).toMatchObject([{ days: 7, earnedDay: '2027-01-18' }]);
});

test('a stored badge stays when a back-dated slip lowers the badge days', () => {
  expect(awardSampleBadges({ dayCount: 7, dailyUsage: [15], badges: [WEEK_BADGE] })).toBeNull();
});

test('no badge is written into records that were deleted in the meantime', () => {
  const input = createInput(createSampleRecords(TODAY, { dayCount: 14 }));
  expect(awardBadges(createEmptyRecords(), input)).toBeNull();
});

describe('two badges earned at once', () => {
  const records = { badges: [WEEK_BADGE, TWO_WEEK_BADGE], seenNotices: [] };

  test('are celebrated with the higher one', () => {
    expect(findUncelebratedBadge(records)).toBe(TWO_WEEK_BADGE);
  });

  test('are celebrated only once', () => {
    const change = markBadgeCelebrated(records, TWO_WEEK_BADGE);
    expect(findUncelebratedBadge({ ...records, ...change.set })).toBeNull();
  });
});
