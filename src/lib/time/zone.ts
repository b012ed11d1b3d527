// Hermes keeps the old zone in `Date` after the device's zone changes, so every conversion here
// names its zone and asks Intl, which goes to the operating system.
import type { DayKey, Instant, OffsetSpan, Stretch, WallTime } from '@/types/time.types';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Shorter than the time between any two clock changes, so a block holds at most one. */
const BLOCK = 4 * DAY;

interface Block {
  before: number;
  after: number;
  changeAt: Instant;
}

interface ZoneCache {
  formatter: Intl.DateTimeFormat;
  blocks: Map<number, Block>;
}

const caches = new Map<string, ZoneCache>();

const FIGURES: Intl.DateTimeFormatOptions = {
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
};

function formatterFor(zone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', { ...FIGURES, timeZone: zone });
  } catch (error) {
    // A phone can report a zone by a name that Intl refuses. It is still the system's own zone.
    if (!(error instanceof RangeError)) throw error;
    return new Intl.DateTimeFormat('en-US', FIGURES);
  }
}

function cacheFor(zone: string): ZoneCache {
  const cache = caches.get(zone) ?? { formatter: formatterFor(zone), blocks: new Map() };
  caches.set(zone, cache);
  return cache;
}

function askOffset(formatter: Intl.DateTimeFormat, instant: Instant): number {
  const figures = formatter.format(instant).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = figures.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
}

/** Intl is slow on Android, so each block is looked up once and shares its edges with neighbours. */
function blockAt(index: number, zone: string): Block {
  const { formatter, blocks } = cacheFor(zone);
  const known = blocks.get(index);
  if (known) return known;

  let low = index * BLOCK;
  let high = low + BLOCK;
  const before = blocks.get(index - 1)?.after ?? askOffset(formatter, low);
  const after = blocks.get(index + 1)?.before ?? askOffset(formatter, high);
  while (before !== after && high - low > MINUTE) {
    const middle = floorToMinute((low + high) / 2);
    if (askOffset(formatter, middle) === before) low = middle;
    else high = middle;
  }
  const block = { before, after, changeAt: high };
  blocks.set(index, block);
  return block;
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE) * MINUTE;
}

/** Milliseconds that the zone's clocks are ahead of UTC. */
export function offsetAt(instant: Instant, zone: string): number {
  const block = blockAt(Math.floor(instant / BLOCK), zone);
  return instant < block.changeAt ? block.before : block.after;
}

/**
 * Spans that cover each of `stretches`, which are in order. The time between two stretches is not
 * looked up, so a stray entry in 1970 costs no more than any other.
 */
export function offsetSpans(stretches: Stretch[], zone: string): OffsetSpan[] {
  const spans: OffsetSpan[] = [];
  const reach = (instant: Instant): void => {
    const offset = offsetAt(instant, zone);
    const open = spans.at(-1);
    if (open) open.end = open.offset === offset ? instant + 1 : instant;
    if (open?.offset !== offset) spans.push({ start: instant, end: instant + 1, offset });
  };
  for (const { first, last } of stretches) {
    reach(first);
    for (let index = Math.floor(first / BLOCK); index * BLOCK <= last; index++) {
      const { changeAt } = blockAt(index, zone);
      if (changeAt > first && changeAt <= last) reach(changeAt);
    }
    reach(last);
  }
  return spans;
}

/** The wall time written in an ISO string, whatever offset follows it. */
export function wallOfIso(iso: string): WallTime {
  return { day: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function wallAt(instant: Instant, zone: string): WallTime {
  return wallOfIso(new Date(instant + offsetAt(instant, zone)).toISOString());
}

export function dayAt(instant: Instant, zone: string): DayKey {
  return wallAt(instant, zone).day;
}

function readAsUtc({ day, time }: WallTime): number {
  return Date.parse(`${day}T${time}:00Z`);
}

/**
 * The instants at which the zone's clocks show `wall`, earliest first: two when the clocks go back.
 * A time that the clocks skip moves forward by the gap.
 */
export function instantsAt(wall: WallTime, zone: string): [Instant, ...Instant[]] {
  const shown = readAsUtc(wall);
  const byOldOffset = shown - offsetAt(shown - DAY, zone);
  const byNewOffset = shown - offsetAt(shown + DAY, zone);
  const [first = byOldOffset, ...rest] = [...new Set([byOldOffset, byNewOffset])].filter(
    (instant) => instant + offsetAt(instant, zone) === shown,
  );
  return [first, ...rest];
}

/** The stored form of an instant, as in `2027-01-06T12:40:00+01:00`. */
export function toEatenAt(instant: Instant, zone: string): string {
  const { day, time } = wallAt(instant, zone);
  const offset = offsetAt(instant, zone);
  const distance = wallOfIso(new Date(Math.abs(offset)).toISOString()).time;
  return `${day}T${time}:00${offset < 0 ? '-' : '+'}${distance}`;
}

export function instantOf(eatenAt: string): Instant {
  return Date.parse(eatenAt);
}

export function dayOf(eatenAt: string, zone: string): DayKey {
  return dayAt(instantOf(eatenAt), zone);
}

export function offsetOf(eatenAt: string): number {
  return readAsUtc(wallOfIso(eatenAt)) - floorToMinute(instantOf(eatenAt));
}
