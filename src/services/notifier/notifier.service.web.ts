import type { Notifier } from './notifier.types';

/** Missing from Safari on iPhone. */
const isSupported = 'Notification' in window;
let shown: Notification | undefined;

export const notifier: Notifier = {
  canSchedule: false,
  openSystemSettings: null,
  isAllowed: async () => isSupported && Notification.permission === 'granted',
  askPermission: async () => isSupported && (await Notification.requestPermission()) === 'granted',
  scheduleDaily: () => Promise.reject(new Error('A browser cannot schedule notifications')),
  cancel: async () => {},
  async sendNow({ title, body }) {
    shown = new Notification(title, { body });
  },
  onTap: () => () => {},
  clear: async () => shown?.close(),
};
