import Ionicons from '@expo/vector-icons/Ionicons';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WatchButton, WatchRing, WatchText } from './watchControls';

const CONFIRMATION_MS = 2000;

function BudgetSummary({ today, colors }) {
  const { ringValue, ringCaption, ringFraction } = today;
  const ringColor = today.isCanFree ? colors.green : colors.action[1];
  return (
    <View
      role="img"
      aria-label={`${ringValue} ${ringCaption}, ${today.streak} day streak`}
      style={styles.summary}
    >
      <WatchRing
        size={86}
        lineWidth={8}
        fraction={ringFraction}
        color={ringColor}
        trackColor={colors.line}
      >
        <WatchText size={24} color={colors.foreground} isHeavy>
          {ringValue}
        </WatchText>
        <WatchText size={11} color={colors.muted}>
          {ringCaption}
        </WatchText>
      </WatchRing>
      <View style={styles.streak}>
        <Ionicons name="flame" size={18} color={colors.link} />
        <WatchText size={24} color={colors.foreground} isHeavy>
          {today.streak}
        </WatchText>
        <WatchText color={colors.muted}>day streak</WatchText>
      </View>
    </View>
  );
}

function LogButton({ favorite, colors, onLog }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function logCan() {
    onLog();
    setIsConfirming(true);
    setTimeout(() => setIsConfirming(false), CONFIRMATION_MS);
  }

  if (isConfirming) return <WatchButton title="Logged" icon="checkmark" colors={colors} />;
  return (
    <WatchButton
      title={favorite.title}
      label={`Log one ${favorite.title}`}
      icon="add"
      colors={colors}
      onPress={logCan}
      isPrimary
    />
  );
}

export function WatchHome({ plan, today, queuedCount, colors, onLog, onCraving }) {
  const favorite = plan?.favorite;
  return (
    <>
      {today ? (
        <BudgetSummary today={today} colors={colors} />
      ) : (
        <WatchText color={colors.muted}>
          Open Dwindle on your iPhone to {plan ? 'catch up' : 'make your plan'}.
        </WatchText>
      )}
      {favorite && <LogButton favorite={favorite} colors={colors} onLog={onLog} />}
      <WatchButton title="Craving" icon="leaf-outline" colors={colors} onPress={onCraving} />
      {queuedCount > 0 && (
        <WatchText color={colors.muted}>{queuedCount} waiting for your iPhone</WatchText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  streak: { flex: 1, alignItems: 'center' },
});
