import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles';
import { BREATH_DURATION_S, BREATH_PHASES, RESET_DURATION_S } from '../../utils/breathing';

const MAX_SIZE = 324;
const COMPACT_SIZE = 300;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const VIEW_BOX = `0 0 ${MAX_SIZE} ${MAX_SIZE}`;
const CENTER = { cx: MAX_SIZE / 2, cy: MAX_SIZE / 2 };
const ARC = { ...CENTER, r: 159, strokeWidth: 4, fill: 'none' };
const ARC_LENGTH = 2 * Math.PI * ARC.r;
const CONTRACTED_SCALE = 0.7;

const KEYFRAME_SECONDS = [0, ...BREATH_PHASES.map(phase => phase.endS)];
const KEYFRAME_EXPANSIONS = [0, ...BREATH_PHASES.map(phase => phase.endExpansion)];
const easeBreath = Easing.inOut(Easing.sin);

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** Returns a shared value that interpolates between the clock's whole seconds. */
function useContinuousSeconds(elapsedS) {
  const seconds = useSharedValue(elapsedS);

  useEffect(() => {
    const nextS = Math.min(elapsedS + 1, RESET_DURATION_S);
    seconds.set(withTiming(nextS, { duration: 1000, easing: Easing.linear }));
  }, [seconds, elapsedS]);

  return seconds;
}

function ProgressArc({ seconds }) {
  const { colors } = useTheme();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - seconds.get() / RESET_DURATION_S),
  }));

  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={styles.arc} aria-hidden>
      <Circle {...ARC} stroke={colors.foreground} strokeOpacity={0.1} />
      <AnimatedCircle
        {...ARC}
        stroke={colors.action[1]}
        strokeLinecap="round"
        strokeDasharray={ARC_LENGTH}
        animatedProps={arcProps}
      />
    </Svg>
  );
}

/** Scales with the breath. With reduced motion its size is constant and its opacity changes. */
function BreathCircle({ seconds }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const breathStyle = useAnimatedStyle(() => {
    const breathS = seconds.get() % BREATH_DURATION_S;
    const expansion = easeBreath(interpolate(breathS, KEYFRAME_SECONDS, KEYFRAME_EXPANSIONS));
    if (isMotionReduced) return { opacity: interpolate(expansion, [0, 1], [0.35, 1]) };
    return { transform: [{ scale: interpolate(expansion, [0, 1], [CONTRACTED_SCALE, 1]) }] };
  });

  return (
    <Animated.View
      testID="breath-circle"
      style={[StyleSheet.absoluteFill, breathStyle]}
      aria-hidden
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Defs>
          <RadialGradient id="breathGlow">
            <Stop offset={0.45} stopColor={colors.action[1]} stopOpacity={0.03} />
            <Stop offset={1} stopColor={colors.action[1]} stopOpacity={0.2} />
          </RadialGradient>
        </Defs>
        <Circle {...CENTER} r={146} fill="url(#breathGlow)" />
        <Circle {...CENTER} r={128} fill="none" stroke={colors.action[0]} strokeWidth={3} />
      </Svg>
    </Animated.View>
  );
}

/** The breathing circle inside an arc that shows `elapsedS` of the reset, around a `title`. */
export function BreathingRing({ elapsedS, title, countdownS }) {
  const { width, height } = useWindowDimensions();
  const seconds = useContinuousSeconds(elapsedS);
  const size = Math.min(MAX_SIZE, width - 2 * spacing.xxl, height * MAX_WINDOW_HEIGHT_FRACTION);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <ProgressArc seconds={seconds} />
      <BreathCircle seconds={seconds} />
      <AppText variant={size < COMPACT_SIZE ? 'heading' : 'title'} role="heading">
        {title}
      </AppText>
      {countdownS !== undefined && (
        <AppText tone="muted" aria-hidden>
          {countdownS}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
