import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useStoreState } from '../context/StoreContext';
import { cravingRoutes } from '../screens/craving/routes';
import { drinkRoutes } from '../screens/drinks/routes';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { planRoutes } from '../screens/plan/routes';
import { plusRoutes } from '../screens/plus/routes';
import { savingsRoutes } from '../screens/savings/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { statsRoutes } from '../screens/stats/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const ROUTES_WITH_PLAN = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'History', component: HistoryScreen },
  ...planRoutes,
  ...cravingRoutes,
  ...savingsRoutes,
  ...statsRoutes,
  ...settingsRoutes,
  ...plusRoutes,
];
const ROUTES_WITHOUT_PLAN = [{ name: 'Onboarding', component: OnboardingScreen }];

function renderScreens(routes) {
  return routes.map(route => <Stack.Screen key={route.name} {...route} />);
}

export function StackNavigator() {
  const hasPlan = useStoreState(state => state.records.plan !== null);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens(hasPlan ? ROUTES_WITH_PLAN : ROUTES_WITHOUT_PLAN)}
      {/* A new navigationKey closes these screens when a plan is created or deleted. */}
      <Stack.Group navigationKey={String(hasPlan)}>{renderScreens(drinkRoutes)}</Stack.Group>
    </Stack.Navigator>
  );
}
