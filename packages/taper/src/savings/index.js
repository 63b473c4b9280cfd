export { findDecreaseCause } from './decrease.js';
export { forecastActiveGoal } from './forecast.js';
export { deriveGoals, findReachedGoal, getDeficit, isGoalCompleted } from './goals.js';
export {
  countIncrements,
  getAverageDailySavings,
  getYearlyProjection,
  RECENT_PACE_DAY_COUNT,
} from './recentPace.js';
