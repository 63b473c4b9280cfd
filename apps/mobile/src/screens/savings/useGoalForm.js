import { LIMITS } from '@dwindle/schemas';
import { useForm, useWatch } from 'react-hook-form';

import { useAmountRules } from '../../hooks/useAmountRules';
import { useFormat } from '../../hooks/useFormat';

const EXAMPLE_AMOUNT = 120;

function validateName(text) {
  const { length } = text.trim();
  if (length === 0) return 'Give your goal a name.';
  if (length > LIMITS.goalNameLength) return `Keep it to ${LIMITS.goalNameLength} characters.`;
  return true;
}

/**
 * Holds the editor's fields for `goal`, which is null for a new goal. `targetAmount` is the typed
 * amount, or null while it is invalid. `submitForm(onValid)` passes the input of `saveGoal`.
 */
export function useGoalForm(goal) {
  const { formatNumber } = useFormat();
  const { parseText, validateText } = useAmountRules(LIMITS.goalAmount, EXAMPLE_AMOUNT);
  const initialAmountText = goal ? formatNumber(goal.targetAmount) : '';
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    defaultValues: {
      name: goal?.name ?? '',
      amountText: initialAmountText,
      photo: goal?.photoUri ? { photoUri: goal.photoUri } : null,
      shouldActivate: false,
    },
  });

  function parseTargetAmount(text) {
    // `initialAmountText` is rounded to two decimals, and some currencies have three.
    if (goal && text === initialAmountText) return goal.targetAmount;
    return validateText(text) === true ? parseText(text) : null;
  }

  function submitForm(onValid) {
    return handleSubmit(({ name, amountText, ...fields }) =>
      onValid({ ...fields, name: name.trim(), targetAmount: parseTargetAmount(amountText) })
    )();
  }

  function focusAmount() {
    setFocus('amountText');
  }

  function applySuggestedName(name) {
    setValue('name', name, { shouldDirty: true, shouldValidate: true });
    focusAmount();
  }

  return {
    control,
    isDirty: formState.isDirty,
    targetAmount: parseTargetAmount(useWatch({ control, name: 'amountText' })),
    validateName,
    validateAmount: validateText,
    applySuggestedName,
    focusAmount,
    submitForm,
  };
}
