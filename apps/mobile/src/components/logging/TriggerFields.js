import { LIMITS } from '@dwindle/schemas';

import { TextField } from '../common';
import { TriggerChips } from '../TriggerChips';

/** `draft` is the result of `useTriggerDraft`. */
export function TriggerFields({ draft }) {
  const hasNoteField = draft.trigger === 'other' || draft.noteText !== '';
  return (
    <>
      <TriggerChips value={draft.trigger} onChange={draft.setTrigger} />
      {hasNoteField && (
        <TextField
          label="Note"
          placeholder="What was going on?"
          value={draft.noteText}
          onChangeText={draft.setNoteText}
          returnKeyType="done"
          error={draft.isNoteTooLong && `Keep it to ${LIMITS.noteLength} characters.`}
        />
      )}
    </>
  );
}
