import { findUrgentReply } from '@dwindle/coach';
import { compareByInstant } from '@dwindle/taper';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { appendCoachMessages } from '../../actions/coach';
import { Sheet } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useSheets } from '../../context/SheetContext';
import { useRecords } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useCurrentMoment } from '../../hooks/useCurrentMoment';
import { createId } from '../../utils/ids';
import { useCoachSharing } from './useCoachSharing';

/**
 * Holds the chat's state. A message is stored together with its reply: until then it is
 * `pendingText`, and after a failure it returns to `draft`.
 */
export function useCoachChat() {
  const { coach, screenReader } = useServices();
  const commit = useCommit();
  const getCurrentMoment = useCurrentMoment();
  const { openSheet } = useSheets();
  const { hasConsent, getSummary, reviewSharing } = useCoachSharing();
  const plan = useRecords('plan');
  const storedMessages = useRecords('coachMessages');
  const messages = useMemo(() => [...storedMessages].sort(compareByInstant), [storedMessages]);
  const [draft, setDraft] = useState('');
  const [pendingText, setPendingText] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  function restoreDraft(text) {
    setDraft(newerDraft => (newerDraft ? `${text}\n${newerDraft}` : text));
  }

  async function storeExchange(text, replyText) {
    screenReader.announceText(replyText);
    const isStored = await commit(appendCoachMessages, {
      planId: plan.id,
      moment: getCurrentMoment(),
      messages: [
        { id: createId(), role: 'user', text },
        { id: createId(), role: 'coach', text: replyText },
      ],
    });
    if (!isStored) restoreDraft(text);
    return isStored;
  }

  async function showUrgentReply(text, replyText) {
    Keyboard.dismiss();
    const isStored = await storeExchange(text, replyText);
    if (!isStored) openSheet(Sheet, { title: 'Get help now', subtitle: replyText });
  }

  async function requestReply(text) {
    const request = { summary: getSummary(), history: messages, text };
    setPendingText(text);
    const reply = await coach.sendMessage(request).catch(() => null);
    setPendingText(null);
    if (reply) {
      await storeExchange(text, reply.text);
    } else {
      setHasFailed(true);
      restoreDraft(text);
    }
  }

  /** Sends `text` in place of the draft. An urgent message needs no consent and no connection. */
  async function sendMessage(text) {
    const urgentReply = findUrgentReply(text);
    const canSend = urgentReply !== null || hasConsent || (await reviewSharing());
    if (!canSend) return;

    setDraft('');
    setHasFailed(false);
    // Not awaited: the Send button must stay free for an urgent message while a reply is pending.
    if (urgentReply) {
      showUrgentReply(text, urgentReply);
    } else {
      requestReply(text);
    }
  }

  return {
    messages,
    draft,
    pendingText,
    hasFailed,
    isSendBlocked: pendingText !== null && findUrgentReply(draft) === null,
    setDraft,
    reviewSharing,
    sendMessage,
    sendDraft: () => sendMessage(draft.trim()),
    dismissFailure: () => setHasFailed(false),
  };
}
