import { compareByTime, getDaySummary } from '@dwindle/taper';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Column, ListCard, ListRow, Row } from '../../components/common';
import { LogRow } from '../../components/logging/LogRow';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';

function Section({ title, summary, children }) {
  return (
    <Column gap="sm" style={styles.section}>
      <Row justify="space-between" align="baseline" wrap>
        <AppText variant="subheading" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted">
          {summary}
        </AppText>
      </Row>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

function DaySection({ day, logs }) {
  const progress = useProgress();
  const { formatCans, formatMg, formatRelativeDay } = useFormat();
  const { usage, caffeineMg, isEstimate } = getDaySummary(progress, day);
  const summary = `${isEstimate ? 'about ' : ''}${formatCans(usage)} · ${formatMg(caffeineMg)}`;

  return (
    <Section title={formatRelativeDay(day)} summary={summary}>
      {[...logs]
        .sort(compareByTime)
        .reverse()
        .map(log => (
          <LogRow key={log.id} log={log} isSlip={progress.slipLogIds.has(log.id)} />
        ))}
    </Section>
  );
}

function EstimateSection({ estimate }) {
  const navigation = useNavigation();
  const { formatCans, formatDayRange } = useFormat();

  return (
    <Section title={formatDayRange(estimate.from, estimate.to)} summary="Estimate">
      <ListRow
        icon="calendar-outline"
        title={`About ${formatCans(estimate.cansPerDay)} a day`}
        subtitle="Your answer for the days away"
        onPress={() => navigation.navigate('Plan')}
      />
    </Section>
  );
}

export function HistoryEntry({ entry }) {
  if (entry.estimate) return <EstimateSection estimate={entry.estimate} />;
  return <DaySection day={entry.day} logs={entry.logs} />;
}

const styles = StyleSheet.create({
  section: { paddingBottom: spacing.xl },
});
