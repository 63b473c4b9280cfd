import { useDevValue } from '../devState';
import { PanelButton, PanelRow, PanelSection, PanelText } from './controls';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const SHIFTS_MS = {
  '−1 day': -DAY_MS,
  '+90 s': 90_000,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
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
