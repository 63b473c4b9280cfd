import { updateSettings } from '../../actions/settings';
import {
  Card,
  ListCard,
  SectionHeader,
  SegmentedControl,
  SwitchRow,
} from '../../components/common';
import { useSettings } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { ThemePicker } from './ThemePicker';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceSettings() {
  const settings = useSettings();
  const commit = useCommit();

  return (
    <>
      <SectionHeader title="Look and feel" />
      <Card>
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={settings.appearance}
          onChange={appearance => commit(updateSettings, { appearance })}
        />
        <ThemePicker onChange={theme => commit(updateSettings, { theme })} />
      </Card>
      <ListCard>
        <SwitchRow
          icon="pulse-outline"
          title="Vibration"
          subtitle="On taps and while you breathe"
          isOn={settings.haptics}
          onChange={haptics => commit(updateSettings, { haptics })}
        />
      </ListCard>
    </>
  );
}
