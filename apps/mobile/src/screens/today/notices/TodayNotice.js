import { findDueNotice } from '@dwindle/taper';

import { markNoticeSeen } from '../../../actions/notices';
import { useRecords } from '../../../context/StoreContext';
import { useCommit } from '../../../hooks/useCommit';
import { useProgress } from '../../../hooks/useProgress';
import { AbsenceNotice } from './AbsenceNotice';
import { AdjustmentNotice } from './AdjustmentNotice';
import { CaffeineRiseNotice } from './CaffeineRiseNotice';
import { ReminderOffer } from './ReminderOffer';
import { TargetNotice } from './TargetNotice';
import { WithdrawalNotice } from './WithdrawalNotice';

const COMPONENT_BY_KIND = {
  absence: AbsenceNotice,
  adjustment: AdjustmentNotice,
  target: TargetNotice,
  withdrawal: WithdrawalNotice,
  caffeineRise: CaffeineRiseNotice,
};

/** Shows at most one card. The reminder offer has the lowest priority. */
export function TodayNotice() {
  const commit = useCommit();
  const progress = useProgress();
  const activity = useRecords('activity');
  const seenNotices = useRecords('seenNotices');

  const notice = findDueNotice(progress, { activity, seenNotices });
  if (!notice) return <ReminderOffer />;

  const Notice = COMPONENT_BY_KIND[notice.kind];
  return <Notice notice={notice} onDismiss={() => commit(markNoticeSeen, notice.id)} />;
}
