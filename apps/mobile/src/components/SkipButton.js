import { useSkip, useSkipAmountText } from '../hooks/useSkip';
import { Button } from './common';

/** Records a skip. With `showsAmount`, the label includes the money that it would add. */
export function SkipButton({ showsAmount = false, style }) {
  const recordSkip = useSkip();
  const amountText = useSkipAmountText();
  return (
    <Button
      label={showsAmount && amountText ? `Skipped one · ${amountText}` : 'Skipped one'}
      icon="hand-left-outline"
      variant="secondary"
      onPress={recordSkip}
      style={style}
    />
  );
}
