import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { useSizeClass } from '../../hooks/useSizeClass';
import { contentColumn, spacing } from '../../styles';
import { ScreenFooter } from './ScreenFooter';

/** The `contentContainerStyle` for a list inside a `Screen` with `isScrollable={false}`. */
export const screenContentStyle = {
  ...contentColumn,
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl,
};

/**
 * The frame of every screen: backdrop, safe areas, keyboard avoidance, and a fixed `header` and
 * `footer` around scrolling content. On a tab (`isTab`) the tab bar covers the bottom inset.
 * Without either, content scrolls under that inset, so a list adds it to its own padding.
 */
export function Screen({ header, footer, isTab = false, isScrollable = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFooterInline = useSizeClass().hasCompactHeight && isScrollable && !isTab;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;
  const bottomInset = isTab ? 0 : insets.bottom;
  const safeArea = {
    paddingTop: Math.max(insets.top, spacing.sm) + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasFixedFooter ? bottomInset : 0,
  };
  const contentInset = { paddingBottom: spacing.xxl + (hasFixedFooter ? 0 : bottomInset) };

  return (
    <LinearGradient colors={colors.backdrop} style={[styles.fill, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, contentInset]}
          >
            {children}
            {isFooterInline && footer}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {hasFixedFooter && <ScreenFooter isAboveTabBar={isTab}>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    gap: spacing.md,
  },
  content: { ...screenContentStyle, flexGrow: 1, gap: spacing.md },
});
