import { StyleSheet, View } from 'react-native';

import { Chip, Column, Row } from '../../components/common';
import { useEntitlements } from '../../hooks/useEntitlements';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners, THEMES } from '../../styles';

const APPEARANCE_LABELS = { dark: 'Dark', light: 'Light' };

export function CardThemePicker({ appearance, themeId, onAppearanceChange, onThemeChange }) {
  const { canUseTheme } = useEntitlements();
  const runWithPlus = usePlusGate('themes');
  const themeIds = Object.keys(THEMES);
  const hasAllThemes = themeIds.every(id => canUseTheme(id));

  return (
    <Column gap="sm">
      <Row wrap>
        {Object.entries(APPEARANCE_LABELS).map(([value, label]) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === appearance}
            onPress={() => onAppearanceChange(value)}
          />
        ))}
        {!hasAllThemes && (
          <Chip icon="lock-closed-outline" label="More themes" onPress={() => runWithPlus()} />
        )}
      </Row>
      {hasAllThemes && (
        <Row wrap role="radiogroup" aria-label="Theme">
          {themeIds.map(id => (
            <Chip
              key={id}
              label={THEMES[id].name}
              leading={
                <View style={[styles.swatch, { backgroundColor: THEMES[id].light.accent }]} />
              }
              isSelected={id === themeId}
              onPress={() => onThemeChange(id)}
              style={styles.themeChip}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  themeChip: { flexGrow: 1, paddingHorizontal: 8, gap: 6 },
  swatch: { ...corners.round, width: 12, height: 12 },
});
