import fc from 'fast-check';

import { plusDays } from '@test/support/time';

import { daysIn, lastDays, runsOf, weekOf } from './days';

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

test('runs hold exactly their days, and none touches the next', () => {
  const steps = fc.array(fc.constantFrom(1, 1, 1, 2, 40), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(steps, (gaps) => {
      let day = '2023-12-20';
      const days = gaps.map((gap) => (day = plusDays(day, gap)));
      const runs = runsOf(days);
      expect(runs.flatMap(daysIn)).toEqual(days);
      expect(runs.filter(({ to }) => days.includes(plusDays(to, 1)))).toEqual([]);
    }),
    { seed: 19 },
  );
});
