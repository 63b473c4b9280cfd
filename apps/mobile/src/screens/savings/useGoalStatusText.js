import { createMoment, isGoalCompleted } from '@dwindle/taper';

import { useSettings } from '../../context/StoreContext';
import { useFormat } from '../../hooks/useFormat';

/** Describes a goal from `useGoals`: '£20.00 of £300.00', or '£50.00 · reached 6 Jan'. */
export function useGoalStatusText(goal) {
  const { dayStartHour } = useSettings();
  const { formatDay, formatMoney } = useFormat();
  const targetText = formatMoney(goal.targetAmount);
  if (!isGoalCompleted(goal)) return `${formatMoney(goal.savedAmount)} of ${targetText}`;

  const { day } = createMoment(new Date(goal.completedAt), dayStartHour);
  return `${targetText} · reached ${formatDay(day)}`;
}
