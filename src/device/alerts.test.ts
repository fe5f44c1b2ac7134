import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { alerts } from './alerts';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const phone = jest.mocked(Notifications);
const HOUR_MS = 3_600_000;
const alertAt = (at) => ({ at, title: 'Shop', body: 'No appointments tomorrow', day: 20833 });
const pending = (...moments) =>
  phone.getAllScheduledNotificationsAsync.mockResolvedValue(
    moments.map((at) => ({ identifier: String(at) })),
  );

beforeEach(() => jest.resetAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['never asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'askable'],
  ['never asked on Android', { status: 'denied', granted: false, canAskAgain: true }, 'askable'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['allowed but switched off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('permission that is %s', async (_, reply, permission) => {
  phone.getPermissionsAsync.mockResolvedValue(reply);
  phone.requestPermissionsAsync.mockResolvedValue(reply);
  expect(await alerts.prepare('Nightly alert')).toBe(permission);
  expect(phone.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(await alerts.request()).toBe(permission);
});

test('a muted channel counts as denied on Android, and alerts show in the foreground', async () => {
  phone.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  phone.setNotificationChannelAsync.mockResolvedValue({ importance: phone.AndroidImportance.NONE });
  expect(await alerts.prepare('Nightly alert')).toBe(
    Platform.OS === 'android' ? 'denied' : 'granted',
  );
  const [[handler]] = phone.setNotificationHandler.mock.calls;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('wanted alerts are scheduled by date, and only the others cancelled', async () => {
  const at = Date.now() + HOUR_MS;
  pending(at, at + HOUR_MS);
  await alerts.replace([alertAt(at)]);
  expect(phone.scheduleNotificationAsync.mock.calls.flat()).toEqual([
    {
      identifier: String(at),
      content: {
        title: 'Shop',
        body: 'No appointments tomorrow',
        data: { day: 20833 },
        sound: true,
      },
      trigger: { type: 'date', date: at, channelId: 'nightly' },
    },
  ]);
  expect(phone.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual([String(at + HOUR_MS)]);
});

test('an alert that is due shows at once if the phone is late with it, and never twice', async () => {
  const at = Date.now() - 60_000;
  pending(at);
  await alerts.replace([alertAt(at)]);
  pending();
  await alerts.replace([alertAt(at)]);
  expect(phone.scheduleNotificationAsync.mock.calls.map(([{ trigger }]) => trigger)).toEqual([
    { channelId: 'nightly' },
  ]);
  expect(phone.cancelScheduledNotificationAsync.mock.calls.flat()).toEqual([String(at)]);
});

test('the tap that launched the app is reported once, then later taps', () => {
  const tap = (identifier, data) => ({
    notification: { request: { identifier, content: { data } } },
  });
  const [listener, remove] = [jest.fn(), jest.fn()];
  phone.getLastNotificationResponse.mockReturnValue(tap('first', { day: 20833 }));
  phone.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const stop = alerts.onOpen(listener);
  const [[deliver]] = phone.addNotificationResponseReceivedListener.mock.calls;
  deliver(tap('first', { day: 20833 }));
  deliver(tap('second', undefined));
  stop();
  expect(listener.mock.calls.flat()).toEqual([20833, null]);
  expect(phone.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});
