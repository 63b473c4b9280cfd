import { BASE_PER_WEEK_RANGE, QUOTA_STEP } from '@dwindle/taper';

import { Card, Column, OptionCard } from '../../components/common';
import { QuantityField } from '../../components/planFields/QuantityField';
import { useFormat } from '../../hooks/useFormat';

const INTAKE_PRESETS = [7, 14, 21, 28, 42];

/** Chooses a new schedule's base. `onChange` receives `{ baseSource }` or `{ intakePerWeek }`. */
export function BaseField({ draft: { baseSource, intakePerWeek }, quota, recentIntake, onChange }) {
  const { formatCans } = useFormat();

  return (
    <>
      <Column gap="md" role="radiogroup" aria-label="Start from">
        <OptionCard
          icon="calendar-outline"
          title="This week’s budget"
          subtitle={formatCans(quota)}
          isSelected={baseSource === 'quota'}
          onPress={() => onChange({ baseSource: 'quota' })}
        />
        <OptionCard
          icon="refresh-outline"
          title="What I drink now"
          subtitle={
            recentIntake > 0 ? `${formatCans(recentIntake)} in the last 7 days` : 'Choose a number'
          }
          isSelected={baseSource === 'intake'}
          onPress={() => onChange({ baseSource: 'intake' })}
        />
      </Column>
      {baseSource === 'intake' && (
        <Card>
          <QuantityField
            {...BASE_PER_WEEK_RANGE}
            step={QUOTA_STEP}
            presets={INTAKE_PRESETS}
            unit={intakePerWeek === 1 ? 'can a week now' : 'cans a week now'}
            value={intakePerWeek}
            onChange={value => onChange({ intakePerWeek: value })}
          />
        </Card>
      )}
    </>
  );
}
