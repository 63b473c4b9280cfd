import { addDays, DAYS_PER_WEEK, getDaySummary } from '@dwindle/taper';
import { memo } from 'react';
import { View } from 'react-native';

import { ActionGradient, AppText, Column, Icon, Row } from '../../components/common';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { corners } from '../../styles';

const STATUSES = {
  future: { label: 'to come', tone: 'muted' },
  kept: { label: 'within its share', tone: 'green' },
  overShare: { label: 'above its share', tone: 'amber', icon: 'arrow-up-circle' },
  slip: { label: 'over budget', tone: 'red', icon: 'alert-circle' },
};

function getStatus({ isFuture, isSlipDay, isKept }) {
  if (isFuture) return STATUSES.future;
  if (isSlipDay) return STATUSES.slip;
  return isKept ? STATUSES.kept : STATUSES.overShare;
}

const DayCircle = memo(function DayCircle({ day, usage, status, isEstimate, isToday }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { formatCans, formatNumber, formatRelativeDay, formatWeekday } = useFormat();
  const amount = `${isEstimate ? 'about ' : ''}${formatCans(usage)}`;

  return (
    <Column
      gap="xs"
      align="center"
      accessible
      role="img"
      aria-label={`${formatRelativeDay(day)}: ${amount}, ${status.label}`}
    >
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        tone={isToday ? 'foreground' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatWeekday(day)}
      </AppText>
      <View style={[styles.circle, { backgroundColor: colors[status.tone].tint ?? colors.inset }]}>
        {isToday && <ActionGradient />}
        {(status !== STATUSES.future || usage > 0) && (
          <AppText
            variant="captionStrong"
            tone={isToday ? 'onAction' : status.tone}
            maxFontSizeMultiplier={1}
          >
            {isEstimate && '~'}
            {formatNumber(usage)}
          </AppText>
        )}
      </View>
      {status.icon && (
        <Icon name={status.icon} tone={status.tone} size={14} style={styles.marker} />
      )}
    </Column>
  );
});

export function WeekDays({ progress }) {
  const summaries = Array.from({ length: DAYS_PER_WEEK }, (_, offset) =>
    getDaySummary(progress, addDays(progress.currentWeek.startDate, offset))
  );

  return (
    <Row gap="none" justify="space-between">
      {summaries.map(summary => (
        <DayCircle
          key={summary.day}
          day={summary.day}
          usage={summary.usage}
          status={getStatus(summary)}
          isEstimate={summary.isEstimate}
          isToday={summary.day === progress.today}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  circle: {
    ...corners.round,
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  marker: {
    ...corners.round,
    position: 'absolute',
    right: -3,
    bottom: -3,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
}));
