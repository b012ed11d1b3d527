import fc from 'fast-check';

import { journalFile, entry } from '@test/support/journal';
import { connect } from '@test/support/sqlite';
import { clockAt, dayIn, instantIn, plusDays, SEED, wallIn, zoned } from '@test/support/time';
import { openSqlStorage } from '@/services/storage/sqlStorage';

import { completeReminders } from '../meals';
import { chooseMeal, chooseMinutesAgo, chooseYesterday, mealInstant } from './choice';
import { lastDays, STEADY_DAY } from './days';
import {
  DAY,
  dayAt,
  HOUR,
  instantOf,
  instantsAt,
  MINUTE,
  offsetOf,
  offsetSpans,
  toEatenAt,
  wallAt,
} from './zone';

const ZONES = [...Intl.supportedValuesOf('timeZone'), 'UTC'];
const minutes = (min, max) => fc.noBias(fc.integer({ min, max })).map((count) => count * MINUTE);
const anyInstant = minutes(Date.UTC(2000, 0, 2) / MINUTE, Date.UTC(2037, 0) / MINUTE);

/** Three in four lie within hours of a clock change, in the zones that have had one. */
function instantsIn(zone, count) {
  const seed = SEED + ZONES.indexOf(zone);
  const [first] = fc.sample(anyInstant, { seed, numRuns: 1 });
  const changes = [first, Date.UTC(2026, 0), Date.UTC(2026, 6)]
    .map((from) => zoned(from, zone).getTimeZoneTransition('next')?.epochMilliseconds)
    .filter(Boolean);
  const nearChange = fc
    .tuple(
      fc.constantFrom(first, ...changes, ...changes),
      fc.oneof(minutes(-130, 130), minutes(-1600, 1600)),
    )
    .map(([change, distance]) => change + distance);
  const weighted = fc.oneof(
    { arbitrary: nearChange, weight: 3 },
    { arbitrary: anyInstant, weight: 1 },
  );
  return [...changes, ...fc.sample(weighted, { seed, numRuns: count })];
}

const SAMPLES = ZONES.map((zone) => ({ zone, instants: instantsIn(zone, 16) }));
const everywhere = (check) =>
  SAMPLES.forEach(({ zone, instants }) => instants.forEach((instant) => check(instant, zone)));

