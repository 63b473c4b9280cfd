import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', component: SettingsScreen },
  { name: 'About', component: AboutScreen },
];
