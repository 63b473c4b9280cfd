import { useDeviceValue, useSettings } from '../context/StoreContext';
import { DEFAULT_THEME_ID, THEMES } from '../styles';

/** Returns what the subscription unlocks: `{ isPlus, themeId }`. */
export function useEntitlements() {
  const subscription = useDeviceValue('subscription');
  const { theme } = useSettings();
  const isPlus = ['trial', 'active'].includes(subscription?.state);
  return { isPlus, themeId: isPlus && Object.hasOwn(THEMES, theme) ? theme : DEFAULT_THEME_ID };
}
