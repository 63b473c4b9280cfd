import { isUrgentReply } from '@dwindle/coach';

import { AppText, Icon, Row } from '../../components/common';
import { CoachBubble, UserBubble } from './Bubbles';
import { ReportButton } from './ReportButton';

function ReplyLabel({ icon, tone, children }) {
  return (
    <Row>
      <Icon name={icon} tone={tone} size={16} />
      <AppText variant="label" tone={tone}>
        {children}
      </AppText>
    </Row>
  );
}

export function ChatMessage({ message }) {
  if (message.role === 'user') return <UserBubble text={message.text} />;

  const isUrgent = isUrgentReply(message.text);
  const canReport = !isUrgent && !message.reported;
  return (
    <CoachBubble isUrgent={isUrgent} trailing={canReport && <ReportButton message={message} />}>
      {isUrgent && (
        <ReplyLabel icon="medkit" tone="red">
          Get help now
        </ReplyLabel>
      )}
      <AppText selectable accessibilityHint="The Coach’s reply">
        {message.text}
      </AppText>
      {message.reported && (
        <ReplyLabel icon="flag" tone="muted">
          Reported
        </ReplyLabel>
      )}
    </CoachBubble>
  );
}
