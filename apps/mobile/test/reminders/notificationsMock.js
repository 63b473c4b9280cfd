// jest-expo simulates Expo Go, where importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const actual = jest.requireActual('expo-notifications');

/** Returns expo-notifications with an in-memory scheduler, for use as a `jest.mock` factory. */
export function createNotificationsMock() {
  const requestsById = new Map();

  return {
    ...actual,
    __esModule: true,
    async scheduleNotificationAsync(request) {
      // The library validates the trigger. A request replaces one with the same identifier.
      await actual.scheduleNotificationAsync(request);
      requestsById.set(request.identifier, request);
    },
    getAllScheduledNotificationsAsync: async () => [...requestsById.values()],
    cancelAllScheduledNotificationsAsync: async () => requestsById.clear(),
    dismissAllNotificationsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getNotificationChannelAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  };
}

export const GRANTED_RESPONSE = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED_RESPONSE = { status: 'denied', granted: false, canAskAgain: false };
