import currencyByRegion from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

const DEFAULT_CURRENCY = 'USD';

/** Returns `{ languageTag, regionCode, currencyCode, uses24HourClock }`; the region can be null. */
export function readLocale() {
  const [{ languageTag, languageCode, regionCode, currencyCode }] = getLocales();
  const [{ uses24hourClock }] = getCalendars();

  return {
    // On iOS the region is set apart from the language, and it decides the decimal separator.
    languageTag: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    regionCode,
    currencyCode: currencyCode ?? currencyByRegion[regionCode] ?? DEFAULT_CURRENCY,
    uses24HourClock: uses24hourClock ?? true,
  };
}
