import { BADGE_DAYS, getNextBadge } from '@dwindle/taper';
import { ScrollView } from 'react-native';

import { AppText, Card, Row, Touchable } from '../../components/common';
import { Medal } from '../../components/medal/Medal';
import { useRecords } from '../../context/StoreContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { corners, sizes, spacing } from '../../styles';

/** Selects one of the earned badges by its days. */
export function BadgePicker({ value, onChange }) {
  const styles = useStyles();
  const { formatCount } = useFormat();
  const badges = useRecords('badges');
  const nextBadge = getNextBadge(useProgress(), badges);

  function renderOption(days) {
    const isEarned = badges.some(badge => badge.days === days);
    const medal = <Medal days={days} size={38} isPlain isLocked={!isEarned} />;
    if (!isEarned) {
      return (
        <Row key={days} style={[styles.option, styles.locked]}>
          {medal}
        </Row>
      );
    }
    return (
      <Touchable
        key={days}
        role="radio"
        aria-label={`${days}-day badge`}
        aria-checked={days === value}
        onPress={() => onChange(days)}
        style={[styles.option, days === value && styles.selected]}
      >
        {medal}
      </Touchable>
    );
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Row justify="space-between" wrap style={styles.heading}>
        <AppText variant="bodyStrong">Badge</AppText>
        {nextBadge && (
          <AppText variant="small" tone="muted">
            {badges.length === 0 ? 'First' : 'Next'} in {formatCount(nextBadge.daysToGo, 'day')}
          </AppText>
        )}
      </Row>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.options}
      >
        {BADGE_DAYS.map(renderOption)}
      </ScrollView>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { paddingHorizontal: 0, paddingTop: spacing.md, paddingBottom: spacing.sm },
  heading: { paddingHorizontal: spacing.lg },
  options: { flexGrow: 1, paddingHorizontal: spacing.sm },
  option: {
    ...corners.small,
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  locked: { minWidth: 36 },
  selected: { borderWidth: 2, borderColor: colors.foreground },
}));
