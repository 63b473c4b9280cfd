import { ThemeProvider } from '../../context/ThemeContext';
import { BreathingStep } from './BreathingStep';
import { OutcomeStep } from './OutcomeStep';
import { ResistedStep } from './ResistedStep';
import { useCravingReset } from './useCravingReset';

function CurrentStep() {
  const { craving, elapsedS, isRunning, saveAsResisted, openSlipSheet, closeReset } =
    useCravingReset();

  if (isRunning) return <BreathingStep elapsedS={elapsedS} onClose={closeReset} />;
  if (craving.outcome === 'resisted')
    return <ResistedStep craving={craving} onClose={closeReset} />;
  return (
    <OutcomeStep onResisted={saveAsResisted} onNotResisted={openSlipSheet} onClose={closeReset} />
  );
}

export function CravingResetScreen() {
  return (
    <ThemeProvider appearance="dark">
      <CurrentStep />
    </ThemeProvider>
  );
}
