export const TRIGGERS = [
  'stress',
  'tiredness',
  'social',
  'boredom',
  'habitTime',
  'afterMeal',
  'studyOrWork',
  'other',
];

export const GOAL_TYPES = ['reduce', 'stop'];

export const PACE_FACTORS = [0.1, 0.2, 0.3];
