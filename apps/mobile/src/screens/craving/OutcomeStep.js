import { useEffect } from 'react';

import { AppText, Button } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHaptics } from '../../hooks/useHaptics';
import { RESET_DURATION_S } from '../../utils/breathing';
import { BreathingRing } from './BreathingRing';
import { ResetFrame } from './ResetFrame';

export function OutcomeStep({ onResisted, onNotResisted, onClose }) {
  const playHaptic = useHaptics();

  useAnnouncement('Time is up. Passed?');
  useEffect(() => {
    playHaptic('success');
  }, [playHaptic]);

  const footer = (
    <>
      <Button label="Yes" onPress={onResisted} />
      <Button label="No" variant="secondary" onPress={onNotResisted} />
    </>
  );

  return (
    <ResetFrame footer={footer} onClose={onClose}>
      <BreathingRing elapsedS={RESET_DURATION_S} title="Passed?" />
      <AppText tone="muted" align="center">
        Either answer is fine.
      </AppText>
    </ResetFrame>
  );
}
