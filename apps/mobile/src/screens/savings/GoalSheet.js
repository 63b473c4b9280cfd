import { isGoalCompleted } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import { Button, Note, ProgressBar, Sheet } from '../../components/common';
import { useEntitlements } from '../../hooks/useEntitlements';
import { corners } from '../../styles';
import { GoalPhoto } from './GoalPhoto';
import { useGoalStatusText } from './useGoalStatusText';

function GoalNote({ isCompleted, isReadOnly }) {
  if (isCompleted) {
    return <Note icon="checkmark-circle-outline">Paid for with cans you did not buy.</Note>;
  }
  if (isReadOnly) {
    return (
      <Note icon="lock-closed-outline">
        Read-only without Dwindle Plus. It keeps its money, and gets its turn after your current
        goal.
      </Note>
    );
  }
  return <Note>It keeps its money while you save for something else.</Note>;
}

/** Shows an inactive goal. Closes with the chosen command: 'activate', 'edit', 'unlock' or 'delete'. */
export function GoalSheet({ goal, onClose }) {
  const { canActivateGoal, canEditGoal } = useEntitlements();
  const statusText = useGoalStatusText(goal);
  const isCompleted = isGoalCompleted(goal);
  const isReadOnly = !canEditGoal(goal);

  const footer = isReadOnly ? (
    <>
      <Button label="See Dwindle Plus" onPress={() => onClose('unlock')} />
      <Button
        label="Delete goal"
        icon="trash-outline"
        variant="danger"
        onPress={() => onClose('delete')}
      />
    </>
  ) : (
    <>
      {!isCompleted && canActivateGoal(goal) && (
        <Button label="Save for this one now" onPress={() => onClose('activate')} />
      )}
      <Button label="Edit goal" variant="secondary" onPress={() => onClose('edit')} />
    </>
  );

  return (
    <Sheet title={goal.name} subtitle={statusText} footer={footer} onClose={onClose}>
      <GoalPhoto goal={goal} style={styles.photo} />
      <ProgressBar fraction={goal.fraction} label={`Saved toward ${goal.name}`} />
      <GoalNote isCompleted={isCompleted} isReadOnly={isReadOnly} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  photo: { ...corners.card, width: '100%', aspectRatio: 1.6 },
});
