import { Button } from '../../components/common';
import { useSkip, useSkipAmountText } from '../../hooks/useSkip';

export function SkipButton() {
  const recordSkip = useSkip();
  const amountText = useSkipAmountText();
  return (
    <Button
      label={amountText ? `Skipped one · ${amountText}` : 'Skipped one'}
      icon="hand-left-outline"
      variant="secondary"
      onPress={recordSkip}
    />
  );
}
