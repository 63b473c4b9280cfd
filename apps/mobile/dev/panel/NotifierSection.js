import { useDevValue } from '../devState';
import { PanelButton, PanelChoice, PanelSection, PanelText } from './controls';

const PERMISSIONS = { 'Not asked': 'requestable', Allowed: 'granted', 'Off in system': 'blocked' };
const ANSWERS = { 'Allow when asked': 'granted', 'Refuse when asked': 'blocked' };
const MAX_DELIVERED_COUNT = 3;

function describeNotification({ title, at }) {
  return `${title} (${new Date(at).toLocaleString()})`;
}

export function NotifierSection({ devState, relaunchApp }) {
  const [pending] = useDevValue(devState, 'pendingNotifications', []);
  const [delivered] = useDevValue(devState, 'deliveredNotifications', []);

  return (
    <PanelSection title="Notifications">
      {/* The app reads the permission only at launch and on return. */}
      <PanelChoice
        devState={devState}
        name="notificationPermission"
        options={PERMISSIONS}
        onChange={relaunchApp}
      />
      <PanelChoice devState={devState} name="permissionAnswer" options={ANSWERS} />
      {pending.length === 0 && <PanelText>Nothing is scheduled.</PanelText>}
      {pending.map(notification => (
        <PanelText key={notification.id}>Scheduled: {describeNotification(notification)}</PanelText>
      ))}
      {delivered.slice(-MAX_DELIVERED_COUNT).map((notification, index) => (
        <PanelButton
          key={index}
          label={`Tap: ${describeNotification(notification)}`}
          onPress={() => devState.setValue('tappedNotificationUrl', notification.url)}
        />
      ))}
    </PanelSection>
  );
}
