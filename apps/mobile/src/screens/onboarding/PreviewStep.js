import { previewPlan } from '@dwindle/taper';
import { useState } from 'react';

import { addFirstPlan } from '../../actions/onboarding';
import { Card, StatTile, StatTileRow } from '../../components/common';
import { StepsChart } from '../../components/StepsChart';
import { useStore, useStoreState } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useToday } from '../../context/TodayContext';
import { WRITE_FAILED_TOAST } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { describeTarget } from '../../utils/describePlan';
import { createId } from '../../utils/ids';
import { PreviewTable } from './PreviewTable';
import { StepScreen } from './StepScreen';

export function PreviewStep({ step, answers }) {
  const store = useStore();
  const { showToast } = useToast();
  const today = useToday();
  const { formatLongDay, formatNumber, formatRelativeDay } = useFormat();
  const { formatMoney, formatWholeMoney } = useMoneyFormat(answers.currency);
  const [id] = useState(createId);
  const storedRecords = useStoreState(state => state.records);

  const records = addFirstPlan(storedRecords, { id, startDate: today, answers });
  const { plan } = records;
  const { weeks, finishDate, savedDuringTaper, savedPerYear } = previewPlan(plan, records, today);
  const target = describeTarget(answers, { formatNumber });

  // Not a commit: its optimistic update would unmount Onboarding, and a failure lose the answers.
  function savePlan() {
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
        <StepsChart
          steps={weeks}
          startCaption={formatRelativeDay(plan.startDate)}
          endCaption={`Week ${weeks.length - 1}`}
        />
      </Card>
      <StatTileRow>
        <StatTile value={formatMoney(savedDuringTaper)} label="kept on the way" />
        <StatTile value={formatWholeMoney(savedPerYear)} label="every year after" />
      </StatTileRow>
      <PreviewTable weeks={weeks} />
    </StepScreen>
  );
}
