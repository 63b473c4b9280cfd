import { markReplyReported } from '../../actions/coach';
import { IconButton } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useConfirm';

const REPORT_PROMPT = {
  title: 'Report this reply?',
  message:
    'If it was wrong, unsafe or unkind, tell us. Only the text of this reply is sent, and it is ' +
    'kept for 30 days.',
  confirmLabel: 'Send report',
};

export function ReportButton({ message }) {
  const { coach } = useServices();
  const commit = useCommit();
  const requestConfirmation = useConfirm();
  const { showToast } = useToast();

  async function reportReply() {
    if (!(await requestConfirmation(REPORT_PROMPT))) return;
    try {
      await coach.reportReply(message.text);
    } catch {
      showToast({ message: 'The report was not sent. Try again in a moment.', isError: true });
      return;
    }
    await commit(markReplyReported, message.id);
  }

  return (
    <IconButton
      isPlain
      icon="flag-outline"
      tone="muted"
      label="Report this reply"
      onPress={reportReply}
    />
  );
}
