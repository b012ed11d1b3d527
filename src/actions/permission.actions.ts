import { Mutex } from 'async-mutex';

import { reportError } from '@/services/log.service';
import { notifier } from '@/services/notifier/notifier.service';
import { dropNotice, showNotice } from '@/stores/notice.store';
import { usePermission } from '@/stores/permission.store';

import { attempt } from './attempt';

export const NOTIFICATIONS_OFF = 'Notifications are off in system settings';
const TOPIC = 'permission';

/** One change at a time: a spinning time wheel or two quick saves would otherwise interleave. */
export const notificationQueue = new Mutex();

const { openSystemSettings } = notifier;

/** Missing where an app can't open them. */
export const OPEN_SETTINGS = openSystemSettings
  ? {
      label: 'Open system settings',
      run: (): void => void attempt('open system settings', openSystemSettings),
    }
  : undefined;

function notePermission(isAllowed: boolean): boolean {
  usePermission.setState({ isAllowed });
  if (isAllowed) dropNotice(TOPIC);
  return isAllowed;
}

/** Never rejects. */
export async function refreshPermission(): Promise<boolean> {
  try {
    return notePermission(await notifier.isAllowed());
  } catch (error) {
    reportError('read the notification permission', error);
    return notePermission(false);
  }
}

/** A refusal is told in a toast, which is in view wherever the switch is. */
export async function obtainPermission(): Promise<boolean> {
  const isAllowed = (await refreshPermission()) || notePermission(await notifier.askPermission());
  if (!isAllowed) showNotice({ topic: TOPIC, message: NOTIFICATIONS_OFF, action: OPEN_SETTINGS });
  return isAllowed;
}
