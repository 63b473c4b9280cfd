import { LIMITS } from '@dwindle/schemas';
import { applySetUp, DAYS_PER_WEEK } from '@dwindle/taper';
import { useForm, useWatch } from 'react-hook-form';

import { correctSetUp } from '../../actions/plan';
import { Card, FormField, SectionHeader } from '../../components/common';
import { clampTarget } from '../../components/planFields/GoalField';
import { IntakeField } from '../../components/planFields/IntakeField';
import { useAmountRules } from '../../hooks/useAmountRules';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { PlanEditor } from './PlanEditor';
import { usePlanDraft } from './usePlanDraft';

const EXAMPLE_PRICE = 1.49;

function createSetUp({ cansPerDay, goalType, targetPerWeek, paceFactor }, pricePerCan) {
  const baselinePerWeek = cansPerDay * DAYS_PER_WEEK;
  return {
    baselinePerWeek,
    goalType,
    targetPerWeek: goalType === 'stop' ? 0 : clampTarget(targetPerWeek, baselinePerWeek),
    paceFactor,
    pricePerCan,
  };
}

/** Replaces the Onboarding answers during week 0. */
export function CorrectSetUpScreen({ navigation }) {
  const { plan, dailyBaseline, pricePerCan: storedPrice } = useProgress();
  const { formatMoney, formatNumber } = useFormat();
  const { draft, hasNewDrink, updateDraft, commitDraft } = usePlanDraft({
    cansPerDay: dailyBaseline,
  });
  const { parseText, validateText } = useAmountRules(LIMITS.pricePerCan, EXAMPLE_PRICE);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { priceText: formatNumber(storedPrice) },
  });
  const priceText = useWatch({ control, name: 'priceText' });
  const disableGuard = useDiscardGuard(formState.isDirty);

  // The default text has at most two decimals, so parsing it could change a three-decimal price.
  const pricePerCan = formState.isDirty ? parseText(priceText) : storedPrice;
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
      <FormField
        control={control}
        name="priceText"
        validate={validateText}
        label="Price per can"
        hint={validateText(priceText) === true && `${formatMoney(pricePerCan)} a can`}
        inputMode="decimal"
      />
    </PlanEditor>
  );
}
