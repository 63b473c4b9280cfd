import { useForm, useWatch } from 'react-hook-form';

import { Button, Column, FormField, OptionCard, Sheet } from '../../components/common';
import { useAmountRules } from '../../hooks/useAmountRules';
import { DISCARD_PROMPT, useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';

/**
 * Edits one number within `range`. `presets` are `[{ amount, title, subtitle }]`.
 * `onSave(amount)` resolves with whether it was stored; if not, the sheet stays open.
 */
export function AmountSheet({
  title,
  subtitle,
  label,
  initialAmount,
  range,
  example,
  presets,
  getHint,
  onSave,
  onClose,
}) {
  const { formatNumber } = useFormat();
  const requestConfirmation = useConfirm();
  const { parseText, validateText } = useAmountRules(range, example);
  const initialText = formatNumber(initialAmount);
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { text: initialText } });
  const text = useWatch({ control, name: 'text' });

  const amount = validateText(text) === true ? parseText(text) : null;
  const isEdited = text !== initialText;

  // `initialText` may be rounded, so it is never saved back.
  const submitAmount = handleSubmit(async () => {
    if (!isEdited || (await onSave(amount))) onClose();
  });

  async function dismissSheet() {
    if (!isEdited || (await requestConfirmation(DISCARD_PROMPT))) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label="Save" onPress={submitAmount} />}
      onClose={dismissSheet}
    >
      <FormField
        control={control}
        name="text"
        validate={validateText}
        label={label}
        hint={amount !== null && getHint(isEdited ? amount : initialAmount)}
        inputMode="decimal"
        autoFocus={!presets}
        selectTextOnFocus
        onSubmitEditing={submitAmount}
      />
      {presets && (
        <Column gap="sm" role="radiogroup" aria-label="Presets">
          {presets.map(preset => (
            <OptionCard
              key={preset.amount}
              title={preset.title}
              subtitle={preset.subtitle}
              isSelected={preset.amount === amount}
              onPress={() =>
                setValue('text', formatNumber(preset.amount), { shouldValidate: true })
              }
            />
          ))}
        </Column>
      )}
    </Sheet>
  );
}
