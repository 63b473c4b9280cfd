import { applySetUp, clampTarget, DAYS_PER_WEEK, getTargetQuota } from '@dwindle/taper';
import { useForm, useWatch } from 'react-hook-form';

import { correctSetUp } from '../../actions/plan';
import { AmountField } from '../../components/AmountField';
import { Card, SectionHeader } from '../../components/common';
import { IntakeField } from '../../components/planFields/IntakeField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePriceField } from '../../hooks/usePriceField';
import { useProgress } from '../../hooks/useProgress';
import { PlanEditor } from './PlanEditor';
import { usePlanDraft } from './usePlanDraft';

function createSetUp({ cansPerDay, goalType, targetPerWeek, paceFactor }, pricePerCan) {
  const baselinePerWeek = cansPerDay * DAYS_PER_WEEK;
  return {
    baselinePerWeek,
    goalType,
    targetPerWeek: clampTarget(getTargetQuota({ goalType, targetPerWeek }), baselinePerWeek),
    paceFactor,
    pricePerCan,
  };
}

/** Replaces the Onboarding answers during week 0. */
export function CorrectSetUpScreen({ navigation }) {
  const { plan, dailyBaseline, pricePerCan: storedPrice } = useProgress();
  const { draft, hasNewDrink, updateDraft, commitDraft } = usePlanDraft({
    cansPerDay: dailyBaseline,
  });
  const priceField = usePriceField(plan.currency, storedPrice);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { priceText: priceField.rules.initialText },
  });
  const priceText = useWatch({ control, name: 'priceText' });
  const disableGuard = useDiscardGuard(formState.isDirty);

  const pricePerCan = priceField.rules.parseText(priceText);
  const setUp = createSetUp(draft, pricePerCan);
  const hasNewAnswer = Object.entries(setUp).some(([field, value]) => value !== plan[field]);

  async function saveSetUp() {
    if (!(await commitDraft(correctSetUp, { setUp }))) return;
    disableGuard();
    navigation.goBack();
  }

  return (
    <PlanEditor
      draft={{ ...draft, targetPerWeek: setUp.targetPerWeek }}
      buildPlan={candidateDraft => applySetUp(plan, createSetUp(candidateDraft, storedPrice))}
      targetLimit={setUp.baselinePerWeek}
      note="This is your starting week, so changes count from your first day."
      canSave={hasNewAnswer || hasNewDrink}
      onChange={updateDraft}
      onSave={handleSubmit(saveSetUp)}
    >
      <SectionHeader title="Where you started" />
      <Card>
        <IntakeField
          value={draft.cansPerDay}
          onChange={cansPerDay => updateDraft({ cansPerDay })}
        />
      </Card>
      <AmountField {...priceField} control={control} name="priceText" />
    </PlanEditor>
  );
}
