import { countIncrements } from '@dwindle/taper';

import { FormField, Note } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

/** `form` is the result of `useGoalForm`; `availableAmount` is what the goal holds once saved. */
export function GoalAmountField({ form, availableAmount }) {
  const { pricePerCan } = useProgress();
  const { formatCans, formatMoney } = useFormat();
  const { control, targetAmount, validateAmount } = form;
  const isValid = targetAmount !== null;

  function describeTarget() {
    const canCount = countIncrements(targetAmount, pricePerCan);
    const amountText = formatMoney(targetAmount);
    return canCount === null ? amountText : `${amountText}, or ${formatCans(canCount)}`;
  }

  return (
    <>
      <FormField
        control={control}
        name="amountText"
        validate={validateAmount}
        label="How much is it?"
        hint={isValid && describeTarget()}
        inputMode="decimal"
      />
      {isValid && targetAmount <= availableAmount && (
        <Note icon="checkmark-circle-outline">
          You have {formatMoney(availableAmount)} already, so this goal is reached as soon as you
          save it.
        </Note>
      )}
    </>
  );
}
