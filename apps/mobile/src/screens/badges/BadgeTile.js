import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Row, Touchable } from '../../components/common';
import { Medal } from '../../components/medal/Medal';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';
import { BADGE_NAMES } from './badgeNames';

function describeStatus(earnedDay, daysToGo, { formatCount, formatDay }) {
  if (earnedDay !== null) return `Earned ${formatDay(earnedDay)}`;
  // The days are complete, but the badge is not stored while an absence is unanswered.
  if (daysToGo <= 0) return 'Check in on Today';
  return `${formatCount(daysToGo, 'day')} to go`;
}

/** `earnedDay` is null for a locked badge. An earned badge opens the Share Card. */
export function BadgeTile({ days, earnedDay }) {
  const navigation = useNavigation();
  const { badgeDays } = useProgress();
  const status = describeStatus(earnedDay, days - badgeDays, useFormat());
  const isLocked = earnedDay === null;

  const card = (
    <Card gap="none" style={styles.card}>
      <Medal days={days} size={104} isLocked={isLocked} />
      <AppText variant="bodyStrong" align="center">
        {BADGE_NAMES[days]}
      </AppText>
      <Row gap="xs">
        {isLocked && <Icon name="lock-closed-outline" size={14} tone="muted" />}
        <AppText variant="small" tone="muted" align="center" style={styles.status}>
          {status}
        </AppText>
      </Row>
      {!isLocked && <Icon name="share-outline" size={18} tone="muted" style={styles.shareIcon} />}
    </Card>
  );

  if (isLocked) {
    const label = `${days}-day badge, locked. ${status}`;
    return (
      <View accessible role="img" aria-label={label} style={styles.tile}>
        {card}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${days}-day badge. ${status}. Share`}
      onPress={() => navigation.navigate('ShareCard', { badgeDays: days })}
      style={styles.tile}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 130 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.md,
  },
  status: { flexShrink: 1 },
  shareIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
});
