import { LIMITS } from '@dwindle/schemas';
import { useForm, useWatch } from 'react-hook-form';

import { useAmountRules } from '../../hooks/useAmountRules';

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
  const amountRules = useAmountRules(LIMITS.goalAmount, EXAMPLE_AMOUNT, goal?.targetAmount);
  const { control, formState, handleSubmit, setFocus, setValue } = useForm({
    defaultValues: {
      name: goal?.name ?? '',
      amountText: amountRules.initialText,
      photo: goal?.photoUri ? { photoUri: goal.photoUri } : null,
      shouldActivate: false,
    },
  });

  function submitForm(onValid) {
    return handleSubmit(({ name, amountText, ...fields }) =>
      onValid({ ...fields, name: name.trim(), targetAmount: amountRules.parseText(amountText) })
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
    targetAmount: amountRules.parseText(useWatch({ control, name: 'amountText' })),
    validateName,
    amountRules,
    applySuggestedName,
    focusAmount,
    submitForm,
  };
}
