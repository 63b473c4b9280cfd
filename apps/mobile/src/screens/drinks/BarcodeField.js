import { hasValidCheckDigit, normalizeBarcode } from '@dwindle/catalog';
import { useWatch } from 'react-hook-form';

import { FormField } from '../../components/common';

// Leaves room for the spaces or hyphens between groups of digits.
const MAX_TEXT_LENGTH = 24;
const CHECK_DIGIT_HINT = 'Check the digits: one may be mistyped. You can still use this number.';

/** The `barcode` field of a form. A wrong check digit gives a hint and is not an error. */
export function BarcodeField({
  control,
  isOptional = false,
  hint,
  validateBarcode,
  ...fieldProps
}) {
  const barcode = normalizeBarcode(useWatch({ control, name: 'barcode' }));
  const hasWrongCheckDigit = barcode !== null && !hasValidCheckDigit(barcode);

  function validateText(text) {
    if (isOptional && text.trim() === '') return true;
    const typedBarcode = normalizeBarcode(text);
    if (!typedBarcode) return 'Enter all 8, 12 or 13 digits under the bars.';
    return validateBarcode?.(typedBarcode) ?? true;
  }

  return (
    <FormField
      control={control}
      name="barcode"
      label={isOptional ? 'Barcode (optional)' : 'Barcode'}
      inputMode="numeric"
      autoComplete="off"
      maxLength={MAX_TEXT_LENGTH}
      hint={[hasWrongCheckDigit && CHECK_DIGIT_HINT, hint].filter(Boolean).join(' ')}
      validate={validateText}
      {...fieldProps}
    />
  );
}
