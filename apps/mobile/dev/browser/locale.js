import { readLocale } from '../../src/services/locale';

/** expo-localization does not report the hour cycle in Chromium. */
export function readBrowserLocale() {
  const locale = readLocale();
  const timeFormat = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' });
  return { ...locale, uses24HourClock: !timeFormat.resolvedOptions().hour12 };
}
