import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createStylesHook, useTheme } from '../context/ThemeContext';
import { useEasedValue } from '../hooks/useEasedValue';
import { useHaptics } from '../hooks/useHaptics';
import { corners } from '../styles';
import { AutoFocusHeading, AppText, Column } from './common';

const BURST_DURATION_MS = 900;
const PARTICLE_COUNT = 26;
const PARTICLE_DISTANCES = [100, 90, 106, 94];
const HORIZONTAL_STRETCH = 1.3;
const PARTICLE_SHAPES = [
  { width: 6, height: 14, borderRadius: 3 },
  { width: 8, height: 8, borderRadius: 4 },
  { width: 9, height: 9, borderRadius: 2 },
];

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const distance = PARTICLE_DISTANCES[index % PARTICLE_DISTANCES.length];
  return {
    offsetX: Math.cos(angle) * distance * HORIZONTAL_STRETCH,
    offsetY: Math.sin(angle) * distance,
    rotationDegrees: 120 + index * 47,
    shape: PARTICLE_SHAPES[index % PARTICLE_SHAPES.length],
  };
});

function Particle({ offsetX, offsetY, rotationDegrees, shape, color, burstFraction }) {
  const styles = useStyles();
  const motionStyle = useAnimatedStyle(() => ({
    opacity: burstFraction.get(),
    transform: [
      { translateX: offsetX * burstFraction.get() },
      { translateY: offsetY * burstFraction.get() },
      { rotate: `${rotationDegrees * burstFraction.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, shape, { backgroundColor: color }, motionStyle]} />
  );
}

/**
 * A confetti burst around `children`, which are decorative and up to 130 points wide, above a
 * `title` and a `message`. The burst and a success haptic play once, on mount.
 */
export function Celebration({ title, message, children }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const burstFraction = useEasedValue(1, { from: 0, durationMs: BURST_DURATION_MS });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(burstFraction.get(), [0, 0.8, 1], [0.5, 1.08, 1]) }],
  }));
  const palette = [
    colors.accent,
    colors.green.fill,
    colors.action[0],
    colors.red.fill,
    colors.amber.fill,
  ];

  useEffect(() => {
    playHaptic('success');
  }, [playHaptic]);

  return (
    <Column gap="sm">
      <View style={styles.artwork} aria-hidden>
        <View style={[styles.halo, styles.outerHalo]} />
        <View style={[styles.halo, styles.innerHalo]} />
        {PARTICLES.map((particle, index) => (
          <Particle
            key={index}
            {...particle}
            color={palette[index % palette.length]}
            burstFraction={burstFraction}
          />
        ))}
        <Animated.View style={scaleStyle}>{children}</Animated.View>
      </View>
      <AutoFocusHeading align="center">{title}</AutoFocusHeading>
      <AppText tone="muted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook(colors => ({
  artwork: { height: 228, alignItems: 'center', justifyContent: 'center' },
  halo: { ...corners.round, position: 'absolute', backgroundColor: colors.action[0] },
  outerHalo: { width: 176, height: 176, opacity: 0.14 },
  innerHalo: { width: 144, height: 144, opacity: 0.2 },
  particle: { position: 'absolute' },
}));
