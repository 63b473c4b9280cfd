import { View } from 'react-native';

import { createStylesHook } from '../context/ThemeContext';
import { useFormat } from '../hooks/useFormat';
import { spacing } from '../styles';
import { sampleItems } from '../utils/lists';
import { ActionGradient, AppText, Column, Row } from './common';

const MAX_BAR_COUNT = 40;
const MAX_LABELLED_BAR_COUNT = 8;
const LEADING_LABEL_COUNT = 4;
const MAX_SHORT_LABEL_LENGTH = 2;
const MIN_BAR_HEIGHT = 4;

function hasShortLabel(bar) {
  return String(bar.quota).length <= MAX_SHORT_LABEL_LENGTH;
}

/** Returns how many bars, counted from the first, are wide enough to show their quota. */
function countLeadingLabels(bars) {
  if (bars.length <= MAX_LABELLED_BAR_COUNT) return bars.length;
  if (bars.some(bar => bar.isLabelled)) return 0;
  const areShort = bars.slice(0, LEADING_LABEL_COUNT).every(hasShortLabel);
  return areShort && bars.length <= 2 * MAX_LABELLED_BAR_COUNT ? LEADING_LABEL_COUNT : 1;
}

/** A long label over a narrow first or last bar is aligned to the chart's edge, to stay inside it. */
function getLabelAlignment(bars, index) {
  if (bars.length <= MAX_LABELLED_BAR_COUNT || hasShortLabel(bars[index])) return 'center';
  if (index === 0) return 'start';
  return index === bars.length - 1 ? 'end' : 'center';
}

function Bar({ step, height }) {
  const styles = useStyles();
  if (step.isMuted) return <View style={[styles.bar, styles.muted, { height }]} />;
  if (step.quota === 0) return <View style={[styles.bar, styles.zero, { height }]} />;
  return <ActionGradient style={[styles.bar, { height }]} />;
}

/**
 * The falling steps of a plan. `steps` is `[{ quota, caption?, isMuted?, isLabelled? }]`.
 * `maxQuota` sets the scale, so that two charts can share one.
 */
export function StepsChart({ steps, height = 112, maxQuota, startCaption, endCaption }) {
  const styles = useStyles();
  const { formatNumber } = useFormat();
  const bars = sampleItems(steps, MAX_BAR_COUNT);
  const scale = height / (maxQuota ?? Math.max(1, ...bars.map(bar => bar.quota)));
  const leadingLabelCount = countLeadingLabels(bars);
  const gap = Math.min(spacing.sm, Math.ceil(48 / bars.length));
  const summary = `Cans a week: ${bars.map(bar => formatNumber(bar.quota)).join(', ')}`;

  return (
    <Column gap="xs" accessible role="img" aria-label={summary}>
      <Row align="flex-end" style={{ gap }}>
        {bars.map((step, index) => (
          <Column key={index} fill align="center" gap="xs">
            {(step.isLabelled || index < leadingLabelCount || index === bars.length - 1) && (
              <AppText
                variant="captionStrong"
                maxFontSizeMultiplier={1.2}
                style={[styles.value, styles[getLabelAlignment(bars, index)]]}
              >
                {formatNumber(step.quota)}
              </AppText>
            )}
            <Bar step={step} height={Math.max(MIN_BAR_HEIGHT, step.quota * scale)} />
          </Column>
        ))}
      </Row>
      {bars[0].caption && (
        <Row align="flex-start" style={{ gap }}>
          {bars.map((step, index) => (
            <AppText key={index} variant="caption" tone="muted" style={styles.caption}>
              {step.caption}
            </AppText>
          ))}
        </Row>
      )}
      {startCaption && (
        <Row justify="space-between">
          <AppText variant="caption" tone="muted">
            {startCaption}
          </AppText>
          <AppText variant="caption" tone="muted">
            {endCaption}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { alignSelf: 'stretch', borderRadius: 6 },
  muted: { backgroundColor: colors.link, opacity: 0.18 },
  zero: { backgroundColor: colors.green.fill },
  // Wider than a narrow bar, so that the number stays on one line.
  value: { width: 44, maxWidth: 44 },
  start: { alignSelf: 'flex-start', textAlign: 'left' },
  center: { textAlign: 'center' },
  end: { alignSelf: 'flex-end', textAlign: 'right' },
  caption: { flex: 1, textAlign: 'center' },
}));
