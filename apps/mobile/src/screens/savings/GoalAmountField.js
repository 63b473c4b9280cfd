import { countIncrements } from '@dwindle/taper';

import { AmountField } from '../../components/AmountField';
import { AppText, Card, Note } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

/** `form` is the result of `useGoalForm`; `availableAmount` is what the goal holds once saved. */
export function GoalAmountField({ form, availableAmount }) {
  const { plan, pricePerCan } = useProgress();
  const { formatCans, formatMoney } = useFormat();
  const { control, targetAmount, amountRules } = form;

  function describeTarget(amount) {
    const canCount = countIncrements(amount, pricePerCan);
    const amountText = formatMoney(amount);
    return canCount === null ? amountText : `${amountText}, or ${formatCans(canCount)}`;
  }

  return (
    <Card>
      <AmountField
        control={control}
        name="amountText"
        label="How much is it?"
        rules={amountRules}
        getHint={describeTarget}
        trailing={<AppText tone="muted">{plan.currency}</AppText>}
      />
      {targetAmount !== null && targetAmount <= availableAmount && (
        <Note icon="checkmark-circle-outline">
          You have {formatMoney(availableAmount)} already, so this goal is reached as soon as you
          save it.
        </Note>
      )}
    </Card>
  );
}
