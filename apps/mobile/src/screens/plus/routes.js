import { PaywallScreen } from './PaywallScreen';

export const plusRoutes = [
  { name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
];
