import { useController, useWatch } from 'react-hook-form';

import { Card, FormField, SegmentedControl } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { formatDrinkFacts } from '../../utils/drinkFacts';

const MAX_AMOUNT_LENGTH = 10;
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
        selectTextOnFocus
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

export function FigureFields({ control, rules, shouldFocusCaffeine }) {
  const formatters = useFormat();
  const figures = rules.parseFigures(useWatch({ control }));

  return (
    <>
      <AmountCard
        control={control}
        name="size"
        label="Size"
        units={SIZE_UNITS}
        validate={rules.validateSize}
      />
      <AmountCard
        control={control}
        name="caffeine"
        label="Caffeine"
        units={CAFFEINE_UNITS}
        validate={rules.validateCaffeine}
        autoFocus={shouldFocusCaffeine}
        hint={
          figures
            ? `One can: ${formatDrinkFacts(figures, formatters)}`
            : 'Usually printed near the ingredients.'
        }
      />
    </>
  );
}
