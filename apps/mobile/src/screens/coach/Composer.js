import { LIMITS } from '@dwindle/schemas';
import { StyleSheet } from 'react-native';

import { Button, Note, Row, TextField } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';

export function Composer({ text, isDisabled, isSendBlocked, onChangeText, onSend }) {
  const { formatCount } = useFormat();
  const { length } = text.trim();
  const excessLength = length - LIMITS.coachTextLength;
  const canSend = !isDisabled && !isSendBlocked && length > 0 && excessLength <= 0;

  return (
    <>
      {excessLength > 0 && (
        <Note icon="alert-circle-outline" tone="red" role="alert">
          Shorten this by {formatCount(excessLength, 'character')} to send it.
        </Note>
      )}
      <Row align="flex-end">
        <TextField
          isLabelHidden
          multiline
          label="Message"
          placeholder="Message your Coach"
          value={text}
          readOnly={isDisabled}
          aria-disabled={isDisabled}
          onChangeText={onChangeText}
          style={[styles.field, isDisabled && styles.disabled]}
        />
        <Button aria-label="Send" icon="arrow-up" disabled={!canSend} onPress={onSend} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  disabled: { opacity: 0.65 },
});
