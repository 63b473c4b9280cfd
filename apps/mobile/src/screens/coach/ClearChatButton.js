import { clearCoachMessages } from '../../actions/coach';
import { IconButton } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useConfirm';

const CLEAR_PROMPT = {
  title: 'Clear this chat?',
  message: 'Every message is deleted from this phone. Your plan and logs stay.',
  confirmLabel: 'Delete messages',
  isDestructive: true,
};

export function ClearChatButton() {
  const messages = useRecords('coachMessages');
  const commit = useCommit();
  const requestConfirmation = useConfirm();

  async function clearChat() {
    if (await requestConfirmation(CLEAR_PROMPT)) await commit(clearCoachMessages);
  }

  if (messages.length === 0) return null;
  return <IconButton icon="trash-outline" label="Clear chat" onPress={clearChat} />;
}
