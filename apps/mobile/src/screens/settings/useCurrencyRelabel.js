import { relabelCurrency } from '../../actions/settings';
import { CurrencySheet } from '../../components/CurrencySheet';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useRecords } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useConfirm';
import { useProgress } from '../../hooks/useProgress';
import { createNumberFormatters } from '../../utils/format';

/** Returns `chooseCurrency()`, which opens the picker and warns before it relabels the amounts. */
export function useCurrencyRelabel() {
  const { languageTag } = useServices().locale;
  const { currency: currentCurrency } = useRecords('plan');
  const { pricePerCan } = useProgress();
  const { openSheet } = useSheets();
  const requestConfirmation = useConfirm();
  const commit = useCommit();

  function formatPrice(currency) {
    return createNumberFormatters(languageTag, currency).formatMoney(pricePerCan);
  }

  return async function chooseCurrency() {
    const currency = await openSheet(CurrencySheet, { currency: currentCurrency });
    if (!currency || currency === currentCurrency) return;

    const isConfirmed = await requestConfirmation({
      title: 'Amounts are not converted',
      message: `Only the label changes, on your savings and goals too. A can at ${formatPrice(currentCurrency)} will read ${formatPrice(currency)}. You can switch back at any time.`,
      confirmLabel: `Relabel as ${currency}`,
    });
    if (isConfirmed) await commit(relabelCurrency, currency);
  };
}
