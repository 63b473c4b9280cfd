import { useForm, useWatch } from 'react-hook-form';

import { AmountField } from '../../components/AmountField';
import { Button, Column, OptionCard, Sheet } from '../../components/common';
import { DISCARD_PROMPT, useConfirm } from '../../hooks/useConfirm';
import { useFormat } from '../../hooks/useFormat';

/**
 * A sheet around one `AmountField`. `presets` are `[{ amount, title, subtitle }]`.
 * `onSave(amount)` resolves with whether it was stored; if not, the sheet stays open.
 */
export function AmountSheet({ title, subtitle, label, rules, presets, getHint, onSave, onClose }) {
  const { formatNumber } = useFormat();
  const requestConfirmation = useConfirm();
  const { initialText, parseText } = rules;
  const { control, handleSubmit, setValue } = useForm({ defaultValues: { text: initialText } });
  const text = useWatch({ control, name: 'text' });

  const amount = parseText(text);
  const isEdited = text !== initialText;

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
      <AmountField
        control={control}
        name="text"
        label={label}
        rules={rules}
        getHint={getHint}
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
