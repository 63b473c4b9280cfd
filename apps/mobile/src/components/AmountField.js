import { useWatch } from 'react-hook-form';

import { FormField } from './common';

/** `rules` is the result of `useAmountRules`. `getHint(amount)` is shown while the text is valid. */
export function AmountField({ control, name, rules, getHint, ...fieldProps }) {
  const amount = rules.parseText(useWatch({ control, name }));

  return (
    <FormField
      control={control}
      name={name}
      validate={rules.validateText}
      hint={amount !== null && getHint(amount)}
      inputMode="decimal"
      {...fieldProps}
    />
  );
}
