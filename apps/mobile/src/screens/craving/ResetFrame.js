import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, Row } from '../../components/common';
import { contentColumn, spacing } from '../../styles';

const BACKGROUND_COLOR = '#0A0706';

/** The near-black frame of every step of the reset. `control` is shown opposite the close button. */
export function ResetFrame({ control, footer, onClose, children }) {
  return (
    <SafeAreaView style={styles.frame}>
      <StatusBar style="light" />
      <Row justify="space-between" style={styles.header}>
        <IconButton icon="close" label="Close" onPress={onClose} />
        {control}
      </Row>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: BACKGROUND_COLOR },
  header: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  content: {
    ...contentColumn,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  footer: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: spacing.sm,
  },
});
