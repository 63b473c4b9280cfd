import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CoachScreen } from '../screens/coach/CoachScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      // No freezeOnBlur: with react-native-screens 4.26, fast switching can leave the wrong tab shown.
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Savings" component={SavingsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
    </Tab.Navigator>
  );
}
