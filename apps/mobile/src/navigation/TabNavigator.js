import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CoachScreen } from '../screens/coach/CoachScreen';
import { SavingsScreen } from '../screens/savings/SavingsScreen';
import { StatsScreen } from '../screens/stats/StatsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TabBar } from './TabBar';
import { TabLayout } from './TabLayout';

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={props => <TabLayout {...props} />}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Savings" component={SavingsScreen} />
      <Tab.Screen name="Stats" component={StatsScreen} />
      <Tab.Screen name="Coach" component={CoachScreen} />
    </Tab.Navigator>
  );
}
