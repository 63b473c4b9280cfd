import { forecastActiveGoal, isGoalCompleted } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';

import { Button, EmptyState, IconButton, Screen, ScreenHeader } from '../../components/common';
import { SkipButton } from '../../components/SkipButton';
import { useSheets } from '../../context/SheetContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useGoals } from '../../hooks/useGoals';
import { usePlusGate } from '../../hooks/usePlusGate';
import { useProgress } from '../../hooks/useProgress';
import { AvoidedCansCard } from './AvoidedCansCard';
import { CalculationSheet } from './CalculationSheet';
import { ForecastCard } from './ForecastCard';
import { GoalList } from './GoalList';
import { GoalHero, SurplusHero } from './SavingsHero';
import { SavingsNotes } from './SavingsNotes';
import { SavingsTiles } from './SavingsTiles';

function ActiveGoalSection() {
  const allocation = useGoals();
  const forecast = forecastActiveGoal(useProgress(), allocation);
  return (
    <>
      <GoalHero goal={allocation.activeGoal} canCount={forecast.canCount} />
      <SavingsNotes />
      <ForecastCard forecast={forecast} />
    </>
  );
}

function NoGoalSection({ onAddGoal }) {
  return (
    <>
      <SurplusHero />
      <SavingsNotes />
      <EmptyState
        icon="gift-outline"
        title="Pick something you want"
        message="The cans you skip will pay for it, and you will see the day it is yours."
      >
        <Button label="Set a goal" onPress={onAddGoal} />
      </EmptyState>
    </>
  );
}

export function SavingsScreen() {
  const navigation = useNavigation();
  const { goals, activeGoal } = useGoals();
  const { canAddGoal } = useEntitlements();
  const runWithPlus = usePlusGate('goals');
  const { openSheet } = useSheets();

  const pendingGoals = goals.filter(goal => goal !== activeGoal && !isGoalCompleted(goal));
  const completedGoals = goals.filter(isGoalCompleted).reverse();

  function openGoalEditor(goalId) {
    navigation.navigate('GoalEditor', { goalId });
  }

  function startNewGoal() {
    if (canAddGoal) openGoalEditor();
    else runWithPlus(openGoalEditor);
  }

  const header = (
    <ScreenHeader title="Savings">
      {activeGoal && (
        <IconButton
          icon="create-outline"
          label={`Edit ${activeGoal.name}`}
          onPress={() => openGoalEditor(activeGoal.id)}
        />
      )}
      <IconButton icon="add" label="Add a goal" onPress={startNewGoal} />
    </ScreenHeader>
  );

  return (
    // The key resets the scroll position when another goal becomes active.
    <Screen key={activeGoal?.id} isTab header={header}>
      {activeGoal ? <ActiveGoalSection /> : <NoGoalSection onAddGoal={startNewGoal} />}
      <SavingsTiles />
      <AvoidedCansCard />
      <SkipButton showsAmount />
      <GoalList title="Up next" goals={pendingGoals} />
      <GoalList title="Reached" goals={completedGoals} />
      <Button
        label="How this is counted"
        icon="help-circle-outline"
        variant="plain"
        onPress={() => openSheet(CalculationSheet)}
      />
    </Screen>
  );
}
