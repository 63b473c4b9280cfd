import { useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { DevPanel } from './DevPanel';

const DESKTOP_MIN_WIDTH = 860;

/**
 * In a desktop browser, shows the app at phone size beside the panel. Anywhere else the app fills
 * the screen, and a tab on its edge opens the panel.
 */
export function DevFrame({ children, ...panelProps }) {
  const { width } = useWindowDimensions();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isDesktop = Platform.OS === 'web' && width >= DESKTOP_MIN_WIDTH;

  return (
    <View style={styles.frame}>
      <View style={isDesktop ? styles.phone : styles.fullScreen}>{children}</View>
      {(isDesktop || isPanelOpen) && (
        <View style={isDesktop ? styles.sidePanel : [StyleSheet.absoluteFill, styles.frame]}>
          <DevPanel {...panelProps} />
        </View>
      )}
      {!isDesktop && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.tab}
        >
          <Text style={styles.tabText}>{isPanelOpen ? '›' : '‹'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: '#1F1D1B' },
  fullScreen: { flex: 1 },
  phone: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    borderRadius: 24,
    overflow: 'hidden',
  },
  sidePanel: { width: 440 },
  tab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: 14,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#3A3633',
  },
  tabText: { color: '#F9C163' },
});
