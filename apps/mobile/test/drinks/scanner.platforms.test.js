import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { View } from 'react-native';

import { OverlayHost } from '../../src/components/OverlayHost';
import { drinkRoutes } from '../../src/screens/drinks/routes';
import { createMemoryStorage } from '../support/memoryStorage';
import { TestProviders } from '../support/TestProviders';
import { createPlannedStore, MONSTER, saveOwnDrink, TODAY, UNKNOWN_BARCODE } from './helpers';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: () => [{ status: 'granted', granted: true }, jest.fn(), jest.fn()],
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

const Stack = createNativeStackNavigator();
const INITIAL_STATE = { routes: [{ name: 'Tabs' }, { name: 'Scanner' }] };

let services;
let store;

beforeEach(async () => {
  services = {
    catalog: { findByBarcode: jest.fn().mockResolvedValue(null) },
    clock: { getNow: () => new Date(`${TODAY}T12:00:00Z`), subscribe: () => () => {} },
    haptics: { playFeedback: jest.fn() },
    network: { isOnline: () => true },
    storage: createMemoryStorage(),
  };
  store = await createPlannedStore(services.storage);
});

function DrinkScreens() {
  return (
    <OverlayHost>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={View} />
        {drinkRoutes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </OverlayHost>
  );
}

/** Opens the scanner, and has the camera report `data` five times in one tick. */
async function scanFiveTimes(data, type = 'ean13') {
  render(
    <TestProviders services={services} navigationState={INITIAL_STATE}>
      <DrinkScreens />
    </TestProviders>
  );
  await screen.findByText('Point at the barcode', {}, { timeout: 30_000 });
  const { onBarcodeScanned } = screen.UNSAFE_getByType(CameraView).props;
  await act(async () => {
    for (let count = 0; count < 5; count++) onBarcodeScanned({ data, type });
  });
}

test('five reads of an unknown barcode make one lookup and open one form', async () => {
  await scanFiveTimes(UNKNOWN_BARCODE);

  expect(services.catalog.findByBarcode).toHaveBeenCalledTimes(1);
  expect(screen.getAllByText('Custom drink', { includeHiddenElements: true })).toHaveLength(1);
});

test('five reads of a catalog barcode open one picker without a lookup', async () => {
  await scanFiveTimes(MONSTER.barcode);

  expect(screen.getAllByText('Monster Original', { includeHiddenElements: true })).toHaveLength(1);
  expect(services.catalog.findByBarcode).not.toHaveBeenCalled();
});

test('five reads of a custom barcode store one log', async () => {
  const { id } = await saveOwnDrink(store, { barcode: UNKNOWN_BARCODE });

  await scanFiveTimes(UNKNOWN_BARCODE);

  await store.load();
  expect(store.getState().records.drinkLogs).toMatchObject([{ drinkId: id, portion: 1 }]);
});

test('five reads play one haptic', async () => {
  await scanFiveTimes(MONSTER.barcode);

  expect(services.haptics.playFeedback.mock.calls).toEqual([['success']]);
});

test('a read with a wrong check digit is ignored', async () => {
  await scanFiveTimes('5060517886006');

  expect(services.catalog.findByBarcode).not.toHaveBeenCalled();
});

test.each([
  ['070847811169', 'ean13'],
  ['070847811169', 'upc_a'],
  ['0070847811169', 'ean13'],
])('%s reported as %s finds the one own entry', async (data, type) => {
  await saveOwnDrink(store, { barcode: '0070847811169' });

  await scanFiveTimes(data, type);

  expect(screen.getByText('Log 1 can · 150 mg')).toBeOnTheScreen();
});
