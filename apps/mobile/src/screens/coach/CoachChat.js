import { IconButton, Screen, ScreenHeader } from '../../components/common';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ChatWelcome } from './ChatWelcome';
import { ClearChatButton } from './ClearChatButton';
import { Composer } from './Composer';
import { ConnectionNotice } from './ConnectionNotice';
import { LocalSupport } from './LocalSupport';
import { MessageList } from './MessageList';
import { useCoachChat } from './useCoachChat';

export function CoachChat() {
  const chat = useCoachChat();
  const isOnline = useIsOnline();
  const isAvailable = isOnline && !chat.hasFailed;
  const isPending = chat.pendingText !== null;
  const isEmpty = chat.messages.length === 0 && !isPending;

  const header = (
    <ScreenHeader title="Coach">
      {!isPending && <ClearChatButton />}
      <IconButton
        icon="shield-checkmark-outline"
        label="What the Coach sees"
        onPress={chat.reviewSharing}
      />
    </ScreenHeader>
  );
  const footer = (
    <>
      {!isAvailable && (
        <ConnectionNotice
          canRetry={isOnline}
          onRetry={chat.sendDraft}
          onEdit={chat.dismissFailure}
        />
      )}
      <Composer
        text={chat.draft}
        isDisabled={!isAvailable}
        isSendBlocked={chat.isSendBlocked}
        onChangeText={chat.setDraft}
        onSend={chat.sendDraft}
      />
    </>
  );

  return (
    <Screen isTab isScrollable={isEmpty} header={header} footer={footer}>
      {isEmpty && isAvailable && (
        <ChatWelcome hasStarters={chat.draft === ''} onSelectStarter={chat.sendMessage} />
      )}
      {isEmpty && !isAvailable && <LocalSupport />}
      {!isEmpty && (
        <MessageList
          messages={chat.messages}
          pendingText={chat.pendingText}
          hasLocalSupport={!isAvailable}
        />
      )}
    </Screen>
  );
}
