import { useController, useWatch } from 'react-hook-form';

import { Card, FormField, SegmentedControl } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { formatDrinkFacts } from '../../utils/drinkFacts';

const MAX_AMOUNT_LENGTH = 10;
const MIN_FULL_CAN_ML = 200;
const USUAL_MG_PER_100_ML = { min: 20, max: 55 };
const SIZE_UNITS = [
  { value: 'ml', label: 'ml' },
  { value: 'flOz', label: 'fl oz' },
];
const CAFFEINE_UNITS = [
  { value: 'perCan', label: 'mg per can' },
  { value: 'per100Ml', label: 'mg per 100 ml' },
];

/** A number field `name`, with its unit in the field `${name}Unit`. */
function AmountCard({ control, name, label, units, ...fieldProps }) {
  // `deps` validates both amounts again when the unit changes after a failed submit.
  const { field: unitField } = useController({
    control,
    name: `${name}Unit`,
    rules: { required: true, deps: ['size', 'caffeine'] },
  });

  return (
    <Card gap="sm">
      <FormField
        control={control}
        name={name}
        label={label}
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        {...fieldProps}
      />
      <SegmentedControl
        label={`${label} unit`}
        options={units}
        value={unitField.value}
        onChange={unitField.onChange}
      />
    </Card>
  );
}

function getCaffeineHint(figures, caffeineUnit, formatters) {
  if (!figures) return 'Usually printed near the ingredients.';
  const { sizeMl, caffeineMg } = figures;
  const isLikelyPer100Ml =
    caffeineUnit === 'perCan' &&
    sizeMl >= MIN_FULL_CAN_ML &&
    caffeineMg >= USUAL_MG_PER_100_ML.min &&
    caffeineMg <= USUAL_MG_PER_100_ML.max;
  if (isLikelyPer100Ml) return 'That’s low for a whole can. Does the label say per 100 ml?';
  return `One can: ${formatDrinkFacts(figures, formatters)}`;
}

/** With `shouldFocusCaffeine` that field comes first, where the keyboard does not cover it. */
export function FigureFields({ control, rules, shouldFocusCaffeine }) {
  const formatters = useFormat();
  const values = useWatch({ control });
  const sizeCard = (
    <AmountCard
      control={control}
      name="size"
      label="Size"
      units={SIZE_UNITS}
      validate={rules.validateSize}
    />
  );

  return (
    <>
      {!shouldFocusCaffeine && sizeCard}
      <AmountCard
        control={control}
        name="caffeine"
        label="Caffeine"
        units={CAFFEINE_UNITS}
        validate={rules.validateCaffeine}
        autoFocus={shouldFocusCaffeine}
        selectTextOnFocus={shouldFocusCaffeine}
        hint={getCaffeineHint(rules.parseFigures(values), values.caffeineUnit, formatters)}
      />
      {shouldFocusCaffeine && sizeCard}
    </>
  );
}
