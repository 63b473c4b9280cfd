import { AppLogo } from '../../components/AppLogo';
import { ListCard, ListRow, Screen, ScreenHeader } from '../../components/common';
import { DeferredContent } from '../../components/DeferredContent';
import { AppearanceSettings } from './AppearanceSettings';
import { DataSettings } from './DataSettings';
import { DaySettings } from './DaySettings';
import { DrinkSettings } from './DrinkSettings';
import { PlanSettings } from './PlanSettings';
import { PlusSettings } from './PlusSettings';
import { ReminderSettings } from './ReminderSettings';

export function SettingsScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}>
      <PlanSettings />
      <DrinkSettings />
      <DaySettings />
      <DeferredContent>
        <ReminderSettings />
        <AppearanceSettings />
        <PlusSettings />
        <DataSettings />
        <ListCard>
          <ListRow
            leading={<AppLogo size={40} />}
            aria-label="About Dwindle"
            title="About Dwindle"
            subtitle="Privacy, health note and credits"
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </DeferredContent>
    </Screen>
  );
}
