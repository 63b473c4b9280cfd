import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';

import { updateSettings } from '../../src/actions/settings';
import { BackgroundStoreProvider, useSettings, useStore } from '../../src/context/StoreContext';
import { actAndSettle } from '../support/renderEffect';
import { commitAction } from '../support/store';
import { TestProviders } from '../support/TestProviders';

/** Changes the bedtime, and returns the order in which it was shown inside and outside the provider. */
async function listUpdateOrder({ isInBackground }) {
  const updatedNames = [];

  function Subscriber({ name }) {
    const { bedtime } = useSettings();
    useLayoutEffect(() => {
      if (bedtime === '01:00') updatedNames.push(name);
    }, [name, bedtime]);
    return null;
  }

  function Providers({ children }) {
    return (
      <TestProviders>
        <BackgroundStoreProvider isInBackground={isInBackground}>
          <Subscriber name="inside" />
        </BackgroundStoreProvider>
        <Subscriber name="outside" />
        {children}
      </TestProviders>
    );
  }

  const { result } = renderHook(useStore, { wrapper: Providers });
  await actAndSettle();
  await actAndSettle(() => commitAction(result.current, updateSettings, { bedtime: '01:00' }));
  return updatedNames;
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('children in the foreground update in tree order', async () => {
  expect(await listUpdateOrder({ isInBackground: false })).toEqual(['inside', 'outside']);
});

test('children in the background update after everything else', async () => {
  expect(await listUpdateOrder({ isInBackground: true })).toEqual(['outside', 'inside']);
});
