import { markNoticeSeen } from '../../../actions/notices';
import { updateSettings } from '../../../actions/settings';
import { Button } from '../../../components/common';
import { useRecords, useSettings } from '../../../context/StoreContext';
import { useToast } from '../../../context/ToastContext';
import { useCommit } from '../../../hooks/useCommit';
import { useFormat } from '../../../hooks/useFormat';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useProgress } from '../../../hooks/useProgress';
import { NoticeCard } from './NoticeCard';

const NOTICE_ID = 'reminderOffer';

/** Explains the reminders before the system asks for permission, from the plan's second day. */
export function ReminderOffer() {
  const { dayIndex } = useProgress();
  const { notifyCheckIn, notifyMilestones, checkInTime } = useSettings();
  const seenNotices = useRecords('seenNotices');
  const { permission, requestPermission } = useNotificationPermission();
  const commit = useCommit();
  const { showToast } = useToast();
  const { formatTime } = useFormat();

  const isAnswered = seenNotices.includes(NOTICE_ID) || notifyCheckIn || notifyMilestones;
  const canNotify = permission === 'requestable' || permission === 'granted';
  if (dayIndex === 0 || isAnswered || !canNotify) return null;

  function dismissOffer() {
    return commit(markNoticeSeen, NOTICE_ID);
  }

  async function acceptOffer() {
    const isGranted = (await requestPermission()) === 'granted';
    const isSaved = await commit(updateSettings, { notifyCheckIn: true, notifyMilestones: true });
    if (!isSaved) return;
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
      title="Want a gentle nudge?"
      message={`A daily check-in at ${formatTime(checkInTime)}, and badge alerts.`}
      onDismiss={dismissOffer}
    >
      <Button label="Turn on reminders" variant="inverse" onPress={acceptOffer} />
    </NoticeCard>
  );
}
