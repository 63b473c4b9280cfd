import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CanIcon } from '../../components/CanIcon';
import { IconCircle } from '../../components/common';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles';

const SIZE = 112;
const CORNER_BRACKETS =
  'M2 30V20A18 18 0 0120 2h10M82 2h10a18 18 0 0118 18v10M110 82v10a18 18 0 01-18 18H82M30 110H20A18 18 0 012 92V82';

/** A can in a viewfinder, with `icon` as a badge. */
export function ScanIllustration({ icon }) {
  const { colors } = useTheme();

  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={CORNER_BRACKETS}
          fill="none"
          stroke={colors.accent}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
      <CanIcon color={colors.action[1]} height={76} />
      <View style={styles.badge}>
        <IconCircle icon={icon} tone="link" size={48} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    marginBottom: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: { position: 'absolute', right: -spacing.md, bottom: -spacing.md },
});
