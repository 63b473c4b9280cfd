import { PACE_FACTORS } from '@dwindle/schemas';

import { useFormat } from '../../hooks/useFormat';
import { Column, OptionCard } from '../common';

export const PACE_DETAILS = {
  0.1: { title: 'Gentle', icon: 'walk-outline' },
  0.2: { title: 'Steady', icon: 'bicycle-outline' },
  0.3: { title: 'Fast', icon: 'rocket-outline' },
};

/** Chooses the pace. `countWeeks(paceFactor)` returns the weeks that a pace takes to the target. */
export function PaceField({ value, countWeeks, onChange }) {
  const { formatCount } = useFormat();

  function describePace(paceFactor) {
    const duration = formatCount(countWeeks(paceFactor), 'week');
    return `${Math.round(paceFactor * 100)}% less a week · ${duration}`;
  }

  return (
    <Column gap="md" role="radiogroup" aria-label="Pace">
      {PACE_FACTORS.map(paceFactor => (
        <OptionCard
          key={paceFactor}
          {...PACE_DETAILS[paceFactor]}
          subtitle={describePace(paceFactor)}
          isSelected={paceFactor === value}
          onPress={() => onChange(paceFactor)}
        />
      ))}
    </Column>
  );
}
