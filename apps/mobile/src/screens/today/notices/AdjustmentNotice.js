import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/common';
import { NoticeCard } from './NoticeCard';

export function AdjustmentNotice({ onDismiss }) {
  const navigation = useNavigation();

  return (
    <NoticeCard
      icon="options-outline"
      title="Let the plan fit you"
      message="Two weeks have gone over budget. You can start again from what you drink now, and keep your history, badges and savings."
      onDismiss={onDismiss}
    >
      <Button
        label="Adjust my plan"
        variant="inverse"
        onPress={() => navigation.navigate('AdjustPlan', { baseSource: 'intake' })}
      />
    </NoticeCard>
  );
}
