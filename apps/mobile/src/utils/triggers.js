/** The label and Ionicons name of each value of `TRIGGERS`. */
export const TRIGGER_DETAILS = {
  stress: { label: 'Stress', icon: 'thunderstorm-outline' },
  tiredness: { label: 'Tiredness', icon: 'battery-dead-outline' },
  social: { label: 'Social', icon: 'people-outline' },
  boredom: { label: 'Boredom', icon: 'hourglass-outline' },
  habitTime: { label: 'Habit time', icon: 'alarm-outline' },
  afterMeal: { label: 'After a meal', icon: 'restaurant-outline' },
  studyOrWork: { label: 'Studying or work', icon: 'book-outline' },
  other: { label: 'Other', icon: 'ellipsis-horizontal' },
};
