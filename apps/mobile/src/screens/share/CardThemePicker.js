import { LinearGradient } from 'expo-linear-gradient';

import { Chip, Icon, Row, Touchable } from '../../components/common';
import { createStylesHook } from '../../context/ThemeContext';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners, sizes, THEMES } from '../../styles';

const APPEARANCE_LABELS = { dark: 'Dark', light: 'Light' };

function ThemeSwatch({ theme, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={theme.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, isSelected && styles.selectedRing]}
    >
      <LinearGradient colors={theme.light.action} style={styles.swatch}>
        {isSelected && <Icon name="checkmark" tone="onAction" />}
      </LinearGradient>
    </Touchable>
  );
}

export function CardThemePicker({ appearance, themeId, onAppearanceChange, onThemeChange }) {
  const { canUseTheme } = useEntitlements();
  const runWithPlus = usePlusGate('themes');
  const hasAllThemes = Object.keys(THEMES).every(id => canUseTheme(id));

  return (
    <Row justify="space-between" wrap>
      <Row role="radiogroup" aria-label="Appearance">
        {Object.entries(APPEARANCE_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === appearance}
            onPress={() => onAppearanceChange(value)}
          />
        ))}
      </Row>
      {hasAllThemes ? (
        <Row role="radiogroup" aria-label="Theme">
          {Object.entries(THEMES).map(([id, theme]) => (
            <ThemeSwatch
              key={id}
              theme={theme}
              isSelected={id === themeId}
              onPress={() => onThemeChange(id)}
            />
          ))}
        </Row>
      ) : (
        <Chip icon="lock-closed-outline" label="More themes" onPress={() => runWithPlus()} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  ring: {
    ...corners.round,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    backgroundColor: colors.card,
  },
  selectedRing: { backgroundColor: colors.foreground },
  swatch: { ...corners.round, flex: 1, alignItems: 'center', justifyContent: 'center' },
}));
