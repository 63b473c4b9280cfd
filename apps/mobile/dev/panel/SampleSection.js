import histories from '../samples/histories.json';
import { storeSample } from '../samples/storeSample';
import { PanelButton, PanelRow, PanelSection } from './controls';

const SAMPLES = { 'Fresh install': null, ...histories };

export function SampleSection({ services, relaunchApp }) {
  async function loadSample(options) {
    await storeSample(services, options);
    relaunchApp();
  }

  return (
    <PanelSection title="Sample history (replaces the records)">
      <PanelRow>
        {Object.entries(SAMPLES).map(([label, options]) => (
          <PanelButton key={label} label={label} onPress={() => loadSample(options)} />
        ))}
      </PanelRow>
    </PanelSection>
  );
}
