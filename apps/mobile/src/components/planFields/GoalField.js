import { QUOTA_STEP } from '@dwindle/taper';

import { Card, Column, OptionCard } from '../common';
import { QuantityField } from './QuantityField';

export const DEFAULT_REDUCE_TARGET = 3;

const TARGET_PRESETS = [1, 3, 5, 7, 14];

/** Chooses the goal. `onChange` receives `{ goalType }` or `{ targetPerWeek }`. */
export function GoalField({ goalType, targetPerWeek, basePerWeek, onChange }) {
  return (
    <>
      <Column gap="md" role="radiogroup" aria-label="Goal">
        <OptionCard
          icon="flag-outline"
          title="Stop completely"
          subtitle="Step down to none"
          isSelected={goalType === 'stop'}
          onPress={() => onChange({ goalType: 'stop' })}
        />
        <OptionCard
          icon="trending-down-outline"
          title="Cut back"
          subtitle="Keep a few cans a week"
          isSelected={goalType === 'reduce'}
          onPress={() => onChange({ goalType: 'reduce' })}
        />
      </Column>
      {goalType === 'reduce' && (
        <Card>
          <QuantityField
            min={QUOTA_STEP}
            max={basePerWeek - QUOTA_STEP}
            step={QUOTA_STEP}
            presets={TARGET_PRESETS}
            unit={targetPerWeek === 1 ? 'can a week' : 'cans a week'}
            value={targetPerWeek}
            onChange={value => onChange({ targetPerWeek: value })}
          />
        </Card>
      )}
    </>
  );
}
