import { getDrinkTitle } from '@dwindle/catalog';
import { DAYS_PER_WEEK, DAYS_PER_YEAR } from '@dwindle/taper';
import { useForm, useWatch } from 'react-hook-form';

import { AmountField } from '../../components/AmountField';
import { ListCard, ListRow, StatTile, StatTileRow } from '../../components/common';
import { CurrencySheet } from '../../components/CurrencySheet';
import { useSheets } from '../../context/SheetContext';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { usePriceField } from '../../hooks/usePriceField';
import { StepScreen } from './StepScreen';

export function PriceStep({ step, answers, onChange }) {
  const { openSheet } = useSheets();
  const { formatMoney, formatWholeMoney } = useMoneyFormat(answers.currency);
  const priceField = usePriceField(answers.currency);
  const { control, handleSubmit } = useForm({ defaultValues: { priceText: answers.priceText } });
  const priceText = useWatch({ control, name: 'priceText' });

  const pricePerCan = priceField.rules.parseText(priceText);
  const dailyCost = pricePerCan * answers.cansPerDay;

  const submitPrice = handleSubmit(() => {
    onChange({ priceText, pricePerCan });
    step.goForward();
  });

  function goBack() {
    onChange({ priceText });
    step.goBack();
  }

  async function chooseCurrency() {
    const currency = await openSheet(CurrencySheet, { currency: answers.currency });
    if (currency) onChange({ currency });
  }

  return (
    <StepScreen
      step={{ ...step, goBack }}
      title="What does a can cost?"
      subtitle={`Roughly what you pay for ${getDrinkTitle(answers.drink)}. Each can you skip saves that much.`}
      buttonProps={{ onPress: submitPrice }}
    >
      <AmountField
        {...priceField}
        control={control}
        name="priceText"
        autoFocus
        onSubmitEditing={submitPrice}
      />
      <ListCard>
        <ListRow title="Currency" value={answers.currency} onPress={chooseCurrency} />
      </ListCard>
      {pricePerCan !== null && (
        <StatTileRow>
          <StatTile value={formatMoney(dailyCost * DAYS_PER_WEEK)} label="a week now" />
          <StatTile value={formatWholeMoney(dailyCost * DAYS_PER_YEAR)} label="a year now" />
        </StatTileRow>
      )}
    </StepScreen>
  );
}
