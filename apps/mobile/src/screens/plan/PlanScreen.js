import { isSetUpCorrectable, listPlannedWeeks } from '@dwindle/taper';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  Column,
  ListCard,
  Screen,
  screenContentStyle,
  ScreenHeader,
  SectionHeader,
} from '../../components/common';
import { ExpandableList } from '../../components/ExpandableList';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { spacing } from '../../styles';
import { EstimateList } from './EstimateList';
import { PlanSummary } from './PlanSummary';
import { WeekRow } from './WeekRow';

/** Groups the finished weeks by the month in which they start, newest first. */
function groupFinishedWeeks({ weeks, currentWeek }) {
  const weeksByMonth = new Map();
  for (const week of weeks.slice(0, currentWeek.index).reverse()) {
    const month = week.startDate.slice(0, 'YYYY-MM'.length);
    weeksByMonth.set(month, [...(weeksByMonth.get(month) ?? []), week]);
  }
  return Array.from(weeksByMonth, ([key, monthWeeks]) => ({ key, weeks: monthWeeks }));
}

function renderWeek(week) {
  return <WeekRow key={week.index} week={week} />;
}

function MonthSection({ weeks }) {
  const { formatMonth } = useFormat();
  return (
    <Column gap="sm" style={styles.month}>
      <AppText variant="label" tone="muted" role="heading" aria-level={3}>
        {formatMonth(weeks[0].startDate)}
      </AppText>
      <ListCard>{weeks.map(renderWeek)}</ListCard>
    </Column>
  );
}

function renderMonth({ item }) {
  return <MonthSection weeks={item.weeks} />;
}

function PlanOverview() {
  const progress = useProgress();
  const { index } = progress.currentWeek;
  return (
    <Column gap="md">
      <PlanSummary progress={progress} />
      <EstimateList />
      <SectionHeader title="Now and next" />
      <ExpandableList
        items={listPlannedWeeks(progress).slice(index)}
        pluralName="weeks"
        renderItem={renderWeek}
      />
      {index > 0 && <SectionHeader title="Earlier weeks" />}
    </Column>
  );
}

export function PlanScreen({ navigation }) {
  const progress = useProgress();
  const months = useMemo(() => groupFinishedWeeks(progress), [progress]);
  const editorRoute = isSetUpCorrectable(progress) ? 'CorrectSetUp' : 'AdjustPlan';

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Your plan" onBack={navigation.goBack} />}
      footer={
        <Button
          icon="options-outline"
          label="Adjust my plan"
          onPress={() => navigation.navigate(editorRoute)}
        />
      }
    >
      <FlatList
        data={months}
        renderItem={renderMonth}
        ListHeaderComponent={PlanOverview}
        initialNumToRender={1}
        maxToRenderPerBatch={3}
        windowSize={5}
        contentContainerStyle={screenContentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { paddingVertical: spacing.sm },
});
