import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { contentColumn, sizes, spacing } from '../../styles';

/** The fixed footer of a `Screen`. While the screen is focused, toasts appear above it. */
export function ScreenFooter({ isAboveTabBar, children }) {
  const { setFooterHeight } = useToast();
  const [height, setHeight] = useState(0);
  const totalHeight = isAboveTabBar ? height + sizes.tabBar : height;

  useFocusEffect(
    useCallback(() => {
      setFooterHeight(totalHeight);
      return () => setFooterHeight(0);
    }, [setFooterHeight, totalHeight])
  );

  return (
    <View style={styles.footer} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    gap: spacing.sm,
  },
});
