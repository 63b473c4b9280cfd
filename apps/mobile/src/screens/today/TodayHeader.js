import { DAYS_PER_WEEK } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';

import { Chip, IconButton, ScreenHeader } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';

export function TodayHeader() {
  const navigation = useNavigation();
  const { currentWeek, currentStreak, dayIndex } = useProgress();
  const { formatCount } = useFormat();
  const streak = formatCount(currentStreak, 'day');
  const dayOfWeek = (dayIndex % DAYS_PER_WEEK) + 1;

  return (
    <ScreenHeader title="Today" overline={`Week ${currentWeek.index} · day ${dayOfWeek} of 7`}>
      <Chip
        icon="flame"
        iconTone="link"
        label={streak}
        aria-label={`Streak: ${streak}. Share`}
        onPress={() => navigation.navigate('ShareCard')}
      />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </ScreenHeader>
  );
}
