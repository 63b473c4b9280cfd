import { LIMITS } from '@dwindle/schemas';
import { useState } from 'react';

import { DISCARD_PROMPT, useConfirm } from '../../hooks/useConfirm';

/** Holds the trigger and note being chosen. `dismissSheet` asks before it drops a typed note. */
export function useTriggerDraft(log, onClose) {
  const requestConfirmation = useConfirm();
  const [trigger, setTrigger] = useState(log.trigger);
  const [noteText, setNoteText] = useState(log.note ?? '');
  const note = noteText.trim() || null;
  const isNoteTooLong = noteText.length > LIMITS.noteLength;

  async function dismissSheet() {
    if (note === log.note || (await requestConfirmation(DISCARD_PROMPT))) onClose();
  }

  return { trigger, setTrigger, noteText, setNoteText, note, isNoteTooLong, dismissSheet };
}
