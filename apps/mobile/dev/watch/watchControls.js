import Ionicons from '@expo/vector-icons/Ionicons';
import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

export function WatchText({ size = 13, isHeavy = false, color, children }) {
  const fontFamily = isHeavy ? 'Figtree_800ExtraBold' : 'Figtree_600SemiBold';
  return (
    <Text numberOfLines={2} style={[styles.text, { fontFamily, fontSize: size, color }]}>
      {children}
    </Text>
  );
}

export function WatchButton({ title, label = title, icon, isPrimary = false, colors, onPress }) {
  const color = isPrimary ? colors.onAction : colors.foreground;
  return (
    <Pressable role="button" aria-label={label} onPress={onPress}>
      <LinearGradient
        colors={isPrimary ? colors.action : [colors.card, colors.card]}
        start={[0, 0]}
        end={[1, 1]}
        style={styles.button}
      >
        <Ionicons name={icon} size={18} color={color} />
        <WatchText size={15} color={color} isHeavy>
          {title}
        </WatchText>
      </LinearGradient>
    </Pressable>
  );
}

export function WatchRing({ size, lineWidth, fraction, color, trackColor, children }) {
  const radius = (size - lineWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth: lineWidth, fill: 'none' };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={trackColor} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[fraction * circumference, circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, textAlign: 'center' },
  button: {
    minHeight: 44,
    paddingHorizontal: 10,
    borderRadius: 16,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
