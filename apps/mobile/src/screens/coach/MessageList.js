import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText, Column, screenContentStyle } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles';
import { UserBubble } from './Bubbles';
import { ChatMessage } from './ChatMessage';
import { LocalSupport } from './LocalSupport';
import { TypingIndicator } from './TypingIndicator';

/** `messages` are oldest first. Memoized, so that typing does not render the list again. */
export const MessageList = memo(function MessageList({ messages, pendingText, hasLocalSupport }) {
  const { formatRelativeDay } = useFormat();
  const listRef = useRef(null);
  const newestFirst = useMemo(() => [...messages].reverse(), [messages]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0 });
  }, [messages.length, pendingText]);

  function renderMessage({ item: message, index }) {
    const isFirstOfDay = message.day !== newestFirst[index + 1]?.day;
    return (
      <Column style={styles.row}>
        {isFirstOfDay && (
          <AppText variant="captionStrong" tone="muted" align="center">
            {formatRelativeDay(message.day)}
          </AppText>
        )}
        <ChatMessage message={message} />
      </Column>
    );
  }

  // The list is inverted, so its header is drawn below the newest message.
  const listHeader = (
    <Column style={styles.row}>
      {pendingText !== null && (
        <>
          <UserBubble text={pendingText} />
          <TypingIndicator />
        </>
      )}
      {hasLocalSupport && <LocalSupport />}
    </Column>
  );

  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirst}
      renderItem={renderMessage}
      ListHeaderComponent={listHeader}
      // Android's default of true breaks text selection.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenContentStyle}
    />
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingTop: spacing.md },
});
