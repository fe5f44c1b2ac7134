import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertPermission, Alerts } from '../ports/alerts';

const channelId = 'nightly';

// iOS refuses a moment that has passed by the time the request reaches it.
const LEEWAY_MS = 1000;

const IN_FOREGROUND = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

// Android says "denied" before it has ever asked, and can switch off a permission that it granted.
function permissionOf({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): AlertPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'askable' : 'denied';
}

export const alerts: Alerts = {
  async prepare(name) {
    setNotificationHandler({ handleNotification: async () => IN_FOREGROUND });
    if (Platform.OS === 'android') {
      const importance = AndroidImportance.DEFAULT;
      const channel = await setNotificationChannelAsync(channelId, { name, importance });
      if (channel?.importance === AndroidImportance.NONE) return 'denied';
    }
    return permissionOf(await getPermissionsAsync());
  },

  request: async () =>
    permissionOf(await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })),

  // Alerts that stay are overwritten, not cancelled, so being closed halfway loses none.
  async replace(wanted) {
    const pending = (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
    const unwanted = new Set(pending);
    for (const { at, title, body, day } of wanted) {
      const identifier = String(at);
      const due = at < Date.now() + LEEWAY_MS;
      if (due && !pending.includes(identifier)) continue;
      if (due) await cancelScheduledNotificationAsync(identifier);
      await scheduleNotificationAsync({
        identifier,
        content: { title, body, data: { day }, sound: true },
        trigger: due
          ? { channelId }
          : { type: SchedulableTriggerInputTypes.DATE, date: at, channelId },
      });
      unwanted.delete(identifier);
    }
    for (const identifier of unwanted) await cancelScheduledNotificationAsync(identifier);
  },

  onOpen(listener) {
    let handled: string | undefined;
    function open(response: NotificationResponse | null): void {
      const request = response?.notification.request;
      // The tap that launched the app can arrive both ways.
      if (!request || request.identifier === handled) return;
      handled = request.identifier;
      clearLastNotificationResponse();
      const day = request.content.data?.day;
      listener(typeof day === 'number' ? day : null);
    }
    const subscription = addNotificationResponseReceivedListener(open);
    open(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
