import { PanelChoice, PanelSection, PanelText } from './controls';

const MODES = { Working: 'working', Slow: 'slow', 'Timing out': 'timingOut', Failing: 'failing' };

export function CoachSection({ devState }) {
  return (
    <PanelSection title="Coach stand-in">
      <PanelChoice devState={devState} name="coachMode" options={MODES} />
      <PanelText>Gives one fixed reply. Set COACH_MODEL_URL in .env to use a model.</PanelText>
    </PanelSection>
  );
}
