import { getEntitlements } from '../../src/utils/entitlements';

const ACTIVE_GOAL = { id: 'headphones', active: true, completedAt: null };
const EXTRA_GOAL = { id: 'bike', active: false, completedAt: null };
const COMPLETED_GOAL = { id: 'book', active: false, completedAt: '2027-01-05T10:00:00.000Z' };

function createEntitlements(subscriptionState, { theme = 'peach', goals = [] } = {}) {
  return getEntitlements({ subscriptionState, theme, goals });
}

test.each([
  ['none', false],
  ['trial', true],
  ['active', true],
  ['expired', false],
  ['unrecognized', false],
])('in state %s, each paid feature is unlocked: %s', (state, expected) => {
  expect(createEntitlements(state)).toMatchObject({
    isPlus: expected,
    canUseCoach: expected,
    canUseAnalytics: expected,
    canUsePlusWidgets: expected,
    canAddGoalPhoto: expected,
  });
});

describe('themes', () => {
  test('a subscriber gets the stored theme', () => {
    expect(createEntitlements('active', { theme: 'lagoon' }).themeId).toBe('lagoon');
  });

  test('a lapse reverts to the default theme', () => {
    expect(createEntitlements('expired', { theme: 'lagoon' }).themeId).toBe('peach');
  });

  test.each(['neon', 'constructor'])('the unknown theme %s falls back to the default', theme => {
    expect(createEntitlements('active', { theme }).themeId).toBe('peach');
  });

  test('a free user can choose only the default theme', () => {
    const { canUseTheme } = createEntitlements('none');

    expect(['peach', 'lagoon', 'berry', 'dusk'].filter(canUseTheme)).toEqual(['peach']);
  });
});

describe('adding a goal', () => {
  test('a free user can add a first goal', () => {
    expect(createEntitlements('none').canAddGoal).toBe(true);
  });

  test('a free user can add a goal after completing one', () => {
    expect(createEntitlements('none', { goals: [COMPLETED_GOAL] }).canAddGoal).toBe(true);
  });

  test('a free user cannot add a second unfinished goal', () => {
    expect(createEntitlements('none', { goals: [ACTIVE_GOAL] }).canAddGoal).toBe(false);
  });

  test('a trial allows a second unfinished goal', () => {
    expect(createEntitlements('trial', { goals: [ACTIVE_GOAL] }).canAddGoal).toBe(true);
  });
});

describe('existing goals', () => {
  const goals = [ACTIVE_GOAL, EXTRA_GOAL, COMPLETED_GOAL];

  test('a subscriber can edit every goal', () => {
    expect(goals.filter(createEntitlements('active', { goals }).canEditGoal)).toEqual(goals);
  });

  test('a lapse makes only the extra unfinished goals read-only', () => {
    const { canEditGoal } = createEntitlements('expired', { goals });

    expect(goals.filter(canEditGoal)).toEqual([ACTIVE_GOAL, COMPLETED_GOAL]);
  });

  test('a subscriber can activate another unfinished goal', () => {
    const { canActivateGoal } = createEntitlements('active', { goals });

    expect(goals.filter(canActivateGoal)).toEqual([EXTRA_GOAL]);
  });

  test('after a lapse the active goal cannot be switched', () => {
    expect(createEntitlements('expired', { goals }).canActivateGoal(EXTRA_GOAL)).toBe(false);
  });

  test('after a lapse an extra goal can be activated if none is active', () => {
    const entitlements = createEntitlements('expired', { goals: [EXTRA_GOAL, COMPLETED_GOAL] });

    expect(entitlements.canActivateGoal(EXTRA_GOAL)).toBe(true);
  });
});
