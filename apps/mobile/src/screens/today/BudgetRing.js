import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';
import { useSizeClass } from '../../hooks/useSizeClass';

const SIZE = 136;
const NARROW_SIZE = 120;
const MAX_LARGE_VALUE_LENGTH = 4;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring filled to `fraction`, around two lines of text. `color` replaces the action gradient. */
export const BudgetRing = memo(function BudgetRing({ fraction, color, value, caption }) {
  const { colors } = useTheme();
  const { isNarrow } = useSizeClass();
  const size = isNarrow ? NARROW_SIZE : SIZE;
  const isValueLarge = !isNarrow && value.length <= MAX_LARGE_VALUE_LENGTH;
  const easedFraction = useEasedValue(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - easedFraction.get()),
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`} style={styles.drawing}>
        <Defs>
          <LinearGradient id="budgetArc">
            <Stop offset={0} stopColor={colors.action[0]} />
            <Stop offset={1} stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Circle {...CIRCLE} stroke={colors.line} />
        <AnimatedCircle
          {...CIRCLE}
          stroke={color ?? 'url(#budgetArc)'}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arcProps}
        />
      </Svg>
      <AppText variant={isValueLarge ? 'display' : 'title'} maxFontSizeMultiplier={1}>
        {value}
      </AppText>
      <AppText variant={isNarrow ? 'caption' : 'small'} tone="muted" maxFontSizeMultiplier={1.1}>
        {caption}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
