import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { ActionGradient, AppText, Icon, Row } from '../../components/common';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import { corners, spacing } from '../../styles';

const STEP_HEIGHTS = [92, 68, 48, 32, 18];

export function PaywallHero({ headline }) {
  const { colors } = useTheme();

  return (
    <ThemeProvider appearance="dark">
      <LinearGradient colors={colors.darkGradient} style={styles.hero}>
        <AppText variant="heading" style={styles.headline}>
          {headline}
        </AppText>
        <Row gap="xs" align="flex-end" style={styles.steps}>
          {STEP_HEIGHTS.map(height => (
            <ActionGradient key={height} style={[styles.step, { height }]} />
          ))}
          <Icon name="sparkles" tone="link" size={28} style={styles.sparkles} />
        </Row>
      </LinearGradient>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    ...corners.hero,
    minHeight: 120,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    overflow: 'hidden',
  },
  headline: { flex: 1, paddingVertical: spacing.lg },
  steps: { alignSelf: 'flex-end' },
  step: { width: 16, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  sparkles: { position: 'absolute', top: 0, right: 0 },
});
