import { BADGE_DAYS, getNextBadge, hasOpenAbsence } from '@dwindle/taper';
import { StyleSheet } from 'react-native';

import {
  ActionGradient,
  AppText,
  Note,
  ProgressBar,
  Row,
  Screen,
  ScreenHeader,
} from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { corners, spacing } from '../../styles';
import { BadgeTile } from './BadgeTile';

function BadgeDaysCard() {
  const { formatCount, formatLongDay } = useFormat();
  const progress = useProgress();
  const nextBadge = getNextBadge(progress, useRecords('badges'));

  return (
    <ActionGradient style={styles.card}>
      <AppText variant="title" tone="onAction">
        {formatCount(progress.badgeDays, 'badge day')}
      </AppText>
      {nextBadge && (
        <ProgressBar
          label={`Progress to the ${nextBadge.days}-day badge`}
          fraction={progress.badgeDays / nextBadge.days}
          isOnGradient
        />
      )}
      <AppText tone="onAction">
        {nextBadge
          ? `Your ${nextBadge.days}-day badge is due on ${formatLongDay(nextBadge.day)}.`
          : 'All seven badges are yours.'}
      </AppText>
    </ActionGradient>
  );
}

export function BadgesScreen({ navigation }) {
  const badges = useRecords('badges');
  const isAbsenceOpen = hasOpenAbsence(useRecords('activity'), useToday());

  return (
    <Screen header={<ScreenHeader title="Badges" onBack={navigation.goBack} />}>
      <BadgeDaysCard />
      {isAbsenceOpen && (
        <Note icon="sunny-outline">
          Welcome back. New badges unlock once you answer “About how many a day?” on Today.
        </Note>
      )}
      <Note>Each finished day without a slip counts. A slip never takes days or badges away.</Note>
      <Row gap="md" align="stretch" wrap>
        {BADGE_DAYS.map(days => (
          <BadgeTile
            key={days}
            days={days}
            earnedDay={badges.find(badge => badge.days === days)?.earnedDay ?? null}
          />
        ))}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { ...corners.hero, padding: spacing.xl, gap: spacing.md },
});
