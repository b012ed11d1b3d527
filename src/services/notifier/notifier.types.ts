import type { Instant, TimeOfDay } from '@/types/time.types';

export interface Message {
  title: string;
  body: string;
}

export interface Notifier {
  /** Whether notifications can be scheduled to come while the app is closed. */
  canSchedule: boolean;
  /** Null where an app can't open them. */
  openSystemSettings: (() => Promise<void>) | null;
  isAllowed(): Promise<boolean>;
  askPermission(): Promise<boolean>;
  /** Replaces any request with the same id, and returns the id under which it is kept. */
  scheduleDaily(id: string, time: TimeOfDay, message: Message): Promise<string>;
  cancel(id: string): Promise<void>;
  sendNow(message: Message): Promise<void>;
  /**
   * Reports each tap on a notification once, including the one that launched the app, until the
   * returned function is called.
   */
  onTap(listener: (id: string, cameAt: Instant) => void): () => void;
  /** Removes scheduled and delivered notifications alike. */
  clear(): Promise<void>;
}
