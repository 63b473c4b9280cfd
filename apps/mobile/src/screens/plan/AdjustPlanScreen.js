import {
  applyAdjustment,
  getRecentIntake,
  getTargetQuota,
  isScheduleChanged,
} from '@dwindle/taper';

import { adjustPlan } from '../../actions/plan';
import { Note, SectionHeader } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { BaseField } from './BaseField';
import { PlanEditor } from './PlanEditor';
import { usePlanDraft } from './usePlanDraft';

function getBasePerWeek(progress, { baseSource, intakePerWeek }) {
  return baseSource === 'intake' ? intakePerWeek : progress.currentWeek.quota;
}

/** Returns the adjustment that `draft` describes, or null if it leaves the schedule as it is. */
function createAdjustment(progress, draft) {
  const { goalType, targetPerWeek, paceFactor } = draft;
  const basePerWeek = getBasePerWeek(progress, draft);
  const adjustment = { basePerWeek, goalType, targetPerWeek, paceFactor };
  return isScheduleChanged(progress, adjustment) ? adjustment : null;
}

/** `route.params.baseSource` preselects the base: 'quota' (the default) or 'intake'. */
export function AdjustPlanScreen({ navigation, route }) {
  const progress = useProgress();
  const { formatCans } = useFormat();
  const { plan, today } = progress;
  const recentIntake = getRecentIntake(progress);
  const { draft, hasNewDrink, updateDraft, commitDraft } = usePlanDraft({
    baseSource: route.params?.baseSource ?? 'quota',
    intakePerWeek: recentIntake > 0 ? recentIntake : plan.baselinePerWeek,
  });
  const adjustment = createAdjustment(progress, draft);
  const basePerWeek = getBasePerWeek(progress, draft);

  function buildPlan(candidateDraft) {
    const candidate = createAdjustment(progress, candidateDraft);
    return candidate ? applyAdjustment(plan, candidate, today) : plan;
  }

  async function savePlan() {
    if (await commitDraft(adjustPlan, { adjustment, today })) navigation.goBack();
  }

  return (
    <PlanEditor
      draft={draft}
      buildPlan={buildPlan}
      targetLimit={Math.max(plan.baselinePerWeek, basePerWeek)}
      note="The new steps start this week. Your history, badges and savings stay."
      canSave={adjustment !== null || hasNewDrink}
      onChange={updateDraft}
      onSave={savePlan}
    >
      <SectionHeader title="Start from" />
      <BaseField
        draft={draft}
        quota={progress.currentWeek.quota}
        recentIntake={recentIntake}
        onChange={updateDraft}
      />
      {basePerWeek > plan.baselinePerWeek && (
        <Note icon="wallet-outline">
          Savings still count from the {formatCans(plan.baselinePerWeek)} a week you began with, so
          they go down until you are back under that.
        </Note>
      )}
      {adjustment && basePerWeek <= getTargetQuota(adjustment) && (
        <Note>A plan starts above its goal, so this week is half a can above yours.</Note>
      )}
    </PlanEditor>
  );
}
