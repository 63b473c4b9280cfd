import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../context/ThemeContext';
import { useFooterHeight, useToast } from '../context/ToastContext';
import { useEasedValue } from '../hooks/useEasedValue';
import { contentColumn, corners, durationsMs, sizes, spacing } from '../styles';
import { AppText, Icon, TextLink } from './common';

// A taller toast at the top would cover a sheet's title. Errors are never truncated.
const MAX_LINE_COUNT_AT_TOP = 2;

/** Shows `toast` above the tab bar or footer, or at the top when those are covered. */
export function Toast({ toast, isAtTop }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hideToast } = useToast();
  const footerHeight = useFooterHeight();
  const opacity = useEasedValue(1, { from: 0, durationMs: durationsMs.fast });
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const position = isAtTop
    ? { top: insets.top + spacing.xs }
    : { bottom: insets.bottom + Math.max(footerHeight, sizes.tabBar + spacing.md) };
  const undoAction = toast.onUndo && { label: 'Undo', onPress: toast.onUndo };

  function runAction(action) {
    hideToast();
    return action.onPress();
  }

  return (
    <View style={[styles.container, position]}>
      <Animated.View role={toast.isError ? 'alert' : 'status'} style={[styles.toast, fadeStyle]}>
        {toast.isError && <Icon name="alert-circle" tone="onForeground" />}
        <AppText
          variant="label"
          tone="onForeground"
          numberOfLines={isAtTop && !toast.isError ? MAX_LINE_COUNT_AT_TOP : undefined}
          style={styles.message}
        >
          {toast.message}
        </AppText>
        {[toast.action, undoAction].filter(Boolean).map(action => (
          <TextLink
            key={action.label}
            label={action.label}
            variant="bodyStrong"
            tone="onForeground"
            onPress={() => runAction(action)}
          />
        ))}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    ...contentColumn,
    ...corners.control,
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    backgroundColor: colors.foreground,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, marginVertical: spacing.sm },
}));
