import { Card, Column, OptionCard } from '../common';
import { QuantityField } from './QuantityField';

const TARGET_STEP = 0.5;
const TARGET_PRESETS = [1, 3, 5, 7, 14];

/** Returns `targetPerWeek`, lowered if necessary to stay below `basePerWeek`. */
export function clampTarget(targetPerWeek, basePerWeek) {
  return Math.min(targetPerWeek, basePerWeek - TARGET_STEP);
}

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
            min={TARGET_STEP}
            max={basePerWeek - TARGET_STEP}
            step={TARGET_STEP}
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
