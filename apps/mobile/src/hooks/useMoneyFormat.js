import { useMemo } from 'react';

import { useServices } from '../context/ServicesContext';
import { createNumberFormatters } from '../utils/format';

/** Returns the number formatters for a `currency` that is not stored in a plan yet. */
export function useMoneyFormat(currency) {
  const { languageTag } = useServices().locale;
  return useMemo(() => createNumberFormatters(languageTag, currency), [languageTag, currency]);
}
