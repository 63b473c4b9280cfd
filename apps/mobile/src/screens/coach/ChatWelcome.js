import { StyleSheet } from 'react-native';

import { AppText, Column, ListCard, ListRow } from '../../components/common';
import { spacing } from '../../styles';
import { CoachAvatar } from './CoachAvatar';

const STARTERS = [
  { icon: 'flash-outline', text: 'I want a can right now' },
  { icon: 'trending-down-outline', text: 'How is my week going?' },
  { icon: 'battery-dead-outline', text: 'I’m tired. What else helps?' },
  { icon: 'refresh-outline', text: 'I slipped. What now?' },
];

export function ChatWelcome({ hasStarters, onSelectStarter }) {
  return (
    <>
      <Column gap="sm" align="center" style={styles.greeting}>
        <CoachAvatar size={72} />
        <AppText variant="heading" align="center" role="heading" aria-level={2}>
          What’s on your mind?
        </AppText>
        <AppText tone="muted" align="center">
          An AI coach that knows your plan. It can be wrong, and it isn’t medical advice.
        </AppText>
      </Column>
      {hasStarters && (
        <ListCard>
          {STARTERS.map(({ icon, text }) => (
            <ListRow key={text} icon={icon} title={text} onPress={() => onSelectStarter(text)} />
          ))}
        </ListCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  greeting: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.sm },
});
