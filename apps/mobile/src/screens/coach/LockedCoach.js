import { AppText, Button, Card, Column, Note, Screen, ScreenHeader } from '../../components/common';
import { useRecords } from '../../context/StoreContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlusGate } from '../../hooks/usePlusGate';
import { corners } from '../../styles';
import { CoachBubble, UserBubble } from './Bubbles';
import { ClearChatButton } from './ClearChatButton';
import { ConnectionNotice } from './ConnectionNotice';
import { LocalSupport } from './LocalSupport';

function ExampleExchange() {
  return (
    <Column gap="sm">
      <AppText variant="captionStrong" tone="muted" align="center">
        For example
      </AppText>
      <UserBubble text="It’s 3 pm and I’m fading." />
      <CoachBubble>
        <AppText>Tiredness is your top trigger. Try water and ten minutes outside first.</AppText>
      </CoachBubble>
    </Column>
  );
}

/** The Coach tab without Plus: what the Coach does, and the way to the Paywall. */
export function LockedCoach() {
  const runWithPlus = usePlusGate('coach');
  const isOnline = useIsOnline();
  const hasMessages = useRecords('coachMessages').length > 0;

  const header = (
    <ScreenHeader title="Coach">
      <ClearChatButton />
    </ScreenHeader>
  );

  return (
    <Screen isTab header={header}>
      {!isOnline && <ConnectionNotice />}
      <Card gap="lg" style={corners.hero}>
        <Column gap="xs">
          <AppText variant="heading" role="heading" aria-level={2}>
            Talk it through, any hour
          </AppText>
          <AppText tone="muted">
            An AI coach that knows your plan, your week and your triggers.
          </AppText>
        </Column>
        <ExampleExchange />
        <Button label="See Dwindle Plus" onPress={() => runWithPlus()} />
        {hasMessages && <Note>Your chat is kept on this phone for when you come back.</Note>}
      </Card>
      <LocalSupport />
    </Screen>
  );
}
