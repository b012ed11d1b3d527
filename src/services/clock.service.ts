import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { dateOrderOf } from '@/lib/time/labels';
import { dayAt, MINUTE } from '@/lib/time/zone';
import type { Clock } from '@/types/time.types';

/** Browsers don't tell the 12/24-hour setting, so there the language decides. */
function languageUsesHour12(language: string): boolean {
  return new Intl.DateTimeFormat(language, { hour: 'numeric' }).resolvedOptions().hour12 === true;
}

/** Asks the system each time: nothing announces a change of zone or clock format on Android. */
export function readClock(): Clock {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const [{ regionCode, languageTag }] = getLocales();
  const now = Date.now();
  const zone = timeZone ?? 'UTC';
  return {
    now,
    zone,
    today: dayAt(now, zone),
    hour12: uses24hourClock === null ? languageUsesHour12(languageTag) : !uses24hourClock,
    dateOrder: dateOrderOf(regionCode),
  };
}

/** `left` is the clock as the user left the app. */
export function onForeground(listener: (left: Clock) => void): () => void {
  let left: Clock | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    left ??= readClock();
    if (state !== 'active') return;
    listener(left);
    left = undefined;
  });
  return () => subscription.remove();
}

/** Calls on each full minute and on return to the app, until the returned function is called. */
export function watchClock(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const waitForMinute = (): void => {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
  };
  const tick = (): void => {
    waitForMinute();
    listener();
  };
  waitForMinute();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
