import { createBackdatedMoment, listLoggableDays } from '@dwindle/taper';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRecords, useSettings } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../styles';
import { AppText, Card, Chip, ErrorNote, Icon, Row, TimeField, Touchable } from '../common';

/** Shows when a drink was had, and expands to change it. `isNow` labels it "Now". */
export function MomentPicker({ moment, isNow = false, isInFuture, onChange }) {
  const plan = useRecords('plan');
  const today = useToday();
  const { dayStartHour } = useSettings();
  const { formatRelativeDay, formatTime } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = isNow ? 'Now' : `${formatRelativeDay(moment.day)}, ${formatTime(moment.time)}`;

  function changeMoment(day, time) {
    onChange(createBackdatedMoment(day, time, dayStartHour));
  }

  return (
    <>
      <Card gap="xs" style={styles.card}>
        <Touchable
          aria-label={`When: ${summary}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.summary}
        >
          <Icon name="time-outline" />
          <AppText style={styles.summaryText}>{summary}</AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
        {isExpanded && (
          <>
            <Row wrap role="radiogroup" aria-label="Day">
              {listLoggableDays(plan, today).map(day => (
                <Chip
                  key={day}
                  label={formatRelativeDay(day)}
                  isSelected={day === moment.day}
                  onPress={() => changeMoment(day, moment.time)}
                />
              ))}
            </Row>
            <TimeField
              title="Time"
              value={moment.time}
              onChange={time => changeMoment(moment.day, time)}
            />
          </>
        )}
      </Card>
      {isInFuture && <ErrorNote>That time has not come yet. Pick an earlier one.</ErrorNote>}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  summary: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  summaryText: { flex: 1 },
});
