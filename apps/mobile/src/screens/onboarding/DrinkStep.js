import { getDrinkTitle, listPopularDrinks } from '@dwindle/catalog';
import { useMemo } from 'react';

import { CanIcon } from '../../components/CanIcon';
import { Chip, Column, OptionCard, Row } from '../../components/common';
import { useDrinkPicker } from '../../hooks/useDrinkPicker';
import { useFormat } from '../../hooks/useFormat';
import { useMarket } from '../../hooks/useMarket';
import { formatDrinkFacts } from '../../utils/drinkFacts';
import { StepScreen } from './StepScreen';

export function DrinkStep({ step, answers, onChange }) {
  const formatters = useFormat();
  const market = useMarket();
  const picker = useDrinkPicker(drink => onChange({ drink, pickedDrink: drink }));
  const popularDrinks = useMemo(() => listPopularDrinks(market), [market]);

  const { pickedDrink } = answers;
  const drinks = pickedDrink
    ? [pickedDrink, ...popularDrinks.filter(drink => drink.id !== pickedDrink.id)]
    : popularDrinks;

  return (
    <StepScreen
      step={step}
      title="What do you usually drink?"
      subtitle="It becomes your one-tap favourite."
      buttonProps={{ disabled: answers.drink === null }}
    >
      <Row wrap>
        <Chip icon="search" label="Search" onPress={picker.openSearch} />
        <Chip icon="barcode-outline" label="Scan" onPress={picker.openScanner} />
        <Chip icon="create-outline" label="Type it in" onPress={picker.openCustomForm} />
      </Row>
      <Column gap="sm" role="radiogroup" aria-label="Usual drink">
        {drinks.map(drink => (
          <OptionCard
            key={drink.id}
            leading={<CanIcon drink={drink} />}
            title={getDrinkTitle(drink)}
            subtitle={formatDrinkFacts(drink, formatters)}
            isSelected={drink.id === answers.drink?.id}
            onPress={() => onChange({ drink })}
          />
        ))}
      </Column>
    </StepScreen>
  );
}
