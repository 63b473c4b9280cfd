import { TRIGGERS } from '@dwindle/schemas';

import { TRIGGER_DETAILS } from '../utils/triggers';
import { Chip, Row } from './common';

/** Selects one trigger. Pressing the selected chip calls `onChange(null)`. */
export function TriggerChips({ value, onChange, justify }) {
  return (
    <Row wrap justify={justify} role="radiogroup" aria-label="Trigger">
      {TRIGGERS.map(trigger => (
        <Chip
          key={trigger}
          {...TRIGGER_DETAILS[trigger]}
          isSelected={trigger === value}
          onPress={() => onChange(trigger === value ? null : trigger)}
        />
      ))}
    </Row>
  );
}
