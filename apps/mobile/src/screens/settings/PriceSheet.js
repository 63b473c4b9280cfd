import { LIMITS } from '@dwindle/schemas';

import { setPrice } from '../../actions/settings';
import { useToday } from '../../context/TodayContext';
import { useCommit } from '../../hooks/useCommit';
import { useFormat } from '../../hooks/useFormat';
import { AmountSheet } from './AmountSheet';

export function PriceSheet({ pricePerCan, onClose }) {
  const today = useToday();
  const commit = useCommit();
  const { formatMoney } = useFormat();

  return (
    <AmountSheet
      title="What does a can cost now?"
      subtitle="A new price counts from today. What you saved on earlier days stays as it is."
      label="Price per can"
      initialAmount={pricePerCan}
      range={LIMITS.pricePerCan}
      example={1.49}
      getHint={amount => `${formatMoney(amount)} a can`}
      onSave={amount => commit(setPrice, { pricePerCan: amount, today })}
      onClose={onClose}
    />
  );
}
