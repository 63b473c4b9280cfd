import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Celebration } from '../../components/Celebration';
import { Button, ListCard, ListRow, Sheet } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGoals } from '../../hooks/useGoals';
import { corners } from '../../styles';
import { GoalPhoto } from './GoalPhoto';
import { SavingsJar } from './SavingsJar';

function CarryOverCard() {
  const { activeGoal, surplus } = useGoals();
  const { formatMoney } = useFormat();

  if (!activeGoal && surplus === 0) return null;

  return (
    <ListCard>
      {activeGoal ? (
        <ListRow
          icon="arrow-forward"
          title={`Next up: ${activeGoal.name}`}
          subtitle={`It starts from ${formatMoney(activeGoal.savedAmount)}.`}
        />
      ) : (
        <ListRow
          icon="arrow-forward"
          title={`${formatMoney(surplus)} carries over`}
          subtitle="It is waiting for your next goal."
        />
      )}
    </ListCard>
  );
}

export function GoalReachedSheet({ goal, onClose }) {
  const navigation = useNavigation();
  const { activeGoal } = useGoals();
  const { formatMoney } = useFormat();

  function openGoalEditor() {
    onClose();
    navigation.navigate('GoalEditor');
  }

  const footer = activeGoal ? (
    <Button label="Keep going" onPress={onClose} />
  ) : (
    <>
      <Button label="Pick my next goal" onPress={openGoalEditor} />
      <Button label="Later" variant="plain" onPress={onClose} />
    </>
  );

  return (
    <Sheet label="Goal reached" footer={footer} onClose={onClose}>
      <Celebration
        title="You got there!"
        message={`${formatMoney(goal.targetAmount)} for ${goal.name}.\nAll from cans you did not buy.`}
      >
        <GoalPhoto goal={goal} fallback={<SavingsJar fraction={1} />} style={styles.photo} />
      </Celebration>
      <CarryOverCard />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { ...corners.round, width: 128, height: 128 },
});
