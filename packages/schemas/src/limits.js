/** Inclusive ranges and lengths. Forms, stored records and the server all validate against these. */
export const LIMITS = {
  cansPerDay: { min: 0.5, max: 20, step: 0.5 },
  portion: { min: 0.25, max: 2 },
  sizeMl: { min: 50, max: 1000 },
  caffeineMg: { min: 0, max: 500 },
  dailyLimitMg: { min: 10, max: 1000 },
  pricePerCan: { min: 0, max: 1_000_000 },
  goalAmount: { min: 1, max: 999_999_999 },
  drinkNameLength: 80,
  goalNameLength: 60,
  noteLength: 280,
  searchQueryLength: 100,
  searchResultCount: 20,
  topTriggerCount: 3,
  coachTextLength: 1000,
  coachReplyLength: 2000,
  coachHistoryCount: 10,
};
