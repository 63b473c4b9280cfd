import { isGoalCompleted } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon, IconCircle, ListCard, ListRow, SectionHeader } from '../../components/common';
import { useSheets } from '../../context/SheetContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners } from '../../styles';
import { GoalPhoto } from './GoalPhoto';
import { GoalSheet } from './GoalSheet';
import { useGoalMutations } from './useGoalMutations';
import { useGoalStatusText } from './useGoalStatusText';

const THUMBNAIL_SIZE = 44;

function GoalRow({ goal, onPress }) {
  const isReadOnly = !useEntitlements().canEditGoal(goal);
  const statusText = useGoalStatusText(goal);
  const subtitle = isReadOnly ? `${statusText} · read-only` : statusText;
  const iconProps = isGoalCompleted(goal)
    ? { icon: 'checkmark', tone: 'green' }
    : { icon: 'gift-outline' };

  return (
    <ListRow
      title={goal.name}
      subtitle={subtitle}
      aria-label={`${goal.name}, ${subtitle}`}
      leading={
        <GoalPhoto
          goal={goal}
          fallback={<IconCircle {...iconProps} size={THUMBNAIL_SIZE} />}
          style={styles.thumbnail}
        />
      }
      trailing={isReadOnly ? <Icon name="lock-closed-outline" size={18} /> : undefined}
      onPress={onPress}
    />
  );
}

/** A titled list of inactive goals. Renders nothing if `goals` is empty. */
export function GoalList({ title, goals }) {
  const navigation = useNavigation();
  const runWithPlus = usePlusGate('goals');
  const { openSheet } = useSheets();
  const { switchToGoal, confirmAndDeleteGoal } = useGoalMutations();

  async function openGoal(goal) {
    const command = await openSheet(GoalSheet, { goal });
    if (command === 'activate') await switchToGoal(goal);
    if (command === 'edit') navigation.navigate('GoalEditor', { goalId: goal.id });
    if (command === 'unlock') runWithPlus();
    if (command === 'delete') await confirmAndDeleteGoal(goal);
  }

  if (goals.length === 0) return null;

  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {goals.map(goal => (
          <GoalRow key={goal.id} goal={goal} onPress={() => openGoal(goal)} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { ...corners.round, width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
