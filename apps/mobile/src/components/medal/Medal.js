import { useId } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { fonts, THEMES } from '../../styles';
import { MedalOrnaments } from './MedalOrnaments';

// The drawing is centred on the origin. The plain view box is cropped to the hexagon.
const FULL_VIEW_SIZE = 120;
const PLAIN_VIEW_SIZE = 72;
const RIM_POINTS = '0,-32 27.7,-16 27.7,16 0,32 -27.7,16 -27.7,-16';
const FACE_POINTS = '0,-24 20.8,-12 20.8,12 0,24 -20.8,12 -20.8,-12';

function getMedalPalette({ themeId, colors }, isLocked) {
  if (isLocked) {
    const { line, inset, muted } = colors;
    return { highlight: line, midtone: line, shade: line, face: inset, text: muted };
  }
  const [highlight, midtone] = colors.action;
  const face = THEMES[themeId].light.inset;
  return { highlight, midtone, shade: colors.accent, face, text: colors.onAction };
}

/** The decorative medal of the badge for `days`. `isPlain` omits the ornaments, for small sizes. */
export function Medal({ days, size, isLocked = false, isPlain = false }) {
  const gradientId = useId();
  const palette = getMedalPalette(useTheme(), isLocked);
  const viewSize = isPlain ? PLAIN_VIEW_SIZE : FULL_VIEW_SIZE;
  const fontSize = ((days < 100 ? 25 : 20) * size) / viewSize;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-viewSize / 2} ${-viewSize / 2} ${viewSize} ${viewSize}`}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0.1" stopColor={palette.highlight} />
            <Stop offset="0.9" stopColor={palette.shade} />
          </LinearGradient>
        </Defs>
        {!isPlain && <MedalOrnaments days={days} palette={palette} />}
        <Polygon
          points={RIM_POINTS}
          fill={`url(#${gradientId})`}
          stroke={`url(#${gradientId})`}
          strokeWidth={7}
          strokeLinejoin="round"
        />
        <Polygon
          points={FACE_POINTS}
          fill={palette.face}
          stroke={palette.face}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
      {/* SVG text loses its font in a view-shot capture. */}
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <Text allowFontScaling={false} style={[styles.days, { fontSize, color: palette.text }]}>
          {days}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  days: { fontFamily: fonts.extraBold, includeFontPadding: false },
});
