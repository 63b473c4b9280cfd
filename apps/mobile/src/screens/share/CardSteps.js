import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const VIEW_WIDTH = 304;
const VIEW_HEIGHT = 142;
const STEP_GAP = 4;
const STEP_RADIUS = 6;
const MIN_STEP_HEIGHT = 8;

/** The plan's falling steps. `steps` is `[{ fraction, isReached }]`, with fractions from 0 to 1. */
export function CardSteps({ steps, width }) {
  const gradientId = useId();
  const { colors, isDark } = useTheme();
  const futureColor = isDark ? colors.foreground : colors.accent;
  const stride = (VIEW_WIDTH + STEP_GAP) / steps.length;

  return (
    <Svg
      width={width}
      height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
      viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.action[0]} />
          <Stop offset="1" stopColor={colors.action[1]} />
        </LinearGradient>
      </Defs>
      {steps.map(({ fraction, isReached }, index) => {
        const height = MIN_STEP_HEIGHT + fraction * (VIEW_HEIGHT - MIN_STEP_HEIGHT);
        // Each step extends below the view box, which clips its bottom corners.
        return (
          <Rect
            key={index}
            x={index * stride}
            y={VIEW_HEIGHT - height}
            width={stride - STEP_GAP}
            height={height + STEP_RADIUS}
            rx={STEP_RADIUS}
            fill={isReached ? `url(#${gradientId})` : futureColor}
            fillOpacity={isReached ? 1 : 0.16}
          />
        );
      })}
    </Svg>
  );
}
