export const UK_LOCALE = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  currencyCode: 'GBP',
  uses24HourClock: true,
};
