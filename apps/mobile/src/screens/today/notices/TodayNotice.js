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

// These concern the plan itself. The other cards go below the buttons, to keep those in view.
const KINDS_ABOVE_BUDGET = ['absence', 'adjustment', 'target'];

/**
 * Shows the one card that is due, if it belongs at this position on the screen.
 * The reminder offer has the lowest priority.
 */
export function TodayNotice({ isAboveBudget = false }) {
  const commit = useCommit();
  const progress = useProgress();
  const activity = useRecords('activity');
  const seenNotices = useRecords('seenNotices');

  const notice = findDueNotice(progress, { activity, seenNotices });
  if (KINDS_ABOVE_BUDGET.includes(notice?.kind) !== isAboveBudget) return null;
  if (!notice) return <ReminderOffer />;

  const Notice = COMPONENT_BY_KIND[notice.kind];
  return <Notice notice={notice} onDismiss={() => commit(markNoticeSeen, notice.id)} />;
}
