import { REQUEST_MODES } from '../standIns/requestSimulator';
import { PanelChoice, PanelSection, PanelText } from './controls';

export function CoachSection({ devState }) {
  return (
    <PanelSection title="Coach stand-in">
      <PanelChoice devState={devState} name="coachMode" options={REQUEST_MODES} />
      <PanelText>Gives one fixed reply. Set COACH_MODEL_URL in .env to use a model.</PanelText>
    </PanelSection>
  );
}
