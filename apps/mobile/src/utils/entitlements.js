import { isGoalCompleted } from '@dwindle/taper';

import { DEFAULT_THEME_ID, THEMES } from '../styles';

export function isPlusState(subscriptionState) {
  return subscriptionState === 'trial' || subscriptionState === 'active';
}

/**
 * Decides what is unlocked. `subscriptionState` is 'none', 'trial', 'active' or 'expired', and
 * `theme` is the id stored in Settings. A lapse changes no record, so resubscribing restores all.
 */
export function getEntitlements({ subscriptionState, theme, goals }) {
  const isPlus = isPlusState(subscriptionState);
  const unfinishedGoals = goals.filter(goal => !isGoalCompleted(goal));
  const hasActiveGoal = unfinishedGoals.some(goal => goal.active);

  function canUseTheme(themeId) {
    return themeId === DEFAULT_THEME_ID || (isPlus && Object.hasOwn(THEMES, themeId));
  }

  return {
    subscriptionState,
    isPlus,
    themeId: canUseTheme(theme) ? theme : DEFAULT_THEME_ID,
    canUseTheme,
    canUseCoach: isPlus,
    canUseAnalytics: isPlus,
    canUsePlusWidgets: isPlus,
    canAddGoal: isPlus || unfinishedGoals.length === 0,
    canAddGoalPhoto: isPlus,
    canEditGoal: goal => isPlus || goal.active || isGoalCompleted(goal),
    canActivateGoal: goal => !isGoalCompleted(goal) && !goal.active && (isPlus || !hasActiveGoal),
  };
}
