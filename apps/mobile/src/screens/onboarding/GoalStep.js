import { DAYS_PER_WEEK } from '@dwindle/taper';

import { GoalField } from '../../components/planFields/GoalField';
import { StepScreen } from './StepScreen';

export function GoalStep({ step, answers, onChange }) {
  return (
    <StepScreen
      step={step}
      title="Where do you want to end up?"
      subtitle="Either way you get there in small steps, and you can change your mind."
    >
      <GoalField
        goalType={answers.goalType}
        targetPerWeek={answers.targetPerWeek}
        basePerWeek={answers.cansPerDay * DAYS_PER_WEEK}
        onChange={onChange}
      />
    </StepScreen>
  );
}
