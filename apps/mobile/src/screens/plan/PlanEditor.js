import { getDrinkTitle } from '@dwindle/catalog';
import { getFinishWeek, previewPlanChange } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';

import { CanIcon } from '../../components/CanIcon';
import {
  AppText,
  Button,
  ListCard,
  ListRow,
  Note,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';
import { GoalField } from '../../components/planFields/GoalField';
import { PaceField } from '../../components/planFields/PaceField';
import { useDrinkPicker } from '../../hooks/useDrinkPicker';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { describeOutcome } from '../../utils/describePlan';
import { formatDrinkFacts } from '../../utils/drinkFacts';
import { PlanComparison } from './PlanComparison';

/**
 * The form that adjusting a plan and correcting its set-up share. `children` are the fields that
 * differ. `buildPlan(draft)` returns the plan that saving a draft would store, and a reduce target
 * must be below `targetLimit`.
 */
export function PlanEditor({
  draft,
  buildPlan,
  targetLimit,
  note,
  canSave,
  onChange,
  onSave,
  children,
}) {
  const navigation = useNavigation();
  const progress = useProgress();
  const formatters = useFormat();
  const { openSearch } = useDrinkPicker(usualDrink => onChange({ usualDrink }));
  const preview = previewPlanChange(progress, buildPlan(draft));

  function countWeeksToTarget(paceFactor) {
    const pacePreview = previewPlanChange(progress, buildPlan({ ...draft, paceFactor }));
    return getFinishWeek(pacePreview).index - progress.currentWeek.index;
  }

  return (
    <Screen
      header={<ScreenHeader title="Adjust my plan" onBack={navigation.goBack} />}
      footer={
        <>
          <AppText variant="label" tone="muted" align="center" accessibilityLiveRegion="polite">
            {formatters.formatCans(preview.currentWeek.quota)} this week ·{' '}
            {describeOutcome(preview, formatters)}
          </AppText>
          <Button label="Save new plan" disabled={!canSave} onPress={onSave} />
        </>
      }
    >
      <PlanComparison progress={progress} preview={preview} />
      <Note>{note}</Note>
      {children}

      <SectionHeader title="Goal" />
      <GoalField
        goalType={draft.goalType}
        targetPerWeek={draft.targetPerWeek}
        basePerWeek={targetLimit}
        onChange={onChange}
      />

      {!preview.isAtTarget && (
        <>
          <SectionHeader title="Pace" />
          <PaceField
            value={draft.paceFactor}
            countWeeks={countWeeksToTarget}
            onChange={paceFactor => onChange({ paceFactor })}
          />
        </>
      )}

      <SectionHeader title="Usual drink" />
      <ListCard>
        <ListRow
          leading={<CanIcon drink={draft.usualDrink} />}
          title={getDrinkTitle(draft.usualDrink)}
          subtitle={formatDrinkFacts(draft.usualDrink, formatters)}
          onPress={openSearch}
        />
      </ListCard>
    </Screen>
  );
}
