import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { useEasedValue } from '../../hooks/useEasedValue';

const SIZE = 136;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A ring filled to `fraction`, around `children`. `color` replaces the action gradient. */
export function BudgetRing({ fraction, color, children }) {
  const { colors } = useTheme();
  const easedFraction = useEasedValue(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - easedFraction.get()),
  }));

  return (
    <View style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
