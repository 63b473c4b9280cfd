// These render through the phone implementation of react-native-svg, which journeys never load.
import { BADGE_DAYS } from '@dwindle/taper';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { Medal } from '../../src/components/medal/Medal';
import { CaffeineChart } from '../../src/screens/stats/caffeine/CaffeineChart';
import { actAndSettle } from '../support/renderEffect';
import { TestProviders } from '../support/TestProviders';

jest.useFakeTimers();

async function renderWithProviders(element) {
  render(<TestProviders>{element}</TestProviders>);
  await actAndSettle();
}

test.each(BADGE_DAYS)('the rim of the %d-day medal refers to its gradient', async days => {
  await renderWithProviders(<Medal days={days} size={104} />);

  const { name } = screen.root.findByType('RNSVGLinearGradient').props;
  expect(screen.root.findAll(node => node.props.fill?.brushRef === name)).not.toHaveLength(0);
});

test('a bar of exactly the limit ends on the limit line', async () => {
  const bars = [
    { key: 'full', label: 'Mon', caffeineMg: 400, level: 'amber', isEstimate: false },
    { key: 'empty', label: 'Tue', caffeineMg: 0, level: 'green', isEstimate: false },
  ];
  await renderWithProviders(<CaffeineChart bars={bars} limitMg={400} summary="Caffeine" />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 358 } } });

  const limitY = screen.getByTestId('caffeine-limit').props.y1;
  expect(screen.getByTestId('caffeine-bar-full').props.y).toBeCloseTo(limitY);
});
