import { Platform, View } from 'react-native';

import { AppText, Icon, Touchable } from '../components/common';
import { createStylesHook } from '../context/ThemeContext';
import { contentColumn, corners, sizes } from '../styles';

const ICON_BY_TAB = {
  Today: 'sunny',
  Savings: 'wallet',
  Stats: 'stats-chart',
  Coach: 'chatbubble-ellipses',
};

// iOS has no trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View role="tablist" style={styles.tabs}>
          {state.routes.map(({ key, name }, index) => {
            const isSelected = index === state.index;
            const tone = isSelected ? 'link' : 'muted';
            const icon = isSelected ? ICON_BY_TAB[name] : `${ICON_BY_TAB[name]}-outline`;
            return (
              <Touchable
                key={key}
                role={TAB_ROLE}
                isRepeatable
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={styles.tab}
              >
                <Icon name={icon} tone={tone} size={24} />
                <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  backdrop: { backgroundColor: colors.backdrop[1] },
  bar: {
    ...corners.card,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: colors.card,
    boxShadow: `0 -2px 12px ${colors.shadow}`,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
}));
