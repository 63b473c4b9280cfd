import { useState } from 'react';

import { DEFAULT_REDUCE_TARGET } from '../../components/planFields/GoalField';
import { useServices } from '../../context/ServicesContext';
import { DrinkStep } from './DrinkStep';
import { GoalStep } from './GoalStep';
import { IntakeStep } from './IntakeStep';
import { PaceStep } from './PaceStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';

const STEPS = [IntakeStep, DrinkStep, PriceStep, GoalStep, PaceStep, PreviewStep];

const DEFAULT_ANSWERS = {
  cansPerDay: 2,
  drink: null,
  // The last drink found by search, scan or typing. It stays listed when another is selected.
  pickedDrink: null,
  priceText: '',
  pricePerCan: 0,
  goalType: 'stop',
  targetPerWeek: DEFAULT_REDUCE_TARGET,
  paceFactor: 0.2,
};

export function OnboardingScreen() {
  const { locale } = useServices();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState({ ...DEFAULT_ANSWERS, currency: locale.currencyCode });

  const step = {
    index: stepIndex,
    goBack: () => setStepIndex(stepIndex - 1),
    goForward: () => setStepIndex(stepIndex + 1),
  };

  const StepComponent = STEPS[stepIndex];
  return (
    <StepComponent
      step={step}
      answers={answers}
      onChange={changes => setAnswers(previous => ({ ...previous, ...changes }))}
    />
  );
}
