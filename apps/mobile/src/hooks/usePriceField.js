import { LIMITS } from '@dwindle/schemas';

import { useAmountRules } from './useAmountRules';
import { useMoneyFormat } from './useMoneyFormat';

const EXAMPLE_PRICE = 1.49;

/** Returns the `AmountField` props `{ label, rules, getHint }` for the price of a can. */
export function usePriceField(currency, storedPrice) {
  const { formatMoney } = useMoneyFormat(currency);
  const rules = useAmountRules(LIMITS.pricePerCan, EXAMPLE_PRICE, storedPrice);

  return { label: 'Price per can', rules, getHint: price => `${formatMoney(price)} a can` };
}
