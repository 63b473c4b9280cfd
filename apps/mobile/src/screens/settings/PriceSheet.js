import { setPrice } from '../../actions/settings';
import { useToday } from '../../context/TodayContext';
import { useCommit } from '../../hooks/useCommit';
import { usePriceField } from '../../hooks/usePriceField';
import { AmountSheet } from './AmountSheet';

export function PriceSheet({ currency, pricePerCan, onClose }) {
  const today = useToday();
  const commit = useCommit();
  const priceField = usePriceField(currency, pricePerCan);

  return (
    <AmountSheet
      title="What does a can cost now?"
      subtitle="A new price counts from today. What you saved on earlier days stays as it is."
      {...priceField}
      onSave={amount => commit(setPrice, { pricePerCan: amount, today })}
      onClose={onClose}
    />
  );
}
