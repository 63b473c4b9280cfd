import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createWatch } from '../../src/services/watch';

// Only the native module is replaced, so the library's own event handling runs.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  dequeueUserInfo: jest.fn(),
  getQueuedUserInfo: jest.fn(),
  updateApplicationContext: jest.fn(),
};
NativeModules.WatchConnectivity = nativeModule;

const listener = jest.fn();
let unsubscribe;

function connectWatch() {
  const watch = createWatch();
  unsubscribe = watch.subscribe(listener);
  return watch;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeModule.getQueuedUserInfo.mockResolvedValue({});
});

afterEach(() => unsubscribe());

test('the state is sent as the application context', () => {
  connectWatch().sendState('state');
  expect(nativeModule.updateApplicationContext.mock.calls).toMatchObject([[{ json: 'state' }]]);
});

test('an unchanged state is resent in a different application context', () => {
  const getNow = jest.spyOn(Date, 'now').mockReturnValue(1000);
  connectWatch().sendState('state');
  getNow.mockRestore();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'batch' });

  const [[firstContext], [secondContext]] = nativeModule.updateApplicationContext.mock.calls;
  expect(secondContext).not.toEqual(firstContext);
});

test('a live message reaches the listener', () => {
  connectWatch();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'batch' });
  expect(listener.mock.calls).toEqual([['batch']]);
});

test('a transfer that arrived before storage loaded reaches the listener', async () => {
  nativeModule.getQueuedUserInfo.mockResolvedValue({ 1800000000000: { json: 'batch' } });
  connectWatch();
  await waitFor(() => expect(listener.mock.calls).toEqual([['batch']]));
});

test('a newly installed watch app receives the latest state', () => {
  connectWatch().sendState('state');
  DeviceEventEmitter.emit('WatchInstallStatusChanged', { installed: true });
  expect(nativeModule.updateApplicationContext).toHaveBeenCalledTimes(2);
});

test('nothing reaches the listener after unsubscribing', () => {
  connectWatch();
  unsubscribe();
  DeviceEventEmitter.emit('WatchReceiveMessage', { json: 'batch' });
  expect(listener).not.toHaveBeenCalled();
});
