import { PrivacyScreen, TermsScreen } from './LegalScreens';
import { PaywallScreen } from './PaywallScreen';

export const plusRoutes = [
  { name: 'Paywall', component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'Terms', component: TermsScreen },
  { name: 'Privacy', component: PrivacyScreen },
];
