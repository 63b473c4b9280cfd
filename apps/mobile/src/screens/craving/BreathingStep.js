import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { updateSettings } from '../../actions/settings';
import { AppText, Column, IconButton } from '../../components/common';
import { useSettings } from '../../context/StoreContext';
import { useToast } from '../../context/ToastContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCommit } from '../../hooks/useCommit';
import { useHaptics } from '../../hooks/useHaptics';
import { spacing } from '../../styles';
import { BREATH_DURATION_S, formatRemainingTime, getBreathPhase } from '../../utils/breathing';
import { BreathingRing } from './BreathingRing';
import { ResetFrame } from './ResetFrame';

// One caption for each breath.
const CAPTIONS = [
  'A craving rises, peaks and passes.',
  'Let your shoulders drop.',
  'Notice where you feel it.',
  'You do not have to fight it.',
  'Loosen your jaw and your hands.',
  'Nothing to decide right now.',
  'Nearly there.',
];

function HapticsToggle() {
  const { haptics } = useSettings();
  const commit = useCommit();
  const { showToast } = useToast();

  function toggleHaptics() {
    commit(updateSettings, { haptics: !haptics });
    showToast({ message: haptics ? 'Vibration is off.' : 'Vibration is on.' });
  }

  return (
    <IconButton
      icon={haptics ? 'pulse-outline' : 'remove-outline'}
      label="Vibration"
      role="switch"
      aria-checked={haptics}
      onPress={toggleHaptics}
    />
  );
}

export function BreathingStep({ elapsedS, onClose }) {
  const playHaptic = useHaptics();
  const { label, remainingS } = getBreathPhase(elapsedS);

  // Releasing the lock rejects on Android if the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useAnnouncement(label);
  useEffect(() => {
    playHaptic('pulse');
  }, [label, playHaptic]);

  return (
    <ResetFrame control={<HapticsToggle />} onClose={onClose}>
      <BreathingRing elapsedS={elapsedS} title={label} countdownS={remainingS} />
      <Column gap="sm">
        <AppText variant="heading" align="center" role="timer" style={styles.timer}>
          {formatRemainingTime(elapsedS)}
        </AppText>
        <AppText tone="muted" align="center">
          {CAPTIONS[Math.floor(elapsedS / BREATH_DURATION_S)]}
        </AppText>
      </Column>
    </ResetFrame>
  );
}

const styles = StyleSheet.create({
  timer: { marginTop: spacing.lg, fontVariant: ['tabular-nums'] },
});
