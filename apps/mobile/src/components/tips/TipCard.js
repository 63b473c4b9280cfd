import { listTipTopics } from '@dwindle/taper';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useFormat } from '../../hooks/useFormat';
import { useProgress } from '../../hooks/useProgress';
import { useTriggerEvents } from '../../hooks/useTriggerEvents';
import { corners, spacing } from '../../styles';
import { ActionGradient, AppText, Column, Icon, IconButton } from '../common';
import { listTips } from './listTips';

/** Returns the hour, read again when the screen gains focus or the app returns. */
function useCurrentHour() {
  const { clock } = useServices();
  const [hour, setHour] = useState(() => clock.getNow().getHours());

  useFocusEffect(
    useCallback(() => {
      function updateHour() {
        setHour(clock.getNow().getHours());
      }
      updateHour();
      return clock.subscribe(updateHour);
    }, [clock])
  );

  return hour;
}

/** The most relevant local tip, with a button that cycles through the others. */
export function TipCard() {
  const { screenReader } = useServices();
  const formatters = useFormat();
  const progress = useProgress();
  const events = useTriggerEvents();
  const hour = useCurrentHour();
  const [tipIndex, setTipIndex] = useState(0);

  const tips = useMemo(
    () => listTips(listTipTopics(progress, events, hour), progress.dayIndex, formatters),
    [progress, events, hour, formatters]
  );
  const tip = tips[tipIndex % tips.length];

  function showNextTip() {
    const nextIndex = (tipIndex + 1) % tips.length;
    setTipIndex(nextIndex);
    screenReader.announceText(`${tips[nextIndex].title} ${tips[nextIndex].text}`);
  }

  return (
    <ActionGradient role="group" aria-label="Tip" style={styles.card}>
      <Icon name="bulb-outline" size={24} tone="onAction" />
      <Column fill accessible>
        <AppText variant="bodyStrong" tone="onAction">
          {tip.title}
        </AppText>
        <AppText variant="small" tone="onAction">
          {tip.text}
        </AppText>
      </Column>
      <IconButton
        isPlain
        icon="chevron-forward"
        label="Next tip"
        tone="onAction"
        onPress={showNextTip}
        style={styles.nextButton}
      />
    </ActionGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    ...corners.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  nextButton: { marginLeft: -spacing.md },
});
