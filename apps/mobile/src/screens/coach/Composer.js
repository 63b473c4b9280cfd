import { LIMITS } from '@dwindle/schemas';
import { StyleSheet } from 'react-native';

import { Button, ErrorNote, TextField } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { corners, sizes } from '../../styles';

export function Composer({ text, isDisabled, isSendBlocked, onChangeText, onSend }) {
  const { formatCount } = useFormat();
  const { length } = text.trim();
  const excessLength = length - LIMITS.coachTextLength;
  const canSend = !isDisabled && !isSendBlocked && length > 0 && excessLength <= 0;

  const sendButton = (
    <Button
      aria-label="Send"
      icon="arrow-up"
      variant={canSend ? 'primary' : 'plain'}
      disabled={!canSend}
      onPress={onSend}
      style={styles.sendButton}
    />
  );

  return (
    <>
      {excessLength > 0 && (
        <ErrorNote>Shorten this by {formatCount(excessLength, 'character')} to send it.</ErrorNote>
      )}
      <TextField
        isLabelHidden
        multiline
        label="Message"
        placeholder="Message your Coach"
        value={text}
        readOnly={isDisabled}
        aria-disabled={isDisabled}
        onChangeText={onChangeText}
        trailing={sendButton}
        style={isDisabled && styles.disabled}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sendButton: {
    ...corners.small,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    marginVertical: 4,
    marginRight: -10,
    alignSelf: 'flex-end',
  },
  disabled: { opacity: 0.65 },
});
