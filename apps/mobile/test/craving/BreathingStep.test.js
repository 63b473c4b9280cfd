import { renderAsync, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { BreathingStep } from '../../src/screens/craving/BreathingStep';
import { TestProviders } from '../support/TestProviders';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const services = { screenReader: { announceText: jest.fn() } };

function Providers({ children }) {
  return <TestProviders services={services}>{children}</TestProviders>;
}

beforeEach(() => jest.clearAllMocks());

test('each phase is announced to the screen reader once', async () => {
  await renderAsync(<BreathingStep elapsedS={0} />, { wrapper: Providers });

  for (let elapsedS = 1; elapsedS <= 14; elapsedS++) {
    await screen.rerenderAsync(<BreathingStep elapsedS={elapsedS} />);
  }

  expect(services.screenReader.announceText.mock.calls.flat()).toEqual([
    'Breathe in',
    'Hold',
    'Breathe out',
    'Breathe in',
  ]);
});

test('the screen is kept awake', async () => {
  await renderAsync(<BreathingStep elapsedS={0} />, { wrapper: Providers });

  expect(useKeepAwake).toHaveBeenCalled();
});
