import { useNavigation } from '@react-navigation/native';

import { Chip, IconButton, ScreenHeader } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { useSizeClass } from '../../hooks/useSizeClass';

export function TodayHeader() {
  const navigation = useNavigation();
  const { currentWeek, currentStreak, dayOfWeek } = useProgress();
  const { formatCount, formatNumber } = useFormat();
  const { isNarrow } = useSizeClass();
  const streak = formatCount(currentStreak, 'day');

  return (
    <ScreenHeader title="Today" overline={`Week ${currentWeek.index} · day ${dayOfWeek} of 7`}>
      <Chip
        icon="flame"
        iconTone="link"
        label={isNarrow ? formatNumber(currentStreak) : streak}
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
