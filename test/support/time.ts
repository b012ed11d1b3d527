// The independent implementation that the app's time rules are checked against.
import { Temporal } from '@js-temporal/polyfill';

export const SEED = 20260610;

export const zoned = (instant, zone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(zone);

export const dayIn = (instant, zone) => zoned(instant, zone).toPlainDate().toString();

export const plusDays = (day, days) => Temporal.PlainDate.from(day).add({ days }).toString();

export function wallIn(instant, zone) {
  const time = zoned(instant, zone).toPlainTime().toString({ smallestUnit: 'minute' });
  return { day: dayIn(instant, zone), time };
}

export function instantIn({ day, time }, zone, disambiguation = 'compatible') {
  return Temporal.PlainDateTime.from(`${day}T${time}`).toZonedDateTime(zone, { disambiguation })
    .epochMilliseconds;
}

export function clockAt(iso, zone = 'Europe/Berlin', more = {}) {
  const now = new Date(iso).getTime();
  return { now, zone, today: dayIn(now, zone), hour12: false, dateOrder: 'dmy', ...more };
}

/** Streaks the slow and obvious way. */
export function streaksByCounting(days, today) {
  const logged = new Set(days);
  const runEnding = (day) => (logged.has(day) ? 1 + runEnding(plusDays(day, -1)) : 0);
  return {
    current: runEnding(today) || runEnding(plusDays(today, -1)),
    best: Math.max(0, ...[...logged].map(runEnding)),
  };
}
