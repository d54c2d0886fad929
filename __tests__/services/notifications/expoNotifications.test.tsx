import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import { expoNotifications } from '../../../services/notifications/expoNotifications';

// jest-expo has no mock of the Android channel module, so the library cannot be automocked.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TAP = { actionIdentifier: 'default' } as Notifications.NotificationResponse;

beforeEach(() => jest.resetAllMocks());

test('creates a high-importance channel on Android only', async () => {
  await expoNotifications.setChannelName('Avisos del eclipse');
  const channel = { name: 'Avisos del eclipse', importance: library.AndroidImportance.HIGH };
  expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android' ? [['eclipse', channel]] : [],
  );
});

test.each([
  ['iOS before the prompt', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before the prompt', 'denied', false, true, 'undetermined'],
  ['a final refusal', 'denied', false, false, 'denied'],
  ['Android with notifications switched off', 'denied', true, true, 'denied'],
  ['a grant', 'granted', true, true, 'granted'],
])('maps the permission response of %s', async (_name, status, granted, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    granted,
    canAskAgain,
  } as Notifications.NotificationPermissionsStatus);
  expect(await expoNotifications.getPermission()).toBe(expected);
});

test.each([
  { isTimeCritical: true, delivery: 'alarmClock' },
  { isTimeCritical: false, delivery: 'bestEffort' },
])(
  'schedules isTimeCritical=$isTimeCritical with $delivery delivery',
  async ({ isTimeCritical, delivery }) => {
    const timeMs = Date.parse('2027-08-02T08:40:09Z');
    await expoNotifications.schedule({
      id: 'reminder:1',
      timeMs,
      title: 'Title',
      body: 'Body',
      isTimeCritical,
    });
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder:1',
      content: { title: 'Title', body: 'Body', sound: true, interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: timeMs, channelId: 'eclipse', delivery },
    });
  },
);

test('reports the tap that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(TAP);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);
  expoNotifications.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  expoNotifications.subscribeToTaps(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall!;
  emitResponse(TAP);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports a possible permission change only on return to the foreground', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  expoNotifications.subscribeToPermissionChanges(listener);
  const [, emitAppState] = addEventListener.mock.lastCall!;
  emitAppState('background');
  emitAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});
