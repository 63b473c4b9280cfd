import { previewPlan } from '@dwindle/taper';

import { addFirstPlan, createPlan } from '../../actions/onboarding';
import { Card, StatTile, StatTileRow } from '../../components/common';
import { StepsChart } from '../../components/StepsChart';
import { useStore } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/TodayContext';
import { WRITE_FAILED_TOAST } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { createId } from '../../utils/ids';
import { PreviewTable } from './PreviewTable';
import { StepScreen } from './StepScreen';

export function PreviewStep({ step, answers }) {
  const store = useStore();
  const { showToast } = useToast();
  const startDate = useToday();
  const { formatLongDay, formatNumber } = useFormat();
  const { formatMoney, formatWholeMoney } = useMoneyFormat(answers.currency);

  const { weeks, finishDate, savedDuringTaper, savedPerYear } = previewPlan(
    createPlan({ startDate, answers })
  );
  const target =
    answers.goalType === 'stop' ? 'zero' : `${formatNumber(answers.targetPerWeek)} a week`;

  // Not a commit: its optimistic update would unmount Onboarding, and a failure lose the answers.
  function savePlan() {
    const records = addFirstPlan(store.getState().records, { id: createId(), startDate, answers });
    return store.replaceRecords(records).catch(() => showToast(WRITE_FAILED_TOAST));
  }

  return (
    <StepScreen
      step={step}
      title={`Down to ${target} by ${formatLongDay(finishDate)}`}
      subtitle="A little less each week. No sudden stop."
      buttonProps={{ label: 'Start my plan', onPress: savePlan }}
    >
      <Card>
        <StepsChart steps={weeks} startCaption="Today" endCaption={`Week ${weeks.length - 1}`} />
      </Card>
      <StatTileRow>
        <StatTile value={formatMoney(savedDuringTaper)} label="kept on the way" />
        <StatTile value={formatWholeMoney(savedPerYear)} label="every year after" />
      </StatTileRow>
      <PreviewTable weeks={weeks} />
    </StepScreen>
  );
}
