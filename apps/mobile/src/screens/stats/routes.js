import { BadgesScreen } from '../badges/BadgesScreen';
import { ShareCardScreen } from '../share/ShareCardScreen';
import { TriggerAnalyticsScreen } from '../triggers/TriggerAnalyticsScreen';

export const statsRoutes = [
  { name: 'Badges', component: BadgesScreen },
  { name: 'ShareCard', component: ShareCardScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'TriggerAnalytics', component: TriggerAnalyticsScreen },
];
