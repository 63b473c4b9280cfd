// The SVG elements of CaffeineChart. `bar` is chart-kit's geometry, and `bar.raw` the data row.
import { Line, Rect, Text } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';
import { useFormat } from '../../../hooks/useFormat';
import { fonts, spacing, typography } from '../../../styles';

const MAX_BAR_RADIUS = 8;
const LEGEND_LINE_LENGTH = 20;
const { fontSize, lineHeight } = typography.caption;

function getBarPaint({ level, isEstimate }, colors) {
  if (level === null) return { fill: colors.line };
  const { fill, tint } = colors[level];
  if (!isEstimate) return { fill };
  return { fill: tint, stroke: fill, strokeDasharray: '4 2' };
}

export function CaffeineBar({ bar }) {
  const { colors } = useTheme();
  const { x, y, width, height, raw } = bar;
  return (
    <Rect
      testID={`caffeine-bar-${raw.key}`}
      x={x}
      y={y}
      width={width}
      height={height}
      rx={Math.min(MAX_BAR_RADIUS, width / 2, height / 2)}
      {...getBarPaint(raw, colors)}
    />
  );
}

export function BarValue({ bar, limitY }) {
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { caffeineMg, level } = bar.raw;
  if (level === null && caffeineMg === 0) return null;

  const wouldCrossLimitLine = bar.y > limitY && bar.y - limitY < lineHeight + spacing.xs;
  return (
    <Text
      x={bar.x + bar.width / 2}
      y={(wouldCrossLimitLine ? limitY : bar.y) - spacing.xs - 1}
      textAnchor="middle"
      fontFamily={fonts.bold}
      fontSize={fontSize}
      fill={level === null ? colors.muted : colors.foreground}
    >
      {formatNumber(Math.round(caffeineMg))}
    </Text>
  );
}

/** The horizontal axis, the limit line and its legend. */
export function ChartLines({ width, baselineY, limitY, limitMg }) {
  const { colors } = useTheme();
  const { formatMg } = useFormat();
  const span = { x1: spacing.lg, x2: width - spacing.lg };
  const legendX = span.x2 - LEGEND_LINE_LENGTH;
  const legendY = lineHeight / 2;
  const limitPaint = { stroke: colors.muted, strokeWidth: 1.25, strokeDasharray: '4 4' };

  return (
    <>
      <Line testID="caffeine-axis" {...span} y1={baselineY} y2={baselineY} stroke={colors.line} />
      <Line testID="caffeine-limit" {...span} y1={limitY} y2={limitY} {...limitPaint} />
      <Line x1={legendX} x2={span.x2} y1={legendY} y2={legendY} {...limitPaint} />
      <Text
        x={legendX - spacing.sm}
        y={fontSize}
        textAnchor="end"
        fontFamily={fonts.regular}
        fontSize={fontSize}
        fill={colors.muted}
      >
        {`${formatMg(limitMg)} daily limit`}
      </Text>
    </>
  );
}
