import { useContext } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetClosingContext } from '../../context/SheetContext';
import { createStylesHook } from '../../context/ThemeContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useEasedValue } from '../../hooks/useEasedValue';
import { useSizeClass } from '../../hooks/useSizeClass';
import { contentColumn, corners, durationsMs, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { AutoFocusHeading } from './AutoFocusHeading';
import { Column } from './Column';
import { SheetHandle } from './SheetHandle';
import { IsOnCardContext } from './Surface';

/**
 * The frame of a component opened with `openSheet`. The scrim, a drag on the handle and the back
 * button call `onClose()`. Without a `title`, `label` names it for screen readers.
 */
export function Sheet({
  title,
  subtitle,
  label = title,
  footer,
  isScrollable = true,
  onClose,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isFooterInline = useSizeClass().hasCompactHeight && isScrollable;
  const isClosing = useContext(SheetClosingContext);
  const visibility = useEasedValue(isClosing ? 0 : 1, { from: 0, durationMs: durationsMs.medium });
  const dragOffset = useSharedValue(0);

  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * windowHeight + dragOffset.get() }],
  }));

  function dismissSheet() {
    onClose();
  }

  useBackButton(dismissSheet, !isClosing);

  const bottomPadding = Math.max(insets.bottom, spacing.lg);
  const content = (
    <>
      {title && (
        <Column gap="xs">
          <AutoFocusHeading>{title}</AutoFocusHeading>
          {subtitle ? <AppText tone="muted">{subtitle}</AppText> : null}
        </Column>
      )}
      {children}
      {isFooterInline && footer}
    </>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={dismissSheet}
      style={styles.fill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, fadeStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, so that part of the padding is not needed.
        keyboardVerticalOffset={spacing.lg - bottomPadding}
        style={styles.fill}
      >
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={dismissSheet}
          style={[isScrollable && styles.grow, { height: insets.top + sizes.touchTarget }]}
        />
        <Animated.View
          style={[
            styles.sheet,
            !isScrollable && styles.fill,
            { paddingBottom: bottomPadding },
            slideStyle,
          ]}
        >
          <SheetHandle dragOffset={dragOffset} onDismiss={dismissSheet} />
          <IsOnCardContext value>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {content}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.fill]}>{content}</View>
            )}
            {!isFooterInline && footer && <View style={styles.footer}>{footer}</View>}
          </IsOnCardContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    ...contentColumn,
    ...corners.hero,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    flexShrink: 1,
    backgroundColor: colors.card,
  },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
}));
