import { updateSettings } from '../../actions/settings';
import { ListCard, ListRow, SectionHeader, SwitchRow, TimeField } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';

export function ReminderSettings() {
  const { systemSettings } = useServices();
  const settings = useSettings();
  const commit = useCommit();
  const { permission, requestPermission } = useNotificationPermission();

  const isGranted = permission === 'granted';
  const hasReminders = settings.notifyCheckIn || settings.notifyMilestones;
  // After a first refusal, Android's permission is still requestable.
  const isOffInSystem = permission === 'blocked' || (permission === 'requestable' && hasReminders);

  function allowNotifications() {
    return permission === 'blocked' ? systemSettings.openAppSettings() : requestPermission();
  }

  // The choice is stored without permission too, so it applies as soon as that is granted.
  async function toggleReminder(settingName, isOn) {
    const isSaved = await commit(updateSettings, { [settingName]: isOn });
    if (isSaved && isOn && !isGranted) await allowNotifications();
  }

  function getSwitchProps(settingName, subtitle) {
    return {
      subtitle: isOffInSystem ? 'Off in system settings' : subtitle,
      isOn: isGranted && settings[settingName],
      onChange: isOn => toggleReminder(settingName, isOn),
    };
  }

  return (
    <>
      <SectionHeader title="Reminders" />
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title="Daily check-in"
          {...getSwitchProps('notifyCheckIn', 'One gentle nudge a day')}
        />
        <TimeField
          icon="time-outline"
          title="Check-in time"
          value={settings.checkInTime}
          onChange={checkInTime => commit(updateSettings, { checkInTime })}
        />
        <SwitchRow
          icon="ribbon-outline"
          title="Milestone alerts"
          {...getSwitchProps('notifyMilestones', 'When you earn a badge')}
        />
        {isOffInSystem && (
          <ListRow
            icon="open-outline"
            tone="link"
            title={permission === 'blocked' ? 'Open system settings' : 'Allow notifications'}
            onPress={allowNotifications}
          />
        )}
      </ListCard>
    </>
  );
}
