export const COMPLETED = { active: false, completedAt: '2027-01-20T12:00:00.000Z' };

/** Creates a goal that is active unless `fields` say otherwise. */
export function createGoal(id, targetAmount, fields = {}) {
  return { id, targetAmount, active: true, completedAt: null, keptAmount: 0, ...fields };
}
