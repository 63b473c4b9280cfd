import { markNoticeSeen } from '../../../actions/notices';
import { updateSettings } from '../../../actions/settings';
import { Button } from '../../../components/common';
import { useDeviceValue, useRecords, useSettings, useStore } from '../../../context/StoreContext';
import { useToast } from '../../../context/ToastContext';
import { useCommit } from '../../../hooks/useCommit';
import { useFormat } from '../../../hooks/useFormat';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useProgress } from '../../../hooks/useProgress';
import { NoticeCard } from './NoticeCard';

const NOTICE_ID = 'reminderOffer';
const DEVICE_VALUE_NAME = 'isReminderOfferAnswered';

/**
 * Explains the reminders before the system asks for permission, from the plan's second day. It is
 * shown again on a new phone, because a backup restores the settings but not the permission.
 */
export function ReminderOffer() {
  const { dayIndex } = useProgress();
  const { notifyCheckIn, notifyMilestones, checkInTime } = useSettings();
  const seenNotices = useRecords('seenNotices');
  const store = useStore();
  const isAnsweredOnDevice = useDeviceValue(DEVICE_VALUE_NAME);
  const { permission, requestPermission } = useNotificationPermission();
  const commit = useCommit();
  const { showToast } = useToast();
  const { formatTime } = useFormat();

  const hasReminders = notifyCheckIn || notifyMilestones;
  const canNotify = permission === 'requestable' || permission === 'granted';
  const isDue = hasReminders
    ? permission === 'requestable' && !isAnsweredOnDevice
    : canNotify && !seenNotices.includes(NOTICE_ID);
  if (dayIndex === 0 || !isDue) return null;

  function dismissOffer() {
    store.setDeviceValue(DEVICE_VALUE_NAME, true);
    return commit(markNoticeSeen, NOTICE_ID);
  }

  async function acceptOffer() {
    const isGranted = (await requestPermission()) === 'granted';
    if (!hasReminders) {
      const isSaved = await commit(updateSettings, { notifyCheckIn: true, notifyMilestones: true });
      if (!isSaved) return;
    }
    showToast({
      message: isGranted
        ? 'Reminders are on. Change them in Settings.'
        : 'Reminders stay off. You can allow them in Settings.',
    });
    await dismissOffer();
  }

  return (
    <NoticeCard
      icon="notifications-outline"
      title={hasReminders ? 'Your reminders are paused' : 'Want a gentle nudge?'}
      message={
        hasReminders
          ? 'This phone needs your permission to show them.'
          : `A daily check-in at ${formatTime(checkInTime)}, and badge alerts.`
      }
      onDismiss={dismissOffer}
    >
      <Button label="Turn on reminders" variant="inverse" onPress={acceptOffer} />
    </NoticeCard>
  );
}
