/** A Gregorian day, `YYYY-MM-DD`. */
export type DayKey = string;

/** `HH:mm` on the 24-hour clock, so that times compare as text. */
export type TimeOfDay = string;

/** Milliseconds since 1970 UTC. */
export type Instant = number;

/** What a calendar and a clock on the wall show. */
export interface WallTime {
  day: DayKey;
  time: TimeOfDay;
}

/** Both ends are included. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

/** Both ends are included. */
export interface Stretch {
  first: Instant;
  last: Instant;
}

/** A stretch of time, `start` included and `end` not, through which a zone keeps one offset. */
export interface OffsetSpan {
  start: Instant;
  end: Instant;
  offset: number;
}

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** Everything needed to place and word a time on this device. It changes about once a day. */
export interface Calendar {
  zone: string;
  today: DayKey;
  hour12: boolean;
  dateOrder: DateOrder;
}

export interface Clock extends Calendar {
  now: Instant;
}
