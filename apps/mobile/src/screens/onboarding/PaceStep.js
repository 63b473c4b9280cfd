import { weeklyQuotas } from '@dwindle/taper';

import { createPlan } from '../../actions/onboarding';
import { Card } from '../../components/common';
import { PaceField } from '../../components/planFields/PaceField';
import { StepsChart } from '../../components/StepsChart';
import { StepScreen } from './StepScreen';

export function PaceStep({ step, answers, onChange }) {
  const plan = createPlan({ answers });
  const quotas = weeklyQuotas(plan);

  return (
    <StepScreen
      step={step}
      title="How fast?"
      subtitle="If a week goes over, the plan waits for you."
      buttonProps={{ label: 'See my plan' }}
    >
      <PaceField
        value={answers.paceFactor}
        countWeeks={paceFactor => weeklyQuotas({ ...plan, paceFactor }).length - 1}
        onChange={paceFactor => onChange({ paceFactor })}
      />
      <Card>
        <StepsChart
          steps={quotas.map(quota => ({ quota }))}
          startCaption="Week 0"
          endCaption={`Week ${quotas.length - 1}`}
        />
      </Card>
    </StepScreen>
  );
}
