import { plusDays } from '@test/support/time';

import { daysIn, lastDays, weekOf } from './days';

test('last week spans a clock change', () => {
  expect(lastDays(7, '2026-03-30')).toEqual({ from: '2026-03-24', to: '2026-03-30' });
});

test.each([
  ['a new year', '2027-01-03'],
  ['a leap day', '2028-03-02'],
  ['a February without one', '2027-03-02'],
  ['the clocks going forward', '2026-03-31'],
  ['the clocks going back', '2026-10-27'],
])('weeks end at today, and hold each day once, across %s', (_, today) => {
  const days = Array.from({ length: 21 }, (_, n) => plusDays(today, n - 20));
  for (const week of [days.slice(0, 7), days.slice(7, 14), days.slice(14)]) {
    for (const day of week) expect(daysIn(weekOf(day, today))).toEqual(week);
  }
});
