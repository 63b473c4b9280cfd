import { useServices } from '../context/ServicesContext';
import { searchCurrencies } from '../utils/currencies';
import { SearchSheet } from './SearchSheet';

const COMMON_CODES = ['USD', 'EUR', 'GBP'];

/** Closes with the chosen ISO 4217 code. */
export function CurrencySheet({ currency, onClose }) {
  const { locale } = useServices();

  function searchOptions(query) {
    const matches = searchCurrencies(query, [currency, locale.currencyCode, ...COMMON_CODES]);
    return matches.map(({ code, name }) => ({ value: code, title: name, subtitle: code }));
  }

  return (
    <SearchSheet
      title="Currency"
      searchLabel="Search currencies"
      placeholder="Name, code or country"
      emptyMessage="No currency matches that. Try its country or its code, like CHF."
      searchOptions={searchOptions}
      selectedValue={currency}
      onSelect={onClose}
      onClose={onClose}
    />
  );
}
