import { LIMITS } from '@dwindle/schemas';

import { QuantityField } from './QuantityField';

const PRESETS = [1, 2, 3, 4, 6];

/** Chooses a number of cans a day. */
export function IntakeField({ value, onChange }) {
  return (
    <QuantityField
      {...LIMITS.cansPerDay}
      presets={PRESETS}
      unit={value === 1 ? 'can a day' : 'cans a day'}
      value={value}
      onChange={onChange}
    />
  );
}
