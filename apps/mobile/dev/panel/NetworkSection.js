import { PanelChoice, PanelSection } from './controls';

export function NetworkSection({ devState }) {
  return (
    <PanelSection title="Network">
      <PanelChoice
        devState={devState}
        name="isOffline"
        options={{ Online: false, Offline: true }}
      />
    </PanelSection>
  );
}
