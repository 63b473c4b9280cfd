import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { AppText, Icon, Row, Touchable } from '../../components/common';
import { createStylesHook, useTheme } from '../../context/ThemeContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners, spacing, THEMES } from '../../styles';

const STEP_HEIGHTS = ['100%', '62%', '34%'];

function ThemeOption({ themeId, isLocked, onPress }) {
  const styles = useStyles();
  const { themeId: activeThemeId, isDark } = useTheme();
  const { name, light, dark } = THEMES[themeId];
  const palette = isDark ? dark : light;
  const isSelected = themeId === activeThemeId;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={isLocked ? `${name}, with Plus` : name}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <LinearGradient colors={palette.backdrop} style={styles.swatch}>
          {STEP_HEIGHTS.map(height => (
            <LinearGradient
              key={height}
              colors={palette.action}
              style={[styles.step, { height }]}
            />
          ))}
        </LinearGradient>
        {isLocked && <Icon name="lock-closed" size={14} style={styles.statusIcon} />}
        {isSelected && <Icon name="checkmark-circle" size={16} style={styles.statusIcon} />}
      </View>
      <AppText
        variant="label"
        tone={isSelected ? 'foreground' : 'muted'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

/** Shows every theme. Choosing one that needs Plus opens the Paywall first. */
export function ThemePicker({ onChange }) {
  const { canUseTheme } = useEntitlements();
  const runWithPlus = usePlusGate('themes');

  return (
    <Row align="flex-start" role="radiogroup" aria-label="Theme">
      {Object.keys(THEMES).map(themeId => {
        const isLocked = !canUseTheme(themeId);
        const selectTheme = () => onChange(themeId);
        return (
          <ThemeOption
            key={themeId}
            themeId={themeId}
            isLocked={isLocked}
            onPress={isLocked ? () => runWithPlus(selectTheme) : selectTheme}
          />
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  option: { flex: 1, gap: spacing.xs },
  outline: { ...corners.control, padding: 2, borderWidth: 2, borderColor: 'transparent' },
  selectedOutline: { borderColor: colors.accent },
  swatch: {
    ...corners.small,
    height: 60,
    padding: 10,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  step: { flex: 1, borderRadius: 4 },
  statusIcon: { position: 'absolute', top: 7, right: 7 },
}));
