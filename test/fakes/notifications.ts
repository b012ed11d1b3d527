// Follows expo-notifications 57: src/scheduleNotificationAsync.ts, SchedulerModule.swift
// and the Android delegate, and for taps EmitterModule.swift and NotificationsEmitter.kt.
import { Platform } from 'react-native';

export const system = {};
let handler;

export function resetNotifications() {
  Object.assign(system, {
    isGranted: false,
    answer: 'granted',
    prompts: 0,
    isBroken: false,
    requests: 0,
    channels: new Set(),
    scheduled: new Map(),
    shown: [],
    lastResponse: null,
    responseListeners: new Set(),
  });
}

/** The module keeps a tap until it is cleared, and tells only those who are already listening. */
export function tapNotification(identifier, cameAt = Date.now()) {
  const date = Platform.OS === 'ios' ? cameAt / 1000 : cameAt;
  const response = { notification: { date, request: { identifier } } };
  system.lastResponse = response;
  system.responseListeners.forEach((listener) => listener(response));
}

const needsChannel = (channelId) => Platform.OS === 'android' && !system.channels.has(channelId);

export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: (next) => (handler = next),
  setNotificationChannelAsync: async (id) => void system.channels.add(id),
  getPermissionsAsync: async () => ({ granted: system.isGranted }),
  async requestPermissionsAsync() {
    if (Platform.OS === 'ios' || system.channels.size > 0) {
      system.prompts++;
      system.isGranted = system.answer === 'granted';
    }
    return { granted: system.isGranted };
  },
  async scheduleNotificationAsync({ identifier = `id-${Math.random()}`, content, trigger }) {
    system.requests++;
    if (system.isBroken) throw new Error('Failed to schedule the notification');
    if (Platform.OS === 'ios' && !system.isGranted) throw new Error('Source is not authorized');
    if (needsChannel(trigger?.channelId)) throw new Error('It would land in the fallback channel');
    if (trigger?.type === 'daily') {
      system.scheduled.set(identifier, {
        hour: trigger.hour,
        minute: trigger.minute,
        setAt: Date.now(),
      });
      return identifier;
    }
    // Without a type it fires at once, and an open app shows it only if its handler says so.
    const { shouldShowBanner, shouldPlaySound } = (await handler?.handleNotification()) ?? {};
    if (system.isGranted && shouldShowBanner && shouldPlaySound) system.shown.push(content);
    return identifier;
  },
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => void (system.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    system.responseListeners.add(listener);
    return { remove: () => system.responseListeners.delete(listener) };
  },
  cancelScheduledNotificationAsync: async (id) => void system.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => system.scheduled.clear(),
  dismissAllNotificationsAsync: async () => void (system.shown = []),
};
