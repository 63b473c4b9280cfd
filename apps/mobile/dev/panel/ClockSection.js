import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { useDevValue } from '../devState';
import { PanelButton, PanelRow, PanelSection, PanelText } from './controls';

const SHIFTS_MS = {
  '−1 day': -millisecondsInDay,
  '+90 s': 90_000,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+1 week': 7 * millisecondsInDay,
};

export function ClockSection({ devState, services }) {
  const [offsetMs, setOffsetMs] = useDevValue(devState, 'clockOffsetMs', 0);
  return (
    <PanelSection title="Clock">
      <PanelText>{services.clock.getNow().toLocaleString()}</PanelText>
      <PanelRow>
        {Object.entries(SHIFTS_MS).map(([label, shiftMs]) => (
          <PanelButton key={label} label={label} onPress={() => setOffsetMs(offsetMs + shiftMs)} />
        ))}
        <PanelButton label="Real time" onPress={() => setOffsetMs(0)} />
      </PanelRow>
    </PanelSection>
  );
}
