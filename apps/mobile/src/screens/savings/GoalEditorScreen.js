import { isGoalCompleted } from '@dwindle/taper';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Button, ListCard, Screen, ScreenHeader, SwitchRow } from '../../components/common';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { GoalAmountField } from './GoalAmountField';
import { GoalNameField } from './GoalNameField';
import { GoalPhotoField } from './GoalPhotoField';
import { useGoalForm } from './useGoalForm';
import { useGoalMutations } from './useGoalMutations';

/** Returns what `goal` (null for a new goal) would hold with an unlimited target. */
function getAvailableAmount(goal, { activeGoal, surplus }) {
  const savedAmount = goal?.savedAmount ?? 0;
  return goal === activeGoal ? savedAmount + surplus : savedAmount;
}

function ActivationField({ control, activeGoal }) {
  const { formatMoney } = useFormat();
  const { value, onChange } = useController({ control, name: 'shouldActivate' }).field;
  return (
    <ListCard>
      <SwitchRow
        title="Save for this one now"
        subtitle={`${activeGoal.name} keeps its ${formatMoney(activeGoal.savedAmount)}.`}
        isOn={value}
        onChange={onChange}
      />
    </ListCard>
  );
}

/** Edits the goal with the route's `goalId`, or adds a goal if there is no such param. */
export function GoalEditorScreen({ navigation, route }) {
  // Captured on mount, so that the form does not change between a commit and the screen closing.
  const [allocation] = useState(useGoals());
  const goal = allocation.goals.find(({ id }) => id === route.params?.goalId) ?? null;
  const isCompleted = goal !== null && isGoalCompleted(goal);

  const form = useGoalForm(goal);
  const disableGuard = useDiscardGuard(form.isDirty);
  const { saveGoal, confirmAndDeleteGoal } = useGoalMutations();

  function closeEditor() {
    disableGuard();
    navigation.popTo('Tabs', { screen: 'Savings' });
  }

  async function saveAndClose(fields) {
    if (await saveGoal(goal, fields)) closeEditor();
  }

  async function deleteAndClose() {
    if (await confirmAndDeleteGoal(goal)) closeEditor();
  }

  return (
    <Screen
      header={<ScreenHeader title={goal ? 'Edit goal' : 'New goal'} onClose={navigation.goBack} />}
      footer={<Button label="Save goal" onPress={() => form.submitForm(saveAndClose)} />}
    >
      <GoalNameField form={form} />
      {!isCompleted && (
        <GoalAmountField form={form} availableAmount={getAvailableAmount(goal, allocation)} />
      )}
      <GoalPhotoField control={form.control} />
      {!goal && allocation.activeGoal && (
        <ActivationField control={form.control} activeGoal={allocation.activeGoal} />
      )}
      {goal && !isCompleted && (
        <Button label="Delete goal" variant="plain" onPress={deleteAndClose} />
      )}
    </Screen>
  );
}
