import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Notifier } from './notifier.types';

const CHANNELS = { reminders: 'Meal reminders', nudge: 'Goal nudge' };

// The nudge always comes while the app is open, where nothing is shown without a handler.
// Android also drops the banner of a silent notification.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function channel(id: keyof typeof CHANNELS): Promise<string> {
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(id, {
      name: CHANNELS[id],
      importance: AndroidImportance.HIGH,
    });
  }
  return id;
}

export const notifier: Notifier = {
  canSchedule: true,

  openSystemSettings: () => Linking.openSettings(),

  isAllowed: async () => (await getPermissionsAsync()).granted,

  async askPermission() {
    // Android 13 shows no prompt until a channel exists.
    await channel('reminders');
    return (await requestPermissionsAsync()).granted;
  },

  async scheduleDaily(identifier, time, message) {
    return scheduleNotificationAsync({
      identifier,
      content: { ...message, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DAILY,
        hour: Number(time.slice(0, 2)),
        minute: Number(time.slice(3)),
        channelId: await channel('reminders'),
      },
    });
  },

  cancel: (id) => cancelScheduledNotificationAsync(id),

  async sendNow(message) {
    await scheduleNotificationAsync({
      content: message,
      trigger: { channelId: await channel('nudge') },
    });
  },

  onTap(listener) {
    const report = ({ notification: { request, date } }: NotificationResponse): void => {
      // Or it would be found again when Android recreates the activity.
      clearLastNotificationResponse();
      // iOS gives seconds, and Android milliseconds.
      listener(request.identifier, Platform.OS === 'ios' ? date * 1000 : date);
    };
    const subscription = addNotificationResponseReceivedListener(report);
    const earlier = getLastNotificationResponse();
    if (earlier) report(earlier);
    return () => subscription.remove();
  },

  async clear() {
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
  },
};
