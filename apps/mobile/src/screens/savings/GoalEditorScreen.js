import { deriveGoals, forecastActiveGoal, isGoalCompleted } from '@dwindle/taper';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Button, Card, ListCard, Screen, ScreenHeader, SwitchRow } from '../../components/common';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { useProgress } from '../../hooks/useProgress';
import { ForecastCard } from './ForecastCard';
import { GoalAmountField } from './GoalAmountField';
import { GoalNameField } from './GoalNameField';
import { GoalPhotoField } from './GoalPhotoField';
import { useGoalForm } from './useGoalForm';
import { useGoalMutations } from './useGoalMutations';

/** Previews the dates of an active goal with `targetAmount`. */
function DraftForecast({ targetAmount, goals }) {
  const progress = useProgress();
  const draftGoal = { id: 'draft', targetAmount, active: true };
  const inactiveGoals = goals.filter(goal => !goal.active);
  const allocation = deriveGoals([...inactiveGoals, draftGoal], progress.saved);
  return <ForecastCard forecast={forecastActiveGoal(progress, allocation)} />;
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
  const isActive = goal ? goal.active : allocation.activeGoal === null;
  const availableAmount = (goal?.savedAmount ?? 0) + (isActive ? allocation.surplus : 0);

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
      <Card>
        <GoalNameField form={form} />
      </Card>
      {!isCompleted && <GoalAmountField form={form} availableAmount={availableAmount} />}
      <GoalPhotoField control={form.control} />
      {isActive && form.targetAmount !== null && (
        <DraftForecast targetAmount={form.targetAmount} goals={allocation.goals} />
      )}
      {!goal && allocation.activeGoal && (
        <ActivationField control={form.control} activeGoal={allocation.activeGoal} />
      )}
      {goal && !isCompleted && (
        <Button
          label="Delete goal"
          icon="trash-outline"
          variant="danger"
          onPress={deleteAndClose}
        />
      )}
    </Screen>
  );
}
