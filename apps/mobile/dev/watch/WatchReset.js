import Ionicons from '@expo/vector-icons/Ionicons';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  formatRemainingTime,
  getBreathPhase,
  getElapsedSeconds,
  RESET_DURATION_S,
} from '../../src/utils/breathing';
import { WatchButton, WatchRing, WatchText } from './watchControls';

function useElapsedSeconds(clock, startMs) {
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const intervalId = setInterval(() => {
      setElapsedSeconds(getElapsedSeconds(startMs, clock.getNow().getTime()));
    }, 250);
    return () => clearInterval(intervalId);
  }, [clock, startMs]);
  return elapsedSeconds;
}

function BreathingRing({ elapsedSeconds, colors }) {
  const { label, endExpansion, remainingS } = getBreathPhase(elapsedSeconds);
  const breathStyle = {
    borderColor: colors.action[0],
    backgroundColor: `${colors.link}26`,
    transform: [{ scale: 0.7 + 0.3 * endExpansion }],
    transitionDuration: `${remainingS}s`,
  };
  return (
    <WatchRing
      size={160}
      lineWidth={3}
      fraction={elapsedSeconds / RESET_DURATION_S}
      color={colors.action[1]}
      trackColor={colors.card}
    >
      <View style={[styles.breath, breathStyle]} />
      <WatchText size={16} color={colors.foreground} isHeavy>
        {label}
      </WatchText>
      <WatchText color={colors.muted}>{formatRemainingTime(elapsedSeconds)}</WatchText>
    </WatchRing>
  );
}

function OutcomePrompt({ favorite, colors, onRestart, onOutcome }) {
  const [hasAnsweredNo, setHasAnsweredNo] = useState(false);
  if (!hasAnsweredNo) {
    return (
      <>
        <WatchText size={20} color={colors.foreground} isHeavy>
          Passed?
        </WatchText>
        <WatchButton
          title="Yes"
          icon="checkmark"
          colors={colors}
          onPress={() => onOutcome('resisted')}
          isPrimary
        />
        <WatchButton
          title="No"
          icon="close"
          colors={colors}
          onPress={() => setHasAnsweredNo(true)}
        />
      </>
    );
  }
  return (
    <>
      <WatchText size={20} color={colors.foreground} isHeavy>
        That happens.
      </WatchText>
      <WatchButton
        title="Breathe again"
        icon="leaf-outline"
        colors={colors}
        onPress={onRestart}
        isPrimary
      />
      {favorite && (
        <WatchButton
          title={`Log ${favorite.title}`}
          icon="add"
          colors={colors}
          onPress={() => onOutcome('slipped')}
        />
      )}
    </>
  );
}

export function WatchReset({ clock, favorite, colors, onFinish }) {
  const [roundStartsMs, setRoundStartsMs] = useState(() => [clock.getNow().getTime()]);
  const elapsedSeconds = useElapsedSeconds(clock, roundStartsMs.at(-1));
  const earlierSeconds = (roundStartsMs.length - 1) * RESET_DURATION_S;

  function startNextRound() {
    setRoundStartsMs([...roundStartsMs, clock.getNow().getTime()]);
  }

  function finishReset(outcome) {
    onFinish({
      craving: { durationS: earlierSeconds + elapsedSeconds, outcome },
      favorite: outcome === 'slipped' ? favorite : undefined,
    });
  }

  return (
    <>
      <Pressable role="button" aria-label="Close" onPress={() => finishReset()}>
        <Ionicons name="close-circle" size={30} color={colors.muted} />
      </Pressable>
      {elapsedSeconds < RESET_DURATION_S ? (
        <BreathingRing elapsedSeconds={elapsedSeconds} colors={colors} />
      ) : (
        <OutcomePrompt
          favorite={favorite}
          colors={colors}
          onRestart={startNextRound}
          onOutcome={finishReset}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  breath: { position: 'absolute', inset: 10, borderRadius: 999, borderWidth: 2 },
});
