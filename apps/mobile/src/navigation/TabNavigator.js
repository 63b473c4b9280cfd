import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';

import { PausableStoreProvider } from '../context/StoreContext';
import { CoachScreen } from '../screens/coach/CoachScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

/**
 * Keeps a hidden tab from rendering on each change. `freezeOnBlur` would too, but with
 * react-native-screens 4.26 it can leave the wrong tab shown after fast switching.
 */
function TabLayout({ route, children }) {
  const isSelected = useNavigationState(state => state.routes[state.index].key === route.key);
  return <PausableStoreProvider isPaused={!isSelected}>{children}</PausableStoreProvider>;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={props => <TabLayout {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Savings" component={SavingsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
    </Tab.Navigator>
  );
}
