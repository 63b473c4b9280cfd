import { countByWeekdayAndHour, HOURS_PER_DAY } from '@dwindle/taper';
import { View } from 'react-native';

import { AppText, Column, Row } from '../../components/common';
import { useSettings } from '../../context/StoreContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { WEEKDAY_NAMES } from './describePattern';

const HOUR_LABEL_INTERVAL = 6;
// The scale never ends below this count, so that a single event does not look like a peak.
const MIN_SCALE_COUNT = 3;
const MIN_CELL_OPACITY = 0.35;
const LEGEND_INTENSITIES = [0, 1 / 3, 2 / 3, 1];

/** `intensity` is from 0 (one event) to 1 (the end of the scale), or null for no event. */
function Cell({ intensity }) {
  const styles = useStyles();
  if (intensity === null) return <View style={styles.cell} />;
  const opacity = MIN_CELL_OPACITY + intensity * (1 - MIN_CELL_OPACITY);
  return <View style={[styles.cell, styles.filledCell, { opacity }]} />;
}

/** The grid has fixed label columns, so its text scales less than body text. */
function AxisLabel(textProps) {
  return <AppText variant="caption" tone="muted" maxFontSizeMultiplier={1.2} {...textProps} />;
}

function WeekdayRow({ name, hourCounts, hours, scaleCount }) {
  const styles = useStyles();
  const { formatCount, formatHour } = useFormat();
  const totalCount = hourCounts.reduce((total, count) => total + count, 0);
  const peakTime = formatHour(hourCounts.indexOf(Math.max(...hourCounts)));
  const summary =
    totalCount === 0 ? 'none' : `${formatCount(totalCount, 'craving')}, busiest at ${peakTime}`;

  return (
    <Row accessible role="img" aria-label={`${name}: ${summary}`} style={styles.cells}>
      <AxisLabel style={styles.weekday}>{name.slice(0, 3)}</AxisLabel>
      {hours.map(hour => (
        <Cell
          key={hour}
          intensity={hourCounts[hour] === 0 ? null : (hourCounts[hour] - 1) / (scaleCount - 1)}
        />
      ))}
    </Row>
  );
}

/** The weekday-by-hour grid of `events`. Its columns begin at the hour the user's day starts. */
export function HeatMap({ events }) {
  const styles = useStyles();
  const { dayStartHour } = useSettings();
  const { formatCount, formatNumber, formatHour } = useFormat();

  const counts = countByWeekdayAndHour(events);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...counts.flat());
  const hours = Array.from(
    { length: HOURS_PER_DAY },
    (_, offset) => (dayStartHour + offset) % HOURS_PER_DAY
  );
  const labelledHours = hours.filter((_, offset) => offset % HOUR_LABEL_INTERVAL === 0);

  return (
    <Column gap="sm">
      <Column style={styles.cells}>
        {WEEKDAY_NAMES.map((name, weekdayIndex) => (
          <WeekdayRow
            key={name}
            name={name}
            hourCounts={counts[weekdayIndex]}
            hours={hours}
            scaleCount={scaleCount}
          />
        ))}
        <Row aria-hidden style={styles.cells}>
          <View style={styles.weekday} />
          {labelledHours.map(hour => (
            <Column key={hour} fill>
              <AxisLabel>{formatHour(hour)}</AxisLabel>
            </Column>
          ))}
        </Row>
      </Column>
      <Row aria-hidden justify="flex-end">
        <AxisLabel>{formatNumber(1)}</AxisLabel>
        <Row style={[styles.cells, styles.legend]}>
          {LEGEND_INTENSITIES.map(intensity => (
            <Cell key={intensity} intensity={intensity} />
          ))}
        </Row>
        <AxisLabel>{formatCount(scaleCount, 'craving')}</AxisLabel>
      </Row>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  cells: { gap: 2 },
  weekday: { width: 32 },
  cell: { flex: 1, height: 22, borderRadius: 3, backgroundColor: colors.inset },
  filledCell: { backgroundColor: colors.accent },
  legend: { width: 48 },
}));
