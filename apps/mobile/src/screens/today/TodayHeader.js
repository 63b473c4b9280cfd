import { useNavigation } from '@react-navigation/native';

import { Chip, IconButton, ScreenHeader } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProgressValue } from '../../hooks/useProgress';
import { useSizeClass } from '../../hooks/useSizeClass';

export function TodayHeader() {
  const navigation = useNavigation();
  const weekIndex = useProgressValue(progress => progress.currentWeek.index);
  const dayOfWeek = useProgressValue(progress => progress.dayOfWeek);
  const currentStreak = useProgressValue(progress => progress.currentStreak);
  const { formatCount, formatNumber } = useFormat();
  const { isNarrow } = useSizeClass();
  const streak = formatCount(currentStreak, 'day');

  return (
    <ScreenHeader title="Today" overline={`Week ${weekIndex} · day ${dayOfWeek} of 7`}>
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