describe('in every zone, against Temporal', () => {
  test('an instant gives the same wall time and stored form', () => {
    everywhere((instant, zone) => {
      const eatenAt = zoned(instant, zone).toString({ timeZoneName: 'never' });
      expect([zone, wallAt(instant, zone), toEatenAt(instant, zone)]).toEqual([
        zone,
        wallIn(instant, zone),
        eatenAt,
      ]);
      expect(instantOf(eatenAt)).toBe(instant);
      expect(offsetOf(eatenAt)).toBe(zoned(instant, zone).offsetNanoseconds / 1e6 + 0);
    });
  });

  test('a wall time gives the same instants, skipped and repeated ones too', () => {
    const seen = { skipped: 0, repeated: 0 };
    everywhere((instant, zone) => {
      // Half an hour on from the wall time before a change lands in its gap.
      const before = zoned(instant - MINUTE, zone)
        .toPlainDateTime()
        .add({ minutes: 30 })
        .toString();
      for (const wall of [
        wallIn(instant, zone),
        { day: before.slice(0, 10), time: before.slice(11, 16) },
      ]) {
        const expected = [...new Set([instantIn(wall, zone), instantIn(wall, zone, 'later')])];
        expect([zone, wall, instantsAt(wall, zone)]).toEqual([zone, wall, expected]);
        if (expected.length === 2) seen.repeated++;
        if (wallIn(expected[0], zone).time !== wall.time) seen.skipped++;
      }
    });
    expect(Math.min(seen.skipped, seen.repeated)).toBeGreaterThan(100);
  });

  test('the last 30 days are the same', () => {
    for (const { zone, instants } of SAMPLES) {
      const today = dayIn(instants[0], zone);
      expect(lastDays(30, dayAt(instants[0], zone))).toEqual({
        from: plusDays(today, -29),
        to: today,
      });
    }
  });

  test('each instant of stretches with gaps lies in one span, which has its offset', () => {
    for (const { zone, instants } of SAMPLES) {
      const stretches = [];
      const sorted = [...instants].sort((a, b) => a - b);
      for (const instant of sorted) {
        const open = stretches.at(-1);
        if (open && instant - open.last < 200 * DAY) open.last = instant;
        else stretches.push({ first: instant, last: instant });
      }
      const spans = offsetSpans(stretches, zone);
      const middles = stretches.map(({ first, last }) => Math.floor((first + last) / 2));
      for (const instant of [...sorted, ...middles]) {
        const holding = spans.filter(({ start, end }) => start <= instant && instant < end);
        expect([zone, holding.map(({ offset }) => offset)]).toEqual([
          zone,
          [zoned(instant, zone).offsetNanoseconds / 1e6 + 0],
        ]);
      }
    }
  });

  test('no shortcut gives a future time', () => {
    const reminders = Object.values(completeReminders([{ mealType: 'dinner', time: '23:30' }]));
    everywhere((now, zone) => {
      const clock = clockAt(now, zone);
      const lateTonight = instantsAt({ day: clock.today, time: '23:45' }, zone)[0];
      const choices = [now, lateTonight, now + 2 * DAY].flatMap((shown) => [
        chooseMinutesAgo(30, clock),
        chooseYesterday(wallAt(shown, zone).time, clock),
        ...reminders.map((reminder) => chooseMeal(reminder, shown, clock)),
        ...reminders.map((reminder) => ({
          instant: mealInstant(reminder, dayAt(shown - DAY, zone), clock),
        })),
      ]);
      expect(Math.max(...choices.map(({ instant }) => instant))).toBeLessThanOrEqual(now);
    });
  });

  test("the time picker's day has every time once", () => {
    for (const zone of ZONES) {
      const { hoursInDay } = zoned(instantIn({ day: STEADY_DAY, time: '12:00' }, zone), zone);
      expect([zone, hoursInDay]).toEqual([zone, 24]);
    }
  });

  test('flying there gives its day keys, and flying home restores every one', async () => {
    const home = 'Australia/Lord_Howe';
    for (const { zone, instants } of SAMPLES) {
      const year = instants.filter((instant) => Math.abs(instant - instants[1]) < 400 * DAY);
      const entries = year.map((instant) =>
        entry('Tea', toEatenAt(instant, home).replace(/:00(?=[+-])/, '')),
      );
      const connection = await connect(await journalFile({ entries, zone: home }));
      const storage = await openSqlStorage(connection);
      const flyTo = (to) =>
        storage.write(to, ({ entries: repository }) => repository.list({ order: 'oldest' }));
      const before = await flyTo(home);
      expect(await flyTo(zone)).toEqual(
        before.map((row) => ({ ...row, dayKey: dayIn(Date.parse(row.eatenAt), zone) })),
      );
      expect(await flyTo(home)).toEqual(before);
      connection.db.close();
    }
  });
});

test('a clock change that lasted one week is found', () => {
  expect(toEatenAt(Date.UTC(2000, 9, 11, 12), 'America/Boa_Vista')).toBe(
    '2000-10-11T09:00:00-03:00',
  );
});

test("a zone name that Intl refuses is read as the system's zone", () => {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  expect(wallAt(Date.UTC(2026, 5, 10), 'Vendor/Custom')).toEqual(
    wallIn(Date.UTC(2026, 5, 10), timeZone),
  );
});

test('the years between two stretches add no spans', () => {
  const stretches = [Date.UTC(1970, 0, 2), Date.UTC(2026, 5, 10)].map((first) => ({
    first,
    last: first + DAY,
  }));
  expect(offsetSpans(stretches, 'Europe/Berlin').map(({ offset }) => offset)).toEqual([
    HOUR,
    2 * HOUR,
  ]);
  expect(offsetSpans([], 'Europe/Berlin')).toEqual([]);
});
