import { corruptRecordKey } from '../standIns/storage';
import { PanelButton, PanelChoice, PanelRow, PanelSection } from './controls';

const FAULT_OPTIONS = { Works: null, 'Writes fail': 'writes', 'Reads fail': 'reads' };

export function StorageSection({ devState, relaunchApp }) {
  async function corruptAndRelaunch() {
    await corruptRecordKey();
    relaunchApp();
  }

  return (
    <PanelSection title="Storage">
      <PanelChoice devState={devState} name="storageFault" options={FAULT_OPTIONS} />
      <PanelRow>
        <PanelButton label="Corrupt a key" onPress={corruptAndRelaunch} />
        <PanelButton label="Relaunch" onPress={relaunchApp} />
      </PanelRow>
    </PanelSection>
  );
}
