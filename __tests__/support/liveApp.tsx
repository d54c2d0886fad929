/** Starts index.ts with its live services. Only native modules and Metro's APIs are mocked. */
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import type * as RouterTesting from 'expo-router/testing-library';
import type { ComponentType } from 'react';

import type { MemoryStore } from './memoryStore';
import { createMmkvStore } from '../../database/mmkvStore';
import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove: jest.fn() }),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: () => Promise.resolve([]),
  getExactAlarmPermissionsAsync: () => Promise.resolve({ granted: true }),
  getLastNotificationResponse: () => null,
  getPermissionsAsync: () => Promise.resolve({ granted: false, canAskAgain: true }),
  setNotificationChannelAsync: () => Promise.resolve(),
}));
jest.mock('expo-sensors', () => ({
  DeviceMotion: { isAvailableAsync: () => Promise.resolve(false) },
}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline: jest.fn() }) }));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-worklets', () =>
  jest.requireActual<object>('react-native-worklets/src/mock'),
);
jest.mock('react-native-mmkv', () => {
  const store = new (jest.requireActual<{ MemoryStore: typeof MemoryStore }>(
    './memoryStore',
  ).MemoryStore)();
  return { createMMKV: () => store };
});
jest.mock('../../components/root/routeContext', () => {
  const { getMockContext } = jest.requireActual<typeof RouterTesting>(
    'expo-router/testing-library',
  );
  return { routeContext: getMockContext('app') };
});

const App = jest.mocked(registerRootComponent).mock.calls[0]![0] as ComponentType;

export const liveStore = createMmkvStore('test') as MemoryStore;

beforeEach(() => liveStore.entries.clear());

export async function renderLiveApp(): Promise<void> {
  await render(<App />);
}
