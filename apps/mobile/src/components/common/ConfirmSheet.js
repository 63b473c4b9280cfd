import { Button } from './Button';
import { Sheet } from './Sheet';

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onClose,
}) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => onClose(true)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
    </>
  );
  return <Sheet title={title} subtitle={message} footer={footer} onClose={onClose} />;
}
