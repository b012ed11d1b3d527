import { entry } from '@test/support/journal';
import { clockAt } from '@test/support/time';

import { completeReminders, mealAt } from '../meals';
import {
  chooseMeal,
  chooseSameAsLast,
  chooseWall,
  impliedMeal,
  isRefusedAsFuture,
  mealInstant,
} from './choice';
import { asLoggedLabel, dateOrderOf, dayLabel, timeLabel } from './labels';
import { HOUR, MINUTE, toEatenAt } from './zone';

const BERLIN = 'Europe/Berlin';
const stored = ({ instant }) => toEatenAt(instant, BERLIN);

test.each([
  ['00:00', 'breakfast'],
  ['10:29', 'breakfast'],
  ['10:30', 'lunch'],
  ['14:59', 'lunch'],
  ['15:00', 'dinner'],
  ['20:59', 'dinner'],
  ['21:00', 'snack'],
])('%s is %s', (time, meal) => expect(mealAt(time)).toBe(meal));

test('a skipped time moves forward by the gap', () => {
  const choice = chooseWall({ day: '2026-03-29', time: '02:30' }, clockAt('2026-03-29T12:00Z'));
  expect([stored(choice), choice.skipped]).toEqual(['2026-03-29T03:30:00+02:00', '02:30']);
});

test.each([
  ['the latest that has passed', '2026-10-25T12:00Z', undefined, '+01:00'],
  ['the first while the second is to come', '2026-10-25T02:10+01:00', undefined, '+02:00'],
  ['the first when both are to come', '2026-10-25T02:27+02:00', undefined, '+02:00'],
  ["the entry's own offset", '2026-10-25T12:00Z', 2 * HOUR, '+02:00'],
  ['the latest when its own offset fits neither', '2026-10-25T12:00Z', 9 * HOUR, '+01:00'],
])('a repeated time takes %s', (_, now, ownOffset, offset) => {
  const choice = chooseWall({ day: '2026-10-25', time: '02:30' }, clockAt(now), ownOffset);
  expect(stored(choice)).toBe(`2026-10-25T02:30:00${offset}`);
});

test.each([
  ['2026-06-10T18:59+02:00', '2026-06-09T19:00:00+02:00'],
  ['2026-06-10T19:00+02:00', '2026-06-10T19:00:00+02:00'],
])('at %s the Dinner shortcut gives %s', (now, expected) => {
  const clock = clockAt(now);
  expect(stored(chooseMeal(completeReminders([]).dinner, clock.now, clock))).toBe(expected);
});

test('the future starts after five minutes, but never for the time that an entry has', () => {
  const edited = entry('Tea', '2026-06-10T12:00');
  const instant = Date.parse(edited.eatenAt);
  expect(isRefusedAsFuture(instant, instant - 5 * MINUTE)).toBe(false);
  expect(isRefusedAsFuture(instant, instant - 5 * MINUTE - 1)).toBe(true);
  expect(isRefusedAsFuture(instant, instant - 24 * HOUR, edited)).toBe(false);
  expect(isRefusedAsFuture(instant + MINUTE, instant - 24 * HOUR, edited)).toBe(true);
});

test('"Same as last" lasts ten minutes', () => {
  const time = { instant: Date.parse('2026-06-09T19:00+02:00'), mealType: 'dinner' };
  const last = { ...time, savedAt: Date.parse('2026-06-10T12:00+02:00') };
  const offered = (now) => chooseSameAsLast(last, clockAt(`2026-06-10T${now}+02:00`));
  expect(['12:09:59', '12:10', '11:49'].map(offered)).toEqual([time, null, null]);
});

test.each([
  ['the present meal is now', 'lunch', '12:30', '2026-06-10', '14:10', '2026-06-10T14:10'],
  [
    'an earlier meal is at its usual time',
    'breakfast',
    '08:00',
    '2026-06-10',
    '14:10',
    '2026-06-10T08:00',
  ],
  ['a later meal is now', 'dinner', '19:00', '2026-06-10', '14:10', '2026-06-10T14:10'],
  ['a snack is now', 'snack', '16:00', '2026-06-10', '18:00', '2026-06-10T18:00'],
  [
    'dinner is over by the late snack',
    'dinner',
    '19:00',
    '2026-06-10',
    '22:00',
    '2026-06-10T19:00',
  ],
  [
    'a usual time still to come is now',
    'breakfast',
    '11:30',
    '2026-06-10',
    '11:00',
    '2026-06-10T11:00',
  ],
  ['a past day has the usual time', 'lunch', '12:30', '2026-06-08', '14:10', '2026-06-08T12:30'],
  [
    'a skipped usual time moves on',
    'breakfast',
    '02:30',
    '2026-03-29',
    '14:10',
    '2026-03-29T03:30',
  ],
])('when a meal is repeated, %s', (_, mealType, time, day, now, expected) => {
  const instant = mealInstant({ mealType, time }, day, clockAt(`2026-06-10T${now}:30+02:00`));
  expect(instant).toBe(Date.parse(`${expected}+02:00`));
});

test('in Edit the meal follows a changed time only if it was the usual one on the clock shown', () => {
  const evening = Date.parse('2026-06-10T19:00+02:00');
  const toast = entry('Toast', '2026-06-10T08:00');
  const edited = [toast, { ...toast, mealType: 'snack' }, entry('Toast', '2026-06-10T08:00+12:00')];
  expect(edited.map((one) => impliedMeal(evening, BERLIN, one))).toEqual([
    'dinner',
    'snack',
    'breakfast',
  ]);
});

test.each([
  ['00:05', '12:05 AM'],
  ['12:00', '12:00 PM'],
  ['19:05', '7:05 PM'],
])('%s is %s on the 12-hour clock', (time, label) =>
  expect(timeLabel(time, { hour12: true })).toBe(label),
);

test.each([
  ['GB', '2027-01-06', 'Today'],
  ['GB', '2027-01-05', 'Yesterday'],
  ['GB', '2027-01-04', 'Mon 4 Jan'],
  ['GB', '2027-01-07', 'Thu 7 Jan'],
  [null, '2026-12-31', 'Thu 31 Dec 2026'],
  ['US', '2027-01-04', 'Mon, Jan 4'],
  ['JP', '2026-12-31', '2026 Dec 31, Thu'],
])('in region %s, %s is "%s"', (region, day, label) => {
  expect(
    dayLabel(day, clockAt('2027-01-06T12:00Z', BERLIN, { dateOrder: dateOrderOf(region) })),
  ).toBe(label);
});

test('only an entry from another offset has a time as logged', () => {
  const clock = clockAt('2026-12-01T12:00Z');
  expect(asLoggedLabel('2026-06-10T08:00:00+02:00', clock)).toBeNull();
  expect(asLoggedLabel('2026-06-10T08:00:00-03:30', clock)).toBe('Wed 10 Jun 08:00 (UTC-03:30)');
});
